import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns.ts';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The business registration number, as ten digits. */
  registrationNumber: text().notNull(),
  verified: boolean().notNull().default(false),
  apiKeyHash: text().notNull().unique('companies_api_key_hash_unique'),
  createdAt: isoTimestamp().notNull(),
});
