import { attendanceSchema } from '@harupum/domain/attendance';
import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { checkMoney, isoTimestamp } from '../database/columns.ts';
import { referenceMembership } from '../memberships/table.ts';
import { replicatedColumns } from '../sync/table.ts';

export const attendanceSourceEnum = pgEnum('attendance_source', attendanceSchema.shape.source.enum);

export const attendances = pgTable(
  'attendances',
  {
    ...replicatedColumns,
    /** The Asia/Seoul date of `clockInAt`. */
    workDate: date().notNull(),
    clockInAt: isoTimestamp().notNull(),
    clockOutAt: isoTimestamp(),
    inLat: doublePrecision(),
    inLng: doublePrecision(),
    insideFence: boolean().notNull(),
    source: attendanceSourceEnum().notNull(),
    autoClosed: boolean().notNull(),
    /** The wage that the phone showed, kept for the entry that auto-close creates. */
    initialWageKrw: integer(),
    /** When the server first received the attendance. */
    receivedAt: isoTimestamp().notNull(),
  },
  (table) => [
    referenceMembership('attendances_membership_fk', table),
    uniqueIndex('attendances_one_open_index').on(table.userId).where(isNull(table.clockOutAt)),
    index('attendances_user_date_index').on(table.userId, table.workDate),
    index('attendances_project_date_index').on(table.projectId, table.workDate),
    index('attendances_sync_index').on(table.userId, table.syncVersion),
    check('attendances_times_check', sql`${table.clockOutAt} >= ${table.clockInAt}`),
    check('attendances_position_check', sql`(${table.inLat} is null) = (${table.inLng} is null)`),
    checkMoney('attendances_wage_check', table.initialWageKrw),
  ],
);
