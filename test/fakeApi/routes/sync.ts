import type { FakeRoutes } from '../fakeRoute';

const REPLICATED_TABLES = ['attendances', 'journalEntries', 'expenses', 'payments'];

export const routes: FakeRoutes = {
  'GET /sync': ({ account, query }) => {
    const changes = REPLICATED_TABLES.map((name) => ({
      name,
      ...account.getTable(name).listChanges(Number(query.cursor ?? 0)),
    }));
    return {
      ...Object.fromEntries(changes.map(({ name, records }) => [name, records])),
      deletedIds: changes.flatMap(({ deletedIds }) => deletedIds),
      cursor: String(account.syncVersion),
      hasMore: false,
    };
  },
};
