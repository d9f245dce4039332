import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /tasks': ({ account, query }) =>
    createPage(account.getTable<{ projectId: string }>('tasks').list(), query),
};
