import { DomainError } from '@harupum/domain/errors';
import { projectKeySchema } from '@harupum/domain/fields';
import {
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALID_DAYS,
  type InvitePreview,
  inviteSummarySchema,
} from '@harupum/domain/invite';
import type { Project } from '@harupum/domain/project';
import { addMilliseconds, MS_PER_DAY } from '@harupum/domain/time';
import { sampleSize } from 'es-toolkit';

import type { FakeAccount } from '../FakeAccount';
import type { FakeApi } from '../FakeApi';
import { createPage, type FakeRoutes } from '../fakeRoute';

/** Returns invite `code` and its project, with the account that created it. */
export function getInvite(
  api: FakeApi,
  code: string,
): { invite: Invite; project: Project; creator: FakeAccount } {
  const creator = [...api.accounts].find((account) => account.getTable('invites').find(code));
  if (!creator) throw new DomainError('invite_not_found', `No invite has code ${code}`);
  const invite = creator.getTable<Invite>('invites').get(code);
  return { invite, project: creator.getTable<Project>('projects').get(invite.projectId), creator };
}

export const routes: FakeRoutes = {
  'POST /invites': ({ api, account, body, now }) => {
    const code = sampleSize([...INVITE_CODE_ALPHABET], INVITE_CODE_LENGTH).join('');
    return account.getTable<Invite>('invites').put({
      ...projectKeySchema.parse(body),
      code,
      url: `${api.url}/join/${code}`,
      createdBy: account.user.id,
      expiresAt: addMilliseconds(now, INVITE_VALID_DAYS * MS_PER_DAY),
      usedCount: 0,
    });
  },

  'GET /invites': ({ account, query }) =>
    createPage(inviteSummarySchema.array().parse(account.getTable('invites').list()), query),

  'DELETE /invites': ({ account, query }) =>
    account
      .getTable<Invite>('invites')
      .deleteWhere(({ projectId }) => projectId === query.projectId),

  'GET /invites/:code': ({ api, account, getParam }): InvitePreview => {
    const { invite, project, creator } = getInvite(api, getParam('code'));
    const memberships = creator.getTable<{ projectId: string }>('memberships').list();
    return {
      projectId: project.id,
      projectName: project.name,
      leaderName: creator.user.name,
      memberCount: memberships.filter(({ projectId }) => projectId === project.id).length,
      companyName: project.companyName,
      expiresAt: invite.expiresAt,
      isMember: account.getTable<Project>('projects').find(project.id)?.leftAt === null,
    };
  },

  'DELETE /invites/:code': ({ account, getParam }) =>
    account.getTable('invites').delete(getParam('code')),
};
