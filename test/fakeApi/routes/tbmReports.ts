import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /tbm-reports': ({ account, query }) =>
    createPage(account.getTable<{ projectId: string }>('tbmReports').list(), query),
};
