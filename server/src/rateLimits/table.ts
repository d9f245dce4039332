import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns.ts';

/** One row for each attempt that counts towards a limit until `expiresAt`. */
export const rateLimitAttempts = pgTable(
  'rate_limit_attempts',
  {
    id: uuid().primaryKey(),
    keyHash: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('rate_limit_attempts_key_index').on(table.keyHash, table.expiresAt)],
);
