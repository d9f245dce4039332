import { type SyncPage, syncPageSchema, syncQuerySchema } from '@harupum/domain/sync';

import type { App, ServerContext } from '../context.ts';
import { runTransaction, type Transaction } from '../database/transaction.ts';
import { getCursorStatus, insertCursor } from './cursors.ts';
import { findPageEndVersion, getSyncVersion, listChanges } from './queries.ts';

const NO_CHANGES = {
  attendances: [],
  journalEntries: [],
  expenses: [],
  payments: [],
  deletedIds: [],
};

async function readSyncPage(
  snapshot: Transaction,
  userId: string,
  afterVersion: number,
): Promise<SyncPage> {
  const currentVersion = await getSyncVersion(snapshot, userId);
  const lastVersion = await findPageEndVersion(snapshot, {
    userId,
    afterVersion,
    lastVersion: currentVersion,
  });
  const changes = await listChanges(snapshot, { userId, afterVersion, lastVersion });
  return { ...changes, cursor: String(lastVersion), hasMore: lastVersion < currentVersion };
}

export function registerSyncRoute(app: App, context: ServerContext): void {
  app.get(
    '/sync',
    {
      schema: {
        summary: "List the changes to the caller's records after a cursor",
        querystring: syncQuerySchema,
        response: { 200: syncPageSchema },
      },
    },
    async ({ userId, query: { cursor = '0' } }) => {
      const cursorVersion = Number(cursor);
      const { isIssued, isCurrent } = await getCursorStatus(context.database, {
        userId,
        syncVersion: cursorVersion,
      });
      // Most pulls find no change, which needs no transaction.
      if (isIssued && isCurrent) return { ...NO_CHANGES, cursor, hasMore: false };

      const page = await runTransaction(
        context,
        (snapshot) => readSyncPage(snapshot, userId, cursorVersion),
        'snapshot',
      );
      await insertCursor(context.database, { userId, syncVersion: Number(page.cursor) });
      return isIssued ? page : { ...page, isCursorUnknown: true };
    },
  );
}
