import type { ProjectInput } from '@harupum/domain/project';

import type { ApiUser } from '@/test/testBackend';

/** Signs in a new user on the backend under test, where the time is 2026-03-09 07:00 KST. */
export type CreateUser = () => Promise<ApiUser>;

export async function createUserWithProject(createUser: CreateUser, fields: ProjectInput = {}) {
  const client = await createUser();
  const projectId = crypto.randomUUID();
  const { body: project } = await client.put(`/projects/${projectId}`, {
    name: '한빛아파트',
    defaultWageKrw: 180_000,
    startDate: '2026-01-01',
    ...fields,
  });
  return { client, projectId, project };
}
