import { tbmStatusSchema } from '@harupum/domain/tbmReport';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';
import { projectContentColumns } from '../projects/table.ts';

export const tbmStatusEnum = pgEnum('tbm_status', tbmStatusSchema.enum);

export const tbmReports = pgTable(
  'tbm_reports',
  {
    id: uuid().primaryKey(),
    ...projectContentColumns,
    date: date().notNull(),
    summary: text().notNull(),
    hazards: text().array().notNull(),
    measures: text().notNull(),
    status: tbmStatusEnum().notNull(),
    revision: integer().notNull().default(1),
    submittedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('tbm_reports_project_date_index').on(table.projectId, table.date, table.id),
    index('tbm_reports_draft_index')
      .on(table.projectId)
      .where(sql`${table.status} = 'draft'`),
    check(
      'tbm_reports_submission_check',
      sql`(${table.status} = 'draft') = (${table.submittedAt} is null)`,
    ),
  ],
);

export const tbmAttendees = pgTable(
  'tbm_attendees',
  {
    /** Ascends in insertion order. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    reportId: uuid()
      .notNull()
      .references(() => tbmReports.id, { onDelete: 'cascade' }),
    /** Null for an attendee who deleted their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    confirmedAt: isoTimestamp(),
    /** True from a push message until the attendee confirms, so that edits send no further one. */
    hasOpenRequest: boolean().notNull().default(false),
  },
  (table) => [
    unique('tbm_attendees_report_user_unique').on(table.reportId, table.userId),
    index('tbm_attendees_user_index').on(table.userId),
  ],
);
