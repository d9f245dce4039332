// Reads and writes one work day of one project. The functions that write expect an Immer draft.
import type { Attendance } from '@harupum/domain/attendance';
import type { Expense } from '@harupum/domain/expense';
import {
  createEmptyEntry,
  isEntryEmpty,
  recomputeEntry,
  type EntryKey,
  type JournalEntry,
} from '@harupum/domain/journalEntry';
import { getPeriod, getWorkDate } from '@harupum/domain/time';
import { sortBy } from 'es-toolkit';

import { createEmptyMonth, putRecord, removeRecord } from '@/store/sync/monthRecords';
import type { MonthRecords, Records } from '@/store/sync/records';

export type DayKey = Pick<JournalEntry, 'projectId' | 'date'>;

export interface DayRecords {
  entry: JournalEntry | undefined;
  /** Open and closed, by clock-in time. */
  attendances: Attendance[];
  expenses: Expense[];
}

export const EMPTY_DAY: DayRecords = { entry: undefined, attendances: [], expenses: [] };

export function hasEntryOrAttendance({ entry, attendances }: DayRecords): boolean {
  return entry !== undefined || attendances.length > 0;
}

export function getAttendanceDayKey({
  projectId,
  clockInAt,
}: Pick<Attendance, 'projectId' | 'clockInAt'>): DayKey {
  return { projectId, date: getWorkDate(clockInAt) };
}

export function filterDayRecords(month: MonthRecords, { projectId, date }: DayKey): DayRecords {
  const isOnDay = (record: DayKey): boolean =>
    record.projectId === projectId && record.date === date;
  const attendances = Object.values(month.attendances).filter((attendance) =>
    isOnDay(getAttendanceDayKey(attendance)),
  );
  return {
    entry: Object.values(month.journalEntries).find(isOnDay),
    attendances: sortBy(attendances, ['clockInAt', 'id']),
    expenses: Object.values(month.expenses).filter(isOnDay),
  };
}

export function getDayRecords(records: Records, dayKey: DayKey): DayRecords {
  return filterDayRecords(records.months[getPeriod(dayKey.date)] ?? createEmptyMonth(), dayKey);
}

/** Recomputes the entry of `key` from its attendances, creating it when it is missing. */
export function upsertEntry(records: Records, key: EntryKey, initialWageKrw = 0): JournalEntry {
  const day = getDayRecords(records, key);
  const entry = recomputeEntry(day.entry ?? createEmptyEntry(key, initialWageKrw), day.attendances);
  putRecord(records, 'journalEntries', entry);
  return entry;
}

/** Recomputes the entry of a day that lost a record, and removes it when it is left empty. */
export function pruneEntry(records: Records, dayKey: DayKey): void {
  const day = getDayRecords(records, dayKey);
  if (!day.entry) return;
  const entry = recomputeEntry(day.entry, day.attendances);
  if (isEntryEmpty(entry, day.expenses.length)) {
    removeRecord(records, 'journalEntries', entry.id);
  } else {
    putRecord(records, 'journalEntries', entry);
  }
}
