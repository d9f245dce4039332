import { buildEntry } from '@/test/factories/journal';

import { type CreateUser, createUserWithProject } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  test("GET /projects/:id/timesheet returns the units of the period's entries", async () => {
    const { client, projectId } = await createUserWithProject(createUser, { type: 'team' });
    const userId = client.user.id;
    for (const date of ['2026-02-28', '2026-03-01']) {
      const entry = buildEntry({ projectId, userId, date });
      await client.put(`/journal-entries/${entry.id}`, entry);
    }

    const { body } = await client.get(`/projects/${projectId}/timesheet?period=2026-02`);

    expect(body.items).toEqual([{ userId, date: '2026-02-28', workUnits: 1 }]);
  });
}
