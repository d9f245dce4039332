import type { FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  '* /health': () => undefined,
};
