import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { createRowPlaceholders, prepareQuery } from '../database/prepareQuery.ts';
import { syncCursors } from './table.ts';

type SyncCursor = typeof syncCursors.$inferSelect;

const findCursorQuery = prepareQuery('find_sync_cursor', (database) =>
  database
    .select()
    .from(syncCursors)
    .where(
      and(
        eq(syncCursors.userId, sql.placeholder('userId')),
        eq(syncCursors.syncVersion, sql.placeholder('syncVersion')),
      ),
    ),
);

/** Version 0 is the start of every history, so it needs no row. */
export async function isCursorIssued(database: Queryable, cursor: SyncCursor): Promise<boolean> {
  return cursor.syncVersion === 0 || (await findCursorQuery(database).execute(cursor)).length > 0;
}

const insertCursorQuery = prepareQuery('insert_sync_cursor', (database) =>
  database.insert(syncCursors).values(createRowPlaceholders(syncCursors)).onConflictDoNothing(),
);

export async function insertCursor(database: Queryable, cursor: SyncCursor): Promise<void> {
  await insertCursorQuery(database).execute(cursor);
}
