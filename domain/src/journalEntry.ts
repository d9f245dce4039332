import { sortBy } from 'es-toolkit';
import { v5 as uuidv5 } from 'uuid';
import { z } from 'zod';

import type { Attendance } from './attendance.ts';
import { dateSchema, idSchema, longTextSchema, moneySchema } from './fields.ts';
import { calculatePay, suggestDayWorkUnits, workUnitsSchema } from './workUnits.ts';

export const journalEntrySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  userId: z.string(),
  date: z.string(),
  workUnits: z.number(),
  workUnitsSource: z.enum(['suggested', 'manual']),
  wageKrw: z.number(),
  payKrw: z.number(),
  notes: z.string(),
  attendanceId: z.string().nullable(),
  photoIds: z.array(z.string()),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** A user has one entry per project and work date. */
export type EntryKey = Pick<JournalEntry, 'userId' | 'projectId' | 'date'>;

export const journalEntryInputSchema = z.object({
  projectId: idSchema,
  date: dateSchema,
  workUnits: workUnitsSchema.optional(),
  wageKrw: moneySchema.optional(),
  notes: longTextSchema.optional(),
  initialWageKrw: moneySchema.optional(),
  /**
   * Identifies one fill of several days. With it, a PUT skips a day that has an entry or an
   * attendance, and a DELETE skips an entry whose last write was not that PUT.
   */
  fillId: idSchema.optional(),
});
export type JournalEntryInput = z.infer<typeof journalEntryInputSchema>;
export type EntryChanges = Pick<JournalEntryInput, 'workUnits' | 'wageKrw' | 'notes'>;

type DayAttendance = Pick<Attendance, 'id' | 'clockInAt' | 'clockOutAt'>;

/** The id is derived from the key, so that offline phones and the server agree on it. */
export function getEntryId({ userId, projectId, date }: EntryKey): string {
  return uuidv5(`${projectId}:${date}`, userId);
}

/** Returns the wage that a new entry copies. `initialWageKrw` is the wage that the phone showed. */
export function resolveWage(wages: {
  initialWageKrw?: number;
  memberWageKrw?: number | null;
  defaultWageKrw: number;
}): number {
  return wages.initialWageKrw ?? wages.memberWageKrw ?? wages.defaultWageKrw;
}

export function createEmptyEntry(key: EntryKey, wageKrw: number): JournalEntry {
  return {
    id: getEntryId(key),
    projectId: key.projectId,
    userId: key.userId,
    date: key.date,
    workUnits: 0,
    workUnitsSource: 'suggested',
    wageKrw,
    payKrw: 0,
    notes: '',
    attendanceId: null,
    photoIds: [],
  };
}

export function applyEntryChanges(entry: JournalEntry, changes: EntryChanges): JournalEntry {
  const workUnits = changes.workUnits ?? entry.workUnits;
  const wageKrw = changes.wageKrw ?? entry.wageKrw;
  return {
    ...entry,
    workUnits,
    workUnitsSource: changes.workUnits === undefined ? entry.workUnitsSource : 'manual',
    wageKrw,
    payKrw: calculatePay(workUnits, wageKrw),
    notes: changes.notes ?? entry.notes,
  };
}

/** Derives `attendanceId`, suggested units and pay from the attendances of the entry's day. */
export function recomputeEntry(entry: JournalEntry, attendances: DayAttendance[]): JournalEntry {
  const closedAttendances = attendances.filter(({ clockOutAt }) => clockOutAt !== null);
  const workUnits =
    entry.workUnitsSource === 'manual' ? entry.workUnits : suggestDayWorkUnits(closedAttendances);
  return {
    ...entry,
    attendanceId: sortBy(closedAttendances, ['clockInAt', 'id'])[0]?.id ?? null,
    workUnits,
    payKrw: calculatePay(workUnits, entry.wageKrw),
  };
}

/** Removes the notes and the manual units: the effect of deleting an entry that has records. */
export function resetEntry(entry: JournalEntry, attendances: DayAttendance[]): JournalEntry {
  return recomputeEntry({ ...entry, notes: '', workUnitsSource: 'suggested' }, attendances);
}

/** Returns true when a recomputed `entry` holds no user data and can be deleted. */
export function isEntryEmpty(entry: JournalEntry, expenseCount: number): boolean {
  return (
    entry.attendanceId === null &&
    entry.workUnitsSource === 'suggested' &&
    entry.notes === '' &&
    entry.photoIds.length === 0 &&
    expenseCount === 0
  );
}
