import { buildTask } from '@/test/factories/task';
import { buildTbmAttendee, buildTbmReport } from '@/test/factories/tbmReport';

import { type CreateUser, createUserWithProject } from '../contractUser';

const NOW = '2026-03-08T22:00:00.000Z';

export function defineCases(createUser: CreateUser) {
  async function createTask() {
    const { client, projectId } = await createUserWithProject(createUser);
    const task = buildTask({ projectId, assigneeId: client.user.id });
    await client.put(`/tasks/${task.id}`, task);
    return { client, task };
  }

  async function createReport(fields = {}) {
    const { client, projectId } = await createUserWithProject(createUser, { type: 'team' });
    const attendees = [buildTbmAttendee({ userId: client.user.id })];
    const report = buildTbmReport({ projectId, attendees, ...fields });
    const url = `/tbm-reports/${report.id}`;
    await client.put(url, report);
    return { client, report, url };
  }

  test('GET /tasks lists a task that was marked done', async () => {
    const { client, task } = await createTask();

    await client.put(`/tasks/${task.id}/status`, { status: 'done' });

    const { body } = await client.get('/tasks?scope=recent');
    expect(body.items).toEqual([{ ...task, status: 'done', doneAt: NOW }]);
  });

  test('DELETE /tasks/:id removes the task', async () => {
    const { client, task } = await createTask();

    await client.delete(`/tasks/${task.id}`);

    expect((await client.get('/tasks')).body.items).toEqual([]);
  });

  test('GET /tbm-reports lists an old submitted report as history', async () => {
    const { client, report } = await createReport({ date: '2026-01-05', status: 'submitted' });

    expect((await client.get('/tbm-reports?scope=history')).body.items).toEqual([report]);
  });

  test('PUT /tbm-reports/:id rejects an edit of a submitted report', async () => {
    const { client, url } = await createReport({ status: 'submitted' });

    expect((await client.put(url, { summary: 'Edited' })).body.code).toBe('report_submitted');
  });

  test('PUT /tbm-reports/:id/confirmation records the time', async () => {
    const { client, url } = await createReport();

    await client.put(`${url}/confirmation`, { revision: 1 });

    expect((await client.get(url)).body.attendees).toMatchObject([{ confirmedAt: NOW }]);
  });

  test('DELETE /tbm-reports/:id removes a draft', async () => {
    const { client, url } = await createReport();

    await client.delete(url);

    expect((await client.get(url)).status).toBe(404);
  });
}
