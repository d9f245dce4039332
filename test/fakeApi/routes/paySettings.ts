import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /pay-settings': ({ account, query }) =>
    createPage(account.getTable<{ projectId: string }>('paySettings').list(), query),
};
