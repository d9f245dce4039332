import { and, eq, sql } from 'drizzle-orm';

import { requireAccountRow } from '../account/queries.ts';
import { users } from '../account/table.ts';
import type { Queryable } from '../database/database.ts';
import { createRowPlaceholders, prepareQuery } from '../database/prepareQuery.ts';
import { syncCursors } from './table.ts';

type SyncCursor = typeof syncCursors.$inferSelect;

const getCursorStatusQuery = prepareQuery('get_sync_cursor_status', (database) =>
  database
    .select({ currentVersion: users.syncVersion, issuedVersion: syncCursors.syncVersion })
    .from(users)
    .leftJoin(
      syncCursors,
      and(
        eq(syncCursors.userId, users.id),
        eq(syncCursors.syncVersion, sql.placeholder('syncVersion')),
      ),
    )
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getCursorStatus(
  database: Queryable,
  cursor: SyncCursor,
): Promise<{ isIssued: boolean; isCurrent: boolean }> {
  const row = requireAccountRow(await getCursorStatusQuery(database).execute(cursor));
  return {
    // Version 0 is the start of every history, so it needs no row.
    isIssued: cursor.syncVersion === 0 || row.issuedVersion !== null,
    isCurrent: cursor.syncVersion === row.currentVersion,
  };
}

const insertCursorQuery = prepareQuery('insert_sync_cursor', (database) =>
  database.insert(syncCursors).values(createRowPlaceholders(syncCursors)).onConflictDoNothing(),
);

export async function insertCursor(database: Queryable, cursor: SyncCursor): Promise<void> {
  await insertCursorQuery(database).execute(cursor);
}
