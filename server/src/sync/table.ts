import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';

/** The columns of every table that `GET /sync` replicates. */
export const replicatedColumns = {
  id: uuid().primaryKey(),
  projectId: uuid().notNull(),
  userId: uuid().notNull(),
  /** The value of `users.sync_version` in the transaction that last changed the row. */
  syncVersion: bigint({ mode: 'number' }).notNull(),
};

/** The ids of a user's deleted records, kept until the account is deleted. */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    syncVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('tombstones_sync_index').on(table.userId, table.syncVersion),
  ],
);

/** The cursors that `GET /sync` has issued. A backup lacks those that were issued after it. */
export const syncCursors = pgTable(
  'sync_cursors',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    syncVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.syncVersion] })],
);

/** The `Idempotency-Key` header of each committed write. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('idempotency_keys_expiry_index').on(table.expiresAt),
  ],
);
