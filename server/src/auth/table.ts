import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';

/** One row per identifier, so a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  identifierHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** One row per signed-in device. */
export const signInTokens = pgTable(
  'sign_in_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sign_in_tokens_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index('sign_in_tokens_user_index').on(table.userId)],
);
