import { getPeriodRange } from '@harupum/domain/time';
import type { TimesheetRecords } from '@harupum/domain/timesheet';
import { and, between, eq } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { journalEntries } from '../journalEntries/table.ts';

export function listTimesheetEntries(
  database: Queryable,
  projectId: string,
  period: string,
): Promise<TimesheetRecords['items']> {
  const { from, to } = getPeriodRange(period);
  const { userId, date, workUnits } = journalEntries;
  return database
    .select({ userId, date, workUnits })
    .from(journalEntries)
    .where(and(eq(journalEntries.projectId, projectId), between(date, from, to)))
    .orderBy(date, userId);
}
