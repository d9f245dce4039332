import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertError, assertFieldError } from '../../../test/server/assertions.ts';
import {
  createTestProject,
  createTestTeam,
  createTestUser,
  createTestWorker,
  TODAY,
} from '../../../test/server/fixtures.ts';
import {
  createTestAttendance,
  createTestEntry,
  insertTestEntries,
  listEntries,
  listItems,
  putEntry,
} from '../../../test/server/journal.ts';
import { DATE_RANGE_PAGE_SIZE } from '../database/dateRange.ts';

test('PUT /journal-entries/:id overrides the suggested units and recomputes the pay', async () => {
  const worker = await createTestWorker();
  await createTestAttendance(worker);

  const response = await putEntry(worker, { workUnits: 1.5 });

  assert.partialDeepStrictEqual(response.json(), { workUnitsSource: 'manual', payKrw: 270_000 });
});

test('PUT /journal-entries/:id keeps concurrent changes to different fields', async () => {
  const worker = await createTestWorker();

  await Promise.all(
    [{ workUnits: 2 }, { wageKrw: 200_000 }, { notes: '야간' }].map((fields) =>
      putEntry(worker, fields),
    ),
  );

  assert.partialDeepStrictEqual(await listEntries(worker.user), [
    { payKrw: 400_000, notes: '야간' },
  ]);
});

test("PUT /journal-entries/:id keeps an entry's wage after the default changes", async () => {
  const worker = await createTestWorker();
  await createTestEntry(worker);
  await worker.user.put(`/projects/${worker.project.id}`, { defaultWageKrw: 250_000 });

  const response = await putEntry(worker, { workUnits: 1, initialWageKrw: 250_000 });

  assert.equal(response.json().payKrw, 180_000);
});

test('PUT /journal-entries/:id allows computed pay above the limit of a typed amount', async () => {
  const response = await putEntry(await createTestWorker(), { workUnits: 3, wageKrw: 10_000_000 });

  assert.equal(response.json().payKrw, 30_000_000);
});

test('PUT /journal-entries/:id returns 422 for an id that is not derived from the key', async () => {
  const { user, project } = await createTestWorker();

  const response = await user.put(`/journal-entries/${randomUUID()}`, {
    projectId: project.id,
    date: TODAY,
  });

  assertError(response, 422, 'validation_failed');
});

for (const [description, fieldName, value] of [
  ['0.7 units', 'workUnits', 0.7],
  ['3.5 units', 'workUnits', 3.5],
  ['a negative wage', 'wageKrw', -1],
  ['notes of 2,001 characters', 'notes', '가'.repeat(2001)],
  ['a date before 1900', 'date', '1899-12-31'],
] as const) {
  test(`PUT /journal-entries/:id returns 422 for ${description}`, async () => {
    assertFieldError(await putEntry(await createTestWorker(), { [fieldName]: value }), fieldName);
  });
}

test('DELETE /journal-entries/:id deletes an entry without other records', async () => {
  const worker = await createTestWorker();
  const { id } = await createTestEntry(worker, { workUnits: 1, notes: '타설' });

  await worker.user.delete(`/journal-entries/${id}`);

  assert.deepEqual(await listEntries(worker.user), []);
});

test('DELETE /journal-entries/:id resets an entry that still has an attendance', async () => {
  const worker = await createTestWorker();
  await createTestAttendance(worker);
  const { id } = await createTestEntry(worker, { workUnits: 2, notes: '타설' });

  await worker.user.delete(`/journal-entries/${id}`);

  assert.partialDeepStrictEqual(await listEntries(worker.user), [
    { workUnits: 1, workUnitsSource: 'suggested', notes: '' },
  ]);
});

test('DELETE /journal-entries/:id returns 204 for a missing entry', async () => {
  const user = await createTestUser();

  assert.equal((await user.delete(`/journal-entries/${randomUUID()}`)).statusCode, 204);
});

test("DELETE /journal-entries/:id returns 404 when the leader deletes a member's entry", async () => {
  const { leader, member, project } = await createTestTeam();
  const { id } = await createTestEntry({ user: member, project });

  assertError(await leader.delete(`/journal-entries/${id}`), 404, 'not_found');
});

for (const path of ['/journal-entries', '/attendances']) {
  test(`GET ${path} does not show a member's records to the leader`, async () => {
    const { leader, member, project } = await createTestTeam();
    await createTestAttendance({ user: member, project });

    assert.deepEqual(await listItems(leader, `${path}?projectId=${project.id}`), []);
  });
}

test('GET /journal-entries includes both ends of the date range', async () => {
  const worker = await createTestWorker();
  await insertTestEntries(worker, 4);

  const entries = await listItems(worker.user, '/journal-entries?from=2026-03-06&to=2026-03-07');

  assert.deepEqual(
    entries.map(({ date }) => date),
    ['2026-03-06', '2026-03-07'],
  );
});

test('GET /journal-entries filters by projectId', async () => {
  const { user, project } = await createTestWorker();
  const expected = await createTestEntry({ user, project });
  await createTestEntry({ user, project: await createTestProject(user) });

  assert.deepEqual(await listItems(user, `/journal-entries?projectId=${project.id}`), [expected]);
});

test('GET /journal-entries continues from nextCursor', async () => {
  const worker = await createTestWorker();
  await insertTestEntries(worker, DATE_RANGE_PAGE_SIZE);
  const lastEntry = await createTestEntry(worker);
  const { nextCursor } = (await worker.user.get('/journal-entries')).json();

  const response = await worker.user.get(`/journal-entries?cursor=${nextCursor}`);

  assert.deepEqual(response.json(), { items: [lastEntry], nextCursor: null });
});

for (const cursorContent of ['not JSON', '["2026-02-30","1"]']) {
  test(`GET /journal-entries returns 422 for a cursor that encodes ${cursorContent}`, async () => {
    const user = await createTestUser();
    const cursor = Buffer.from(cursorContent).toString('base64url');

    assertError(await user.get(`/journal-entries?cursor=${cursor}`), 422, 'validation_failed');
  });
}
