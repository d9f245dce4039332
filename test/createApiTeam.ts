import { projectFieldsSchema } from '@harupum/domain/project';

import { buildProject } from './factories/project';
import { createApiUser, type TestBackend } from './testBackend';

export const MEMBER_LOGIN = { identifier: 'member@example.com', name: '이만수', trade: '철근' };

/** Creates a team on the real server, led by the default login and joined by `MEMBER_LOGIN`. */
export async function createApiTeam(server: TestBackend) {
  const project = buildProject({ type: 'team' });
  const leader = await createApiUser(server);
  const member = await createApiUser(server, MEMBER_LOGIN);
  await leader.put(`/projects/${project.id}`, projectFieldsSchema.parse(project));
  const { body: invite } = await leader.post('/invites', { projectId: project.id });
  await member.post('/memberships', { inviteCode: invite.code });
  return { projectId: project.id, leader, member };
}
