import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /memberships': ({ account, query }) =>
    createPage(account.getTable<{ projectId: string }>('memberships').list(), query),
};
