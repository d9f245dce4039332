import { createAttendanceTimes } from '@harupum/domain/attendance';

import { buildExpense } from '@/test/factories/expense';
import { buildAttendance, buildEntry } from '@/test/factories/journal';

import { type CreateUser, createUserWithProject } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  async function createExpense() {
    const { client, projectId } = await createUserWithProject(createUser);
    const entryId = buildEntry({ projectId, userId: client.user.id }).id;
    const expense = buildExpense({ projectId, entryId });
    await client.put(`/expenses/${expense.id}`, expense);
    return { client, projectId, expense };
  }

  test('PUT /expenses/:id keeps omitted fields', async () => {
    const { client, expense } = await createExpense();

    const { body } = await client.put(`/expenses/${expense.id}`, { memo: '함바' });

    expect(body).toEqual({ ...expense, memo: '함바' });
  });

  test('DELETE /expenses/:id deletes the emptied entry', async () => {
    const { client, expense } = await createExpense();

    await client.delete(`/expenses/${expense.id}`);

    expect((await client.get('/sync')).body).toMatchObject({ expenses: [], journalEntries: [] });
  });

  test('POST /journal-entries/:id/move moves attendances and expenses', async () => {
    const { client, projectId, expense } = await createExpense();
    const attendance = buildAttendance({ projectId });
    await client.put(`/attendances/${attendance.id}`, attendance);
    const date = '2026-02-27';

    const { body: entry } = await client.post(`/journal-entries/${expense.entryId}/move`, { date });

    expect((await client.get('/sync')).body).toMatchObject({
      journalEntries: [{ id: entry.id, date }],
      attendances: [{ ...createAttendanceTimes(date, '07:00', '17:00'), source: 'manual' }],
      expenses: [{ entryId: entry.id, date }],
    });
  });
}
