import { journalEntrySchema } from '@harupum/domain/journalEntry';
import { WORK_UNIT_OPTIONS } from '@harupum/domain/workUnits';
import { inArray, sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { checkMoney } from '../database/columns.ts';
import { referenceMembership } from '../memberships/table.ts';
import { replicatedColumns } from '../sync/table.ts';

export const workUnitsSourceEnum = pgEnum(
  'work_units_source',
  journalEntrySchema.shape.workUnitsSource.enum,
);

export const journalEntries = pgTable(
  'journal_entries',
  {
    ...replicatedColumns,
    date: date().notNull(),
    workUnits: real().notNull(),
    workUnitsSource: workUnitsSourceEnum().notNull(),
    wageKrw: integer().notNull(),
    payKrw: integer().notNull(),
    notes: text().notNull(),
    // Attendance and photo writes maintain these two, so that reading entries needs no join.
    attendanceId: uuid(),
    photoIds: uuid().array().notNull(),
    // The fill that created the entry. Any later write sets it to null.
    fillId: uuid(),
  },
  (table) => [
    referenceMembership('journal_entries_membership_fk', table),
    unique('journal_entries_key_unique').on(table.userId, table.date, table.projectId),
    index('journal_entries_project_date_index').on(table.projectId, table.date),
    index('journal_entries_sync_index').on(table.userId, table.syncVersion),
    check(
      'journal_entries_units_check',
      inArray(table.workUnits, WORK_UNIT_OPTIONS).inlineParams(),
    ),
    checkMoney('journal_entries_wage_check', table.wageKrw),
    check('journal_entries_pay_check', sql`${table.payKrw} >= 0`),
  ],
);
