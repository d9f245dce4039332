import { DomainError } from '@harupum/domain/errors';
import {
  applyEntryChanges,
  createEmptyEntry,
  type EntryKey,
  getEntryId,
  isEntryEmpty,
  type JournalEntry,
  type JournalEntryInput,
  recomputeEntry,
  resetEntry,
  resolveWage,
} from '@harupum/domain/journalEntry';

import { requireJournalAccess } from '../access/projectAccess.ts';
import { listDayAttendances } from '../attendances/queries.ts';
import { publishJournalUpdate, type SyncWrite } from '../sync/syncWrite.ts';
import {
  countExpenses,
  deleteEntryRow,
  findOwnEntry,
  getWages,
  hasFillId,
  upsertEntry,
} from './queries.ts';

/** Returns the stored entry of `key`, or a new one that the caller stores with `upsertEntry`. */
export async function findOrBuildEntry(
  write: SyncWrite,
  key: EntryKey,
  initialWageKrw: number | undefined,
): Promise<JournalEntry> {
  const stored = await findOwnEntry(write, getEntryId(key));
  if (stored) return stored;
  const wages = await getWages(write.transaction, key);
  return createEmptyEntry(key, resolveWage({ ...wages, initialWageKrw }));
}

async function upsertOrDeleteEntry(write: SyncWrite, entry: JournalEntry): Promise<void> {
  if (isEntryEmpty(entry, await countExpenses(write.transaction, entry.id))) {
    await deleteEntryRow(write, entry.id);
  } else {
    await upsertEntry(write, entry);
  }
}

/** Updates the entry of `key` after one of its attendances was closed or changed. */
export async function recomputeOrCreateEntry(
  write: SyncWrite,
  key: EntryKey,
  initialWageKrw: number | undefined,
): Promise<void> {
  const entry = await findOrBuildEntry(write, key, initialWageKrw);
  await upsertEntry(write, recomputeEntry(entry, await listDayAttendances(write.transaction, key)));
}

/** Updates the entry of `key` after it lost an attendance, and deletes it when nothing remains. */
export async function recomputeOrDeleteEntry(write: SyncWrite, key: EntryKey): Promise<void> {
  const stored = await findOwnEntry(write, getEntryId(key));
  if (!stored) return;
  const attendances = await listDayAttendances(write.transaction, key);
  await upsertOrDeleteEntry(write, recomputeEntry(stored, attendances));
}

async function hasDayRecords(write: SyncWrite, key: EntryKey): Promise<boolean> {
  if (await findOwnEntry(write, getEntryId(key))) return true;
  return (await listDayAttendances(write.transaction, key)).length > 0;
}

/** Returns undefined, and changes nothing, when `input` fills a day that has records. */
export async function saveEntry(
  write: SyncWrite,
  id: string,
  input: JournalEntryInput,
): Promise<JournalEntry | undefined> {
  const key = { userId: write.userId, projectId: input.projectId, date: input.date };
  await requireJournalAccess(write.transaction, key, write.now);
  const expectedId = getEntryId(key);
  if (id !== expectedId) {
    const message = `id must be uuidv5(projectId + ':' + date, userId) = ${expectedId}, got ${id}`;
    throw new DomainError('validation_failed', message);
  }
  if (input.fillId && (await hasDayRecords(write, key))) return undefined;

  const entry = applyEntryChanges(await findOrBuildEntry(write, key, input.initialWageKrw), input);
  await upsertEntry(write, entry, input.fillId);
  publishJournalUpdate(write, entry);
  return entry;
}

/** An entry that still has records, written by another phone, is reset instead of deleted. */
export async function deleteEntry(write: SyncWrite, id: string, fillId?: string): Promise<void> {
  const stored = await findOwnEntry(write, id);
  if (!stored) return;
  if (fillId && !(await hasFillId(write.transaction, id, fillId))) return;
  const attendances = await listDayAttendances(write.transaction, stored);
  await upsertOrDeleteEntry(write, resetEntry(stored, attendances));
  publishJournalUpdate(write, stored);
}
