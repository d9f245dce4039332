import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { periodSchema } from './fields.ts';
import { journalEntrySchema } from './journalEntry.ts';
import { membershipSchema } from './membership.ts';
import { getPeriod, getWorkDate, listPeriodDates } from './time.ts';
import { countDaysWorked } from './totals.ts';

export const timesheetQuerySchema = z.object({ period: periodSchema });

/** The part of a member's journal entry that the leader may see. */
const timesheetEntrySchema = journalEntrySchema.pick({ userId: true, date: true, workUnits: true });
type TimesheetEntry = z.infer<typeof timesheetEntrySchema>;

const timesheetMemberSchema = membershipSchema.omit({ projectId: true, latestAttendance: true });
type TimesheetMember = z.infer<typeof timesheetMemberSchema>;

/** A month's entries as a single page, with the project's current and former members. */
export const timesheetRecordsSchema = z.object({
  items: z.array(timesheetEntrySchema),
  nextCursor: z.null(),
  members: z.array(timesheetMemberSchema),
});
export type TimesheetRecords = z.infer<typeof timesheetRecordsSchema>;

interface TimesheetTotals {
  workUnits: number;
  daysWorked: number;
  /** Indexed like `Timesheet.dates`. Null for a date without an entry; 0 is a day off. */
  dailyUnits: (number | null)[];
}

export interface TimesheetRow extends TimesheetTotals {
  member: TimesheetMember;
}

export interface Timesheet {
  period: string;
  dates: string[];
  rows: TimesheetRow[];
  totals: TimesheetTotals;
}

function isMemberDuring({ joinedAt, leftAt }: TimesheetMember, period: string): boolean {
  const hasJoined = getPeriod(getWorkDate(joinedAt)) <= period;
  return hasJoined && (leftAt === null || getPeriod(getWorkDate(leftAt)) >= period);
}

function createRow(
  member: TimesheetMember,
  entries: TimesheetEntry[],
  dates: string[],
): TimesheetRow {
  const unitsByDate = new Map(entries.map(({ date, workUnits }) => [date, workUnits]));
  return {
    member,
    workUnits: sumBy(entries, (entry) => entry.workUnits),
    daysWorked: countDaysWorked(entries),
    dailyUnits: dates.map((date) => unitsByDate.get(date) ?? null),
  };
}

function sumRows(rows: TimesheetRow[], dates: string[]): TimesheetTotals {
  return {
    workUnits: sumBy(rows, (row) => row.workUnits),
    daysWorked: sumBy(rows, (row) => row.daysWorked),
    dailyUnits: dates.map((_, index) => {
      const column = rows.map((row) => row.dailyUnits[index]);
      return column.every((units) => units === null) ? null : sumBy(column, (units) => units ?? 0);
    }),
  };
}

/**
 * Has a row for everyone who was a member during `period` or has an entry in it: the leader, the
 * current members by name, then the former members by name.
 */
export function createTimesheet(
  period: string,
  { items, members }: Pick<TimesheetRecords, 'items' | 'members'>,
): Timesheet {
  const dates = listPeriodDates(period);
  const entriesByUserId = groupBy(items, (entry) => entry.userId);
  const listedMembers = members.filter(
    (member) => member.userId in entriesByUserId || isMemberDuring(member, period),
  );
  const rows = sortBy(listedMembers, [
    (member) => Number(member.leftAt !== null),
    (member) => Number(member.role !== 'leader'),
    'name',
  ]).map((member) => createRow(member, entriesByUserId[member.userId] ?? [], dates));
  return { period, dates, rows, totals: sumRows(rows, dates) };
}
