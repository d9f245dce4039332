import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertError, assertFieldError } from '../../../test/server/assertions.ts';
import { createTestTeam, createTestWorker, TODAY } from '../../../test/server/fixtures.ts';
import { createTestEntry, listEntries, pullChanges } from '../../../test/server/journal.ts';

function putExpense({ user, project }, { id = randomUUID(), ...fields } = {}) {
  const body = { projectId: project.id, date: TODAY, category: 'meals', amountKrw: 12_000 };
  return user.put(`/expenses/${id}`, { ...body, ...fields });
}

async function createWorkerWithExpense(fields) {
  const worker = await createTestWorker();
  return { worker, expense: (await putExpense(worker, fields)).json() };
}

test('a new expense creates a missing entry with 0 units and initialWageKrw', async () => {
  const { worker, expense } = await createWorkerWithExpense({ initialWageKrw: 200_000 });

  const [{ id, workUnits, wageKrw }] = await listEntries(worker.user);

  assert.deepEqual([id, workUnits, wageKrw], [expense.entryId, 0, 200_000]);
});

test('a new expense leaves a stored entry unchanged', async () => {
  const worker = await createTestWorker();
  const entry = await createTestEntry(worker, { workUnits: 1.5 });

  await putExpense(worker, { initialWageKrw: 1 });

  assert.deepEqual(await listEntries(worker.user), [entry]);
});

test('an update keeps omitted fields and reaches GET /sync', async () => {
  const { worker, expense } = await createWorkerWithExpense({ memo: '함바' });
  const { cursor } = await pullChanges(worker.user);

  await worker.user.put(`/expenses/${expense.id}`, { amountKrw: 9000 });

  const { expenses } = await pullChanges(worker.user, cursor);
  assert.deepEqual(expenses, [{ ...expense, amountKrw: 9000 }]);
});

test('an update of the date deletes the emptied entry', async () => {
  const { worker, expense } = await createWorkerWithExpense();

  await worker.user.put(`/expenses/${expense.id}`, { date: '2026-03-02' });

  const entries = await listEntries(worker.user);
  assert.deepEqual(
    entries.map(({ date }) => date),
    ['2026-03-02'],
  );
});

for (const [fieldName, value] of [
  ['amountKrw', undefined],
  ['amountKrw', -1],
  ['amountKrw', 1.5],
  ['amountKrw', 10_000_001],
  ['category', 'lodging'],
]) {
  test(`a new expense with ${fieldName} ${value} returns 422`, async () => {
    const response = await putExpense(await createTestWorker(), { [fieldName]: value });

    assertFieldError(response, fieldName);
  });
}

test('an expense dated after tomorrow returns 422', async () => {
  const response = await putExpense(await createTestWorker(), { date: '2026-03-11' });

  assertError(response, 422, 'date_in_future');
});

test('one of 31 concurrent expenses of an entry returns 422', async () => {
  const worker = await createTestWorker();

  const responses = await Promise.all(Array.from({ length: 31 }, () => putExpense(worker)));

  const rejections = responses.filter(({ statusCode }) => statusCode !== 200);
  assert.deepEqual(
    rejections.map((response) => response.json().code),
    ['expense_limit_reached'],
  );
});

test('a repeated request succeeds when the entry is at the limit', async () => {
  const { worker, expense } = await createWorkerWithExpense();
  await Promise.all(Array.from({ length: 29 }, () => putExpense(worker)));

  const response = await putExpense(worker, { id: expense.id });

  assert.deepEqual(response.json(), expense);
});

test("PUT /expenses/:id returns 404 for an outsider's project", async () => {
  const { project, outsider } = await createTestTeam();

  assertError(await putExpense({ user: outsider, project }), 404, 'not_found');
});

test("PUT /expenses/:id returns 404 to the leader for a member's expense", async () => {
  const { project, leader, member } = await createTestTeam();
  const { id } = (await putExpense({ user: member, project })).json();

  assertError(await putExpense({ user: leader, project }, { id }), 404, 'not_found');
});

test("DELETE /expenses/:id returns 404 to the leader for a member's expense", async () => {
  const { project, leader, member } = await createTestTeam();
  const { id } = (await putExpense({ user: member, project })).json();

  assertError(await leader.delete(`/expenses/${id}`), 404, 'not_found');
});

test("deleting an entry's only record deletes the entry too", async () => {
  const { worker, expense } = await createWorkerWithExpense();
  const { cursor } = await pullChanges(worker.user);

  await worker.user.delete(`/expenses/${expense.id}`);

  const { deletedIds } = await pullChanges(worker.user, cursor);
  assert.deepEqual(new Set(deletedIds), new Set([expense.id, expense.entryId]));
});

test('deleting an expense keeps an entry that has manual units', async () => {
  const { worker, expense } = await createWorkerWithExpense();
  const entry = await createTestEntry(worker, { workUnits: 1 });

  await worker.user.delete(`/expenses/${expense.id}`);

  assert.deepEqual(await listEntries(worker.user), [entry]);
});

test('a creation that arrives after its deletion returns 204 and stores nothing', async () => {
  const worker = await createTestWorker();
  const id = randomUUID();
  await worker.user.delete(`/expenses/${id}`);

  const response = await putExpense(worker, { id });

  assert.equal(response.statusCode, 204);
  assert.deepEqual(await listEntries(worker.user), []);
});
