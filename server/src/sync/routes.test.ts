import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays } from '@harupum/domain/time';

import { assertFieldError } from '../../../test/server/assertions.ts';
import {
  createTestTeam,
  createTestUser,
  createTestWorker,
  TODAY,
} from '../../../test/server/fixtures.ts';
import {
  createTestAttendance,
  createTestEntry,
  insertTestEntries,
  insertTestExpense,
  insertTestPayment,
  pullChanges,
} from '../../../test/server/journal.ts';
import { SYNC_PAGE_SIZE } from './queries.ts';

const EMPTY_PAGE = {
  attendances: [],
  journalEntries: [],
  expenses: [],
  payments: [],
  deletedIds: [],
  hasMore: false,
};

test('GET /sync without a cursor returns every record as its write returned it', async () => {
  const worker = await createTestWorker();
  const projectId = worker.project.id;
  const attendance = await createTestAttendance(worker);
  const entry = await createTestEntry(worker, { notes: '타설' });
  const expenseId = await insertTestExpense(entry);
  const paymentId = await insertTestPayment(worker);

  const page = await pullChanges(worker.user);

  assert.deepEqual(page, {
    ...EMPTY_PAGE,
    attendances: [attendance],
    journalEntries: [entry],
    expenses: [
      {
        id: expenseId,
        entryId: entry.id,
        projectId,
        date: TODAY,
        category: 'meals',
        amountKrw: 12_000,
        memo: '',
      },
    ],
    payments: [
      {
        id: paymentId,
        projectId,
        period: '2026-02',
        paidDate: TODAY,
        amountKrw: 3_600_000,
        memo: '',
      },
    ],
    cursor: page.cursor,
  });
});

test('GET /sync returns an empty page and the same cursor when nothing changed', async () => {
  const worker = await createTestWorker();
  await createTestAttendance(worker);
  const { cursor } = await pullChanges(worker.user);

  assert.deepEqual(await pullChanges(worker.user, cursor), { ...EMPTY_PAGE, cursor });
});

test('GET /sync returns only the records that changed after the cursor', async () => {
  const worker = await createTestWorker();
  await createTestEntry(worker, { date: '2026-03-02' });
  const { cursor } = await pullChanges(worker.user);
  const entry = await createTestEntry(worker);

  assert.deepEqual((await pullChanges(worker.user, cursor)).journalEntries, [entry]);
});

test("GET /sync does not return a member's records to the leader", async () => {
  const { leader, member, project } = await createTestTeam();
  await createTestAttendance({ user: member, project });
  const ownEntry = await createTestEntry({ user: leader, project });

  const page = await pullChanges(leader);

  assert.deepEqual(page, {
    ...EMPTY_PAGE,
    journalEntries: [ownEntry],
    cursor: page.cursor,
  });
});

test('GET /sync lists a deleted attendance and its deleted entry', async () => {
  const worker = await createTestWorker();
  const { id } = await createTestAttendance(worker);
  const { cursor, journalEntries } = await pullChanges(worker.user);
  await worker.user.delete(`/attendances/${id}`);

  const { deletedIds } = await pullChanges(worker.user, cursor);

  assert.deepEqual(new Set(deletedIds), new Set([id, journalEntries[0].id]));
});

test('GET /sync does not list a re-created entry as deleted', async () => {
  const worker = await createTestWorker();
  const entry = await createTestEntry(worker);
  await worker.user.delete(`/journal-entries/${entry.id}`);
  await createTestEntry(worker);

  const page = await pullChanges(worker.user);

  assert.deepEqual(page, {
    ...EMPTY_PAGE,
    journalEntries: [entry],
    cursor: page.cursor,
  });
});

test('GET /sync ends a full page at the end of a version', async () => {
  const worker = await createTestWorker();
  await insertTestEntries(worker, SYNC_PAGE_SIZE + 5);
  const laterEntry = await createTestEntry(worker);

  const firstPage = await pullChanges(worker.user);
  const secondPage = await pullChanges(worker.user, firstPage.cursor);

  assert.deepEqual(
    [firstPage.journalEntries.length, firstPage.hasMore],
    [SYNC_PAGE_SIZE + 5, true],
  );
  assert.deepEqual([secondPage.journalEntries, secondPage.hasMore], [[laterEntry], false]);
});

test('GET /sync delivers each of 40 concurrent writes once to a phone that pulls meanwhile', async () => {
  const worker = await createTestWorker();
  const writes = Array.from({ length: 40 }, (_, index) =>
    createTestEntry(worker, { date: addDays(TODAY, -index) }),
  );

  const pulledIds = [];
  let cursor;
  for (const write of writes) {
    await write;
    const page = await pullChanges(worker.user, cursor);
    pulledIds.push(...page.journalEntries.map(({ id }) => id));
    cursor = page.cursor;
  }

  const writtenIds = (await Promise.all(writes)).map(({ id }) => id);
  assert.deepEqual(pulledIds.sort(), writtenIds.sort());
});

test('GET /sync sets isCursorUnknown for a cursor that it did not issue', async () => {
  const worker = await createTestWorker();
  await createTestEntry(worker);

  const page = await pullChanges(worker.user, '999');

  assert.equal(page.isCursorUnknown, true);
});

test('GET /sync omits isCursorUnknown for a cursor that it issued before a later write', async () => {
  const worker = await createTestWorker();
  const { cursor } = await pullChanges(worker.user);
  await createTestEntry(worker);

  const page = await pullChanges(worker.user, cursor);

  assert.equal(page.isCursorUnknown, undefined);
});

test('GET /sync returns 422 for a malformed cursor', async () => {
  const user = await createTestUser();

  assertFieldError(await user.get('/sync?cursor=-1'), 'cursor');
});
