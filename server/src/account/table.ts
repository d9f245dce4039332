import { languageSchema, type NotificationSettings } from '@harupum/domain/account';
import { sql } from 'drizzle-orm';
import { bigint, check, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns.ts';

export const languageEnum = pgEnum('language', languageSchema.enum);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull().default(''),
    trade: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    language: languageEnum().notNull(),
    notificationSettings: jsonb().$type<NotificationSettings>().notNull(),
    createdAt: isoTimestamp().notNull(),
    /** The version of the latest write to the user's replicated records. */
    syncVersion: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    check('users_identifier_check', sql`num_nonnulls(${table.phone}, ${table.email}) > 0`),
  ],
);
