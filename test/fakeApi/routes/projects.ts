import {
  getArchivedAt,
  mergeProjectFields,
  type Project,
  projectInputSchema,
} from '@harupum/domain/project';

import { buildMembership } from '@/test/factories/membership';
import { buildProject } from '@/test/factories/project';

import type { FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /projects': ({ account }) => ({
    items: account.getTable('projects').list(),
    nextCursor: null,
  }),

  'PUT /projects/:id': ({ account, getParam, body, now }) => {
    const id = getParam('id');
    const projects = account.getTable<Project>('projects');
    if (projects.isDeleted(id)) return undefined;
    const stored = projects.find(id);
    const { data: fields, error } = mergeProjectFields(stored, projectInputSchema.parse(body));
    if (error) throw error;

    const { id: userId, name, trade } = account.user;
    if (!stored) {
      account
        .getTable('memberships')
        .put(buildMembership({ projectId: id, userId, name, trade, joinedAt: now }));
    }
    return projects.put({
      ...(stored ?? buildProject({ id, ownerId: userId, joinedAt: now })),
      ...fields,
      archivedAt: getArchivedAt(fields.status, stored?.archivedAt ?? null, now),
    });
  },

  'DELETE /projects/:id': ({ account, getParam }) => {
    account.getTable('projects').delete(getParam('id'));
    account.deleteProjectRecords(getParam('id'));
  },
};
