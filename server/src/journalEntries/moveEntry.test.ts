import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAttendanceTimes } from '@harupum/domain/attendance';
import { getEntryId } from '@harupum/domain/journalEntry';
import { eq } from 'drizzle-orm';

import { assertError } from '../../../test/server/assertions.ts';
import { createTestUser, createTestWorker, database } from '../../../test/server/fixtures.ts';
import {
  createTestAttendance,
  createTestEntry,
  insertTestExpense,
  insertTestPhoto,
  listEntries,
  listItems,
  pullChanges,
} from '../../../test/server/journal.ts';
import { photos } from '../photos/table.ts';

const TARGET_DATE = '2026-02-27';

async function createEntryToMove() {
  const worker = await createTestWorker();
  const entry = await createTestEntry(worker, { workUnits: 1.5, wageKrw: 200_000, notes: '타설' });
  return { worker, entry, movedId: getEntryId({ ...entry, date: TARGET_DATE }) };
}

function postMove(user, entry, date = TARGET_DATE) {
  return user.post(`/journal-entries/${entry.id}/move`, { date });
}

test("moving an entry keeps its content under the new date's id", async () => {
  const { worker, entry, movedId } = await createEntryToMove();

  await postMove(worker.user, entry);

  assert.deepEqual(await listEntries(worker.user), [{ ...entry, id: movedId, date: TARGET_DATE }]);
});

test('moving an entry replicates its moved attendances and expenses, and its former id', async () => {
  const { worker, entry, movedId } = await createEntryToMove();
  await createTestAttendance(worker);
  await insertTestExpense(entry);
  const { cursor } = await pullChanges(worker.user);

  await postMove(worker.user, entry);

  assert.partialDeepStrictEqual(await pullChanges(worker.user, cursor), {
    attendances: [{ ...createAttendanceTimes(TARGET_DATE, '07:00', '15:00'), source: 'manual' }],
    expenses: [{ entryId: movedId, date: TARGET_DATE }],
    deletedIds: [entry.id],
  });
});

test('moving an entry moves its photos', async () => {
  const { worker, entry, movedId } = await createEntryToMove();
  await insertTestPhoto(worker, entry);

  await postMove(worker.user, entry);

  assert.equal(await database.$count(photos, eq(photos.entryId, movedId)), 1);
});

test('moving an entry leaves an open attendance unchanged', async () => {
  const { worker, entry } = await createEntryToMove();
  const openAttendance = await createTestAttendance(worker, { clockOutAt: null });

  await postMove(worker.user, entry);

  assert.deepEqual(await listItems(worker.user, '/attendances'), [openAttendance]);
});

test('moving an entry to a date that has one returns 422', async () => {
  const { worker, entry } = await createEntryToMove();
  await createTestEntry(worker, { date: TARGET_DATE });

  assertError(await postMove(worker.user, entry), 422, 'entry_date_occupied');
});

test('moving an entry past tomorrow returns 422', async () => {
  const { worker, entry } = await createEntryToMove();

  assertError(await postMove(worker.user, entry, '2026-03-11'), 422, 'date_in_future');
});

test("moving another user's entry returns 404", async () => {
  const { entry } = await createEntryToMove();

  assertError(await postMove(await createTestUser(), entry), 404, 'not_found');
});
