import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /documents': ({ account, query }) =>
    createPage(account.getTable<{ projectId: string }>('documents').list(), query),
};
