// Creates and reads a worker's journal records in route tests.
import { randomUUID } from 'node:crypto';

import {
  type Attendance,
  type AttendanceInput,
  createAttendanceTimes,
} from '@harupum/domain/attendance';
import {
  createEmptyEntry,
  getEntryId,
  type JournalEntry,
  type JournalEntryInput,
} from '@harupum/domain/journalEntry';
import type { Page } from '@harupum/domain/lists';
import type { SyncPage } from '@harupum/domain/sync';
import { addDays } from '@harupum/domain/time';
import { expenses } from '@harupum/server/expenses/table';
import { upsertEntry } from '@harupum/server/journalEntries/queries';
import { journalEntries } from '@harupum/server/journalEntries/table';
import { payments } from '@harupum/server/payments/table';
import { photos } from '@harupum/server/photos/table';
import { runSyncWrite } from '@harupum/server/sync/syncWrite';

import { type ApiClient, type ApiResponse, requireSuccess } from '../../dev/api/ApiClient.ts';
import { context, NOW, type TestWorker, TODAY } from './fixtures.ts';

type AttendanceFields = Partial<AttendanceInput> & { id?: string };

/** Sends an attendance, by default a new one of today from 07:00 to 15:00. */
export function putAttendance(
  { user, project }: TestWorker,
  { id = randomUUID(), ...fields }: AttendanceFields = {},
): Promise<ApiResponse> {
  const times = createAttendanceTimes(TODAY, '07:00', '15:00');
  return user.put(`/attendances/${id}`, { projectId: project.id, ...times, ...fields });
}

export function createTestAttendance(
  worker: TestWorker,
  fields?: AttendanceFields,
): Promise<Attendance> {
  return requireSuccess(putAttendance(worker, fields));
}

/** Sends changes to an entry, by default today's. */
export function putEntry(
  { user, project }: TestWorker,
  fields: Partial<JournalEntryInput> = {},
): Promise<ApiResponse> {
  const body = { projectId: project.id, date: TODAY, ...fields };
  return user.put(`/journal-entries/${getEntryId({ ...body, userId: user.id })}`, body);
}

export function createTestEntry(
  worker: TestWorker,
  fields?: Partial<JournalEntryInput>,
): Promise<JournalEntry> {
  return requireSuccess(putEntry(worker, fields));
}

/** Returns the items of the first page of the list at `url`. */
export async function listItems<Item>(client: ApiClient, url: string): Promise<Item[]> {
  return (await requireSuccess<Page<Item>>(client.get(url))).items;
}

export function listEntries(client: ApiClient): Promise<JournalEntry[]> {
  return listItems(client, '/journal-entries');
}

export function pullChanges(client: ApiClient, cursor?: string): Promise<SyncPage> {
  return requireSuccess(client.get(cursor ? `/sync?cursor=${cursor}` : '/sync'));
}

/** Inserts an entry for each of the `dayCount` days before today, under one sync version. */
export async function insertTestEntries(
  { user, project }: TestWorker,
  dayCount: number,
): Promise<void> {
  await runSyncWrite(context, user.id, ({ transaction, userId, syncVersion }) => {
    const rows = Array.from({ length: dayCount }, (_, index) => {
      const key = { userId, projectId: project.id, date: addDays(TODAY, -1 - index) };
      return { ...createEmptyEntry(key, project.defaultWageKrw), syncVersion };
    });
    return transaction.insert(journalEntries).values(rows);
  });
}

/** Inserts an expense of 12,000 for meals, and returns its id. */
export async function insertTestExpense({
  id: entryId,
  userId,
  projectId,
  date,
}: JournalEntry): Promise<string> {
  const expense = { id: randomUUID(), entryId, userId, projectId, date };
  await runSyncWrite(context, userId, ({ transaction, syncVersion }) =>
    transaction
      .insert(expenses)
      .values({ ...expense, category: 'meals', amountKrw: 12_000, memo: '', syncVersion }),
  );
  return expense.id;
}

/** Inserts a payment of 3,600,000 for February, and returns its id. */
export async function insertTestPayment({ user, project }: TestWorker): Promise<string> {
  const payment = { id: randomUUID(), userId: user.id, projectId: project.id, period: '2026-02' };
  await runSyncWrite(context, user.id, ({ transaction, syncVersion }) =>
    transaction
      .insert(payments)
      .values({ ...payment, paidDate: TODAY, amountKrw: 3_600_000, memo: '', syncVersion }),
  );
  return payment.id;
}

/** Inserts a journal photo of `entry`, or a feed photo without it, and stores its two files. */
export async function insertTestPhoto(
  { user, project }: TestWorker,
  entry?: JournalEntry,
): Promise<typeof photos.$inferSelect> {
  const photo = {
    id: randomUUID(),
    projectId: project.id,
    uploaderId: user.id,
    entryId: entry?.id ?? null,
    caption: '',
    isIssue: false,
    takenAt: NOW,
    createdAt: NOW,
    fileKey: randomUUID(),
    thumbnailFileKey: randomUUID(),
  };
  await context.fileStorage.write(photo.fileKey, Buffer.from('photo'));
  await context.fileStorage.write(photo.thumbnailFileKey, Buffer.from('thumbnail'));
  await runSyncWrite(context, user.id, async (write) => {
    await write.transaction.insert(photos).values(photo);
    if (entry) await upsertEntry(write, { ...entry, photoIds: [...entry.photoIds, photo.id] });
  });
  return photo;
}
