import { buildProject } from '@/test/factories/project';

import { type CreateUser, createUserWithProject } from '../contractUser';

export function defineCases(createUser: CreateUser) {
  test('GET /projects lists a new project with its defaults', async () => {
    const { client, projectId } = await createUserWithProject(createUser);

    const { body } = await client.get('/projects');

    const expectedProject = buildProject({
      id: projectId,
      ownerId: client.user.id,
      joinedAt: '2026-03-08T22:00:00.000Z',
    });
    expect(body).toEqual({ items: [expectedProject], nextCursor: null });
  });

  test('PUT /projects/:id names the invalid field', async () => {
    const { client, projectId } = await createUserWithProject(createUser);

    const response = await client.put(`/projects/${projectId}`, { endDate: '2025-12-31' });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'validation_failed', fieldErrors: { endDate: expect.any(String) } },
    });
  });

  test('PUT /projects/:id does not restore a deleted project', async () => {
    const { client, projectId } = await createUserWithProject(createUser);
    await client.delete(`/projects/${projectId}`);

    const { status } = await client.put(`/projects/${projectId}`, { name: 'Restored' });

    expect(status).toBe(204);
    expect((await client.get('/projects')).body.items).toEqual([]);
  });
}
