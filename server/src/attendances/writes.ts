import {
  type Attendance,
  type AttendanceInput,
  autoCloseAttendance,
  isAutoCloseDue,
  mergeAttendance,
} from '@harupum/domain/attendance';
import { DomainError } from '@harupum/domain/errors';
import { resolveInsideFence } from '@harupum/domain/geofence';
import type { EntryKey } from '@harupum/domain/journalEntry';
import { getWorkDate } from '@harupum/domain/time';

import { requireJournalAccess } from '../access/projectAccess.ts';
import { recomputeOrCreateEntry, recomputeOrDeleteEntry } from '../journalEntries/writes.ts';
import { publishJournalUpdate, type SyncWrite } from '../sync/syncWrite.ts';
import { hasTombstone, insertTombstones } from '../sync/tombstones.ts';
import {
  deleteAttendanceRow,
  findStoredAndOpenAttendance,
  type StoredAttendance,
  upsertAttendance,
} from './queries.ts';

function getEntryKey(attendance: Pick<Attendance, 'userId' | 'projectId' | 'clockInAt'>): EntryKey {
  const { userId, projectId, clockInAt } = attendance;
  return { userId, projectId, date: getWorkDate(clockInAt) };
}

/** Stores `attendance` and, when it is closed, updates the entry of its work date. */
async function storeAttendance(write: SyncWrite, attendance: StoredAttendance): Promise<void> {
  await upsertAttendance(write, attendance);
  if (attendance.clockOutAt !== null) {
    await recomputeOrCreateEntry(
      write,
      getEntryKey(attendance),
      attendance.initialWageKrw ?? undefined,
    );
  }
  publishJournalUpdate(write, attendance);
}

/** Auto-closes `attendance` when it is overdue, and returns whether it did. */
export async function autoCloseIfDue(
  write: SyncWrite,
  attendance: StoredAttendance,
): Promise<boolean> {
  const isDue = isAutoCloseDue(attendance, write.now);
  if (isDue) await storeAttendance(write, autoCloseAttendance(attendance));
  return isDue;
}

/** Merges `input` into attendance `id`. Returns undefined when the user has deleted it. */
export async function saveAttendance(
  write: SyncWrite,
  id: string,
  input: AttendanceInput,
): Promise<Attendance | undefined> {
  const { transaction, userId, now } = write;
  const { stored, otherOpen } = await findStoredAndOpenAttendance(write, id);
  if (!stored && (await hasTombstone(write, id))) return undefined;
  if (stored && stored.projectId !== input.projectId) {
    throw new DomainError('validation_failed', `projectId of attendance ${id} cannot change`);
  }

  const merged = mergeAttendance(stored, input);
  const state = isAutoCloseDue(merged, now) ? autoCloseAttendance(merged) : merged;
  const entryKey = getEntryKey({ ...state, userId });
  const project = await requireJournalAccess(transaction, entryKey, now);

  if (state.clockOutAt === null && otherOpen && !(await autoCloseIfDue(write, otherOpen))) {
    const message = `Attendance ${otherOpen.id} is still open; clock out first`;
    throw new DomainError('attendance_already_open', message);
  }

  const attendance: StoredAttendance = {
    ...state,
    id,
    userId,
    insideFence: resolveInsideFence(stored, state, project),
    initialWageKrw: input.initialWageKrw ?? stored?.initialWageKrw ?? null,
    receivedAt: stored?.receivedAt ?? now.toISOString(),
  };
  await storeAttendance(write, attendance);

  if (stored && getWorkDate(stored.clockInAt) !== entryKey.date) {
    await recomputeOrDeleteEntry(write, getEntryKey(stored));
  }
  return attendance;
}

/** An unknown `id` gets a tombstone too, because its delayed creation can still arrive. */
export async function deleteAttendance(write: SyncWrite, id: string): Promise<void> {
  const { stored } = await findStoredAndOpenAttendance(write, id);
  await insertTombstones(write, [{ id }]);
  if (!stored) return;

  await deleteAttendanceRow(write, id);
  await recomputeOrDeleteEntry(write, getEntryKey(stored));
  publishJournalUpdate(write, stored);
}
