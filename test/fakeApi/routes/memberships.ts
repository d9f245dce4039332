import { joinInputSchema } from '@harupum/domain/invite';
import type { Membership } from '@harupum/domain/membership';
import type { Project } from '@harupum/domain/project';

import { buildMembership } from '@/test/factories/membership';

import type { FakeAccount } from '../FakeAccount';
import { createPage, type FakeRoutes } from '../fakeRoute';
import { getInvite } from './invites';

/** The account's project repeats the `role` and `leftAt` of its own membership. */
function updateMembership(
  account: FakeAccount,
  projectId: string,
  userId: string,
  changes: Partial<Pick<Membership, 'role' | 'leftAt'>>,
): Membership {
  const projects = account.getTable<Project>('projects');
  if (userId === account.user.id) projects.put({ ...projects.get(projectId), ...changes });
  const memberships = account.getTable<Membership>('memberships');
  return memberships.put({ ...memberships.get(`${projectId}/${userId}`), ...changes });
}

export const routes: FakeRoutes = {
  'GET /memberships': ({ account, query }) =>
    createPage(account.getTable<Membership>('memberships').list(), query),

  'POST /memberships': ({ api, account, body, now }) => {
    const { project } = getInvite(api, joinInputSchema.parse(body).inviteCode);
    const { id: userId, name, trade } = account.user;
    const fields = { role: 'member', joinedAt: now } as const;
    account.getTable<Project>('projects').put({ ...project, ...fields });
    return account
      .getTable('memberships')
      .put(buildMembership({ projectId: project.id, userId, name, trade, ...fields }));
  },

  'PATCH /memberships/:projectId/:userId': ({ account, getParam }) => {
    updateMembership(account, getParam('projectId'), account.user.id, { role: 'member' });
    return updateMembership(account, getParam('projectId'), getParam('userId'), { role: 'leader' });
  },

  'DELETE /memberships/:projectId/:userId': ({ account, getParam, now }) => {
    updateMembership(account, getParam('projectId'), getParam('userId'), { leftAt: now });
  },
};
