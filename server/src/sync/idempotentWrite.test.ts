import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getEntryId } from '@harupum/domain/journalEntry';
import { MS_PER_DAY } from '@harupum/domain/time';
import { eq } from 'drizzle-orm';

import { ApiClient } from '../../../dev/api/ApiClient.ts';
import { assertFieldError } from '../../../test/server/assertions.ts';
import {
  createTestWorker,
  database,
  NOW,
  server,
  timeSource,
  TODAY,
} from '../../../test/server/fixtures.ts';
import { createTestEntry, listEntries } from '../../../test/server/journal.ts';
import { deleteExpiredRows } from '../cleanUp/deleteExpiredRows.ts';
import { idempotencyKeys } from './table.ts';

function createKeyedClient({ token }, key = 'key:0') {
  return new ApiClient(server.app, { authorization: `Bearer ${token}`, 'idempotency-key': key });
}

function renameProject({ user, project }, name) {
  return createKeyedClient(user).put(`/projects/${project.id}`, { name });
}

for (const [resource, fields] of [
  ['attendances', { clockInAt: `${TODAY}T00:00:00Z`, clockOutAt: NOW, source: 'manual' }],
  ['journal-entries', { date: TODAY, workUnits: 1 }],
  ['expenses', { date: TODAY, category: 'meals', amountKrw: 12_000 }],
  ['payments', { period: '2026-02', paidDate: TODAY, amountKrw: 3_600_000 }],
]) {
  test(`PUT /${resource}/:id returns 204 for a repeated key`, async () => {
    const { user, project } = await createTestWorker();
    const id = getEntryId({ userId: user.id, projectId: project.id, date: TODAY });
    const sendRequest = () =>
      createKeyedClient(user).put(`/${resource}/${id}`, { projectId: project.id, ...fields });

    const responses = await Promise.all([sendRequest(), sendRequest()]);

    assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 204]);
  });
}

test('a repeated write does not undo a later one', async () => {
  const worker = await createTestWorker();
  await renameProject(worker, '1공구');
  await worker.user.put(`/projects/${worker.project.id}`, { name: '2공구' });

  await renameProject(worker, '1공구');

  assert.equal((await worker.user.get('/projects')).json().items[0].name, '2공구');
});

test('a repeated deletion keeps the entry that was logged again', async () => {
  const worker = await createTestWorker();
  const { id } = await createTestEntry(worker);
  await createKeyedClient(worker.user).delete(`/journal-entries/${id}`);
  const entry = await createTestEntry(worker);

  await createKeyedClient(worker.user).delete(`/journal-entries/${id}`);

  assert.deepEqual(await listEntries(worker.user), [entry]);
});

test('a rejected write does not store its key', async () => {
  const worker = await createTestWorker({ status: 'archived' });
  await renameProject(worker, '1공구');
  await worker.user.put(`/projects/${worker.project.id}`, { status: 'active' });

  assert.equal((await renameProject(worker, '1공구')).statusCode, 200);
});

test("another user's key does not skip a write", async () => {
  await renameProject(await createTestWorker(), '1공구');

  assert.equal((await renameProject(await createTestWorker(), '1공구')).statusCode, 200);
});

test('a key of 65 characters returns 422', async () => {
  const { user, project } = await createTestWorker();

  const response = await createKeyedClient(user, 'k'.repeat(65)).put(`/projects/${project.id}`, {});

  assertFieldError(response, 'idempotency-key');
});

test('a key is deleted after 90 days', async () => {
  const worker = await createTestWorker();
  const countKeys = () =>
    database.$count(idempotencyKeys, eq(idempotencyKeys.userId, worker.user.id));
  await renameProject(worker, '1공구');

  const keyCounts = [];
  for (const dayCount of [89, 1]) {
    timeSource.advance(dayCount * MS_PER_DAY);
    await deleteExpiredRows(database, timeSource.now());
    keyCounts.push(await countKeys());
  }

  assert.deepEqual(keyCounts, [1, 0]);
});
