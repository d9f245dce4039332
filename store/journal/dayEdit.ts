// One work day in the form that the journal entry screen edits.
import {
  createAttendanceTimes,
  type Attendance,
  type AttendanceTimes,
} from '@harupum/domain/attendance';
import type { Expense } from '@harupum/domain/expense';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import { getWorkTime } from '@harupum/domain/time';
import { isEqual } from 'es-toolkit';

import type { DayKey, DayRecords } from '@/store/journal/dayRecords';

const FULL_DAY_WORK_UNITS = 1;

/** A closed attendance, with Asia/Seoul times (HH:mm). */
export interface AttendanceRow {
  id: string;
  startTime: string;
  endTime: string;
  /** True when the user accepts the times of an auto-closed attendance. */
  isConfirmed: boolean;
}

/** The records that the form opened with. A later sync does not count as the user's edit. */
export interface DaySnapshot extends DayRecords {
  /** Uploaded and unsent photos. */
  photoIds: string[];
}

export interface DayEdit extends DayKey {
  attendances: AttendanceRow[];
  /** Null until the user chooses the units. */
  workUnits: number | null;
  wageKrw: number;
  expenses: Pick<Expense, 'id' | 'category' | 'amountKrw' | 'memo'>[];
  photoIds: string[];
  notes: string;
}

/** Returns null for an open attendance, which only the clock button changes. */
export function createAttendanceRow({
  id,
  clockInAt,
  clockOutAt,
}: Attendance): AttendanceRow | null {
  if (clockOutAt === null) return null;
  return {
    id,
    startTime: getWorkTime(clockInAt),
    endTime: getWorkTime(clockOutAt),
    isConfirmed: false,
  };
}

export function hasBothTimes(row: AttendanceRow): boolean {
  return row.startTime !== '' && row.endTime !== '';
}

export function findUnchangedAttendance(
  originals: Attendance[],
  row: AttendanceRow,
): Attendance | undefined {
  return originals.find((attendance) => isEqual(createAttendanceRow(attendance), row));
}

/** An unchanged row keeps its stored timestamps, whose seconds the form does not display. */
export function getRowTimes(
  originals: Attendance[],
  row: AttendanceRow,
  date: string,
): AttendanceTimes {
  return (
    findUnchangedAttendance(originals, row) ??
    createAttendanceTimes(date, row.startTime, row.endTime)
  );
}

export function getManualWorkUnits(entry: JournalEntry | undefined): number | null {
  return entry?.workUnitsSource === 'manual' ? entry.workUnits : null;
}

/**
 * Returns the units to store as manual, or null when they follow the times. A new entry with no
 * times to follow, now or at clock-out, is a full day.
 */
export function resolveManualWorkUnits(
  edit: Pick<DayEdit, 'workUnits' | 'attendances'>,
  day: DayRecords,
): number | null {
  const isNewWithoutTimes =
    !day.entry && day.attendances.length === 0 && edit.attendances.length === 0;
  return edit.workUnits ?? (isNewWithoutTimes ? FULL_DAY_WORK_UNITS : null);
}
