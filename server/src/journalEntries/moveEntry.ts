import { attendanceInputSchema, mergeAttendance } from '@harupum/domain/attendance';
import { DomainError } from '@harupum/domain/errors';
import { getEntryId, type JournalEntry } from '@harupum/domain/journalEntry';
import { addMilliseconds } from '@harupum/domain/time';
import { eq } from 'drizzle-orm';

import { requireJournalAccess } from '../access/projectAccess.ts';
import { listDayAttendances, upsertAttendance } from '../attendances/queries.ts';
import { expenses } from '../expenses/table.ts';
import { createNotFoundError } from '../http/errors.ts';
import { photos } from '../photos/table.ts';
import { publishJournalUpdate, type SyncWrite } from '../sync/syncWrite.ts';
import { deleteEntryRow, findOwnEntry, upsertEntry } from './queries.ts';

/** Applies a manual edit to each closed attendance of `entry`, which keeps its times of day. */
async function moveAttendances(write: SyncWrite, entry: JournalEntry, date: string): Promise<void> {
  const offsetMs = Date.parse(date) - Date.parse(entry.date);
  for (const attendance of await listDayAttendances(write.transaction, entry)) {
    if (attendance.clockOutAt === null) continue;
    const manualEdit = attendanceInputSchema.parse({
      projectId: attendance.projectId,
      clockInAt: addMilliseconds(attendance.clockInAt, offsetMs),
      clockOutAt: addMilliseconds(attendance.clockOutAt, offsetMs),
      source: 'manual',
    });
    await upsertAttendance(write, { ...attendance, ...mergeAttendance(attendance, manualEdit) });
  }
}

/** Moves entry `id` and its records to `date`. The moved entry has the id of its new key. */
export async function moveEntry(write: SyncWrite, id: string, date: string): Promise<JournalEntry> {
  const { transaction, syncVersion, now } = write;
  const stored = await findOwnEntry(write, id);
  if (!stored) throw createNotFoundError('Journal entry', id);

  const moved = { ...stored, date, id: getEntryId({ ...stored, date }) };
  await requireJournalAccess(transaction, moved, now);
  if (await findOwnEntry(write, moved.id)) {
    throw new DomainError('entry_date_occupied', `The project already has an entry on ${date}`);
  }

  await upsertEntry(write, moved);
  await moveAttendances(write, stored, date);
  await transaction
    .update(expenses)
    .set({ entryId: moved.id, date, syncVersion })
    .where(eq(expenses.entryId, id));
  await transaction.update(photos).set({ entryId: moved.id }).where(eq(photos.entryId, id));
  await deleteEntryRow(write, id);
  publishJournalUpdate(write, moved);
  return moved;
}
