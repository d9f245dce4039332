import { createAttendanceTimes } from '@harupum/domain/attendance';

import { buildAttendance, buildEntry } from '@/test/factories/journal';

import { type CreateUser, createUserWithProject } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  async function createWorkDay() {
    const { client, projectId } = await createUserWithProject(createUser);
    const owner = { projectId, userId: client.user.id };
    const attendance = buildAttendance(owner);
    const entry = buildEntry({
      ...owner,
      workUnitsSource: 'suggested',
      attendanceId: attendance.id,
    });
    await client.put(`/attendances/${attendance.id}`, attendance);
    return { client, projectId, attendance, entry };
  }

  test('GET /sync returns a closed attendance with its suggested entry', async () => {
    const { client, attendance, entry } = await createWorkDay();

    const { body } = await client.get('/sync');

    expect(body).toEqual({
      attendances: [attendance],
      journalEntries: [entry],
      expenses: [],
      payments: [],
      deletedIds: [],
      cursor: expect.any(String),
      hasMore: false,
    });
  });

  test('GET /sync returns only the deletions after the cursor', async () => {
    const { client, attendance, entry } = await createWorkDay();
    const { cursor } = (await client.get('/sync')).body;
    await client.delete(`/attendances/${attendance.id}`);

    const { body } = await client.get(`/sync?cursor=${cursor}`);

    expect(new Set(body.deletedIds)).toEqual(new Set([attendance.id, entry.id]));
    expect(body).toMatchObject({ attendances: [], journalEntries: [] });
  });

  test('PUT /attendances/:id does not reopen a closed attendance', async () => {
    const { client, attendance } = await createWorkDay();

    const { body } = await client.put(`/attendances/${attendance.id}`, {
      ...attendance,
      clockOutAt: null,
    });

    expect(body).toEqual(attendance);
  });

  test('moving an attendance to another date moves its entry', async () => {
    const { client, attendance } = await createWorkDay();
    const times = createAttendanceTimes('2026-03-05', '07:00', '19:00');

    await client.put(`/attendances/${attendance.id}`, {
      ...attendance,
      ...times,
      source: 'manual',
    });

    expect((await client.get('/journal-entries')).body.items).toMatchObject([
      { date: '2026-03-05', payKrw: 270_000 },
    ]);
  });

  test('PUT /journal-entries/:id derives the pay from manual units', async () => {
    const { client, projectId, entry } = await createWorkDay();

    const { body } = await client.put(`/journal-entries/${entry.id}`, {
      projectId,
      date: entry.date,
      workUnits: 1.5,
    });

    expect(body).toEqual({ ...entry, workUnits: 1.5, workUnitsSource: 'manual', payKrw: 270_000 });
  });

  test('DELETE /journal-entries/:id resets an entry that still has an attendance', async () => {
    const { client, projectId, entry } = await createWorkDay();
    await client.put(`/journal-entries/${entry.id}`, {
      projectId,
      date: entry.date,
      workUnits: 2,
      notes: '야간',
    });

    await client.delete(`/journal-entries/${entry.id}`);

    expect((await client.get('/journal-entries')).body.items).toEqual([entry]);
  });
}
