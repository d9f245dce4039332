import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';
import { projectContentColumns } from '../projects/table.ts';

export const invites = pgTable(
  'invites',
  {
    codeHash: text().primaryKey(),
    ...projectContentColumns,
    createdBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
    usedCount: integer().notNull().default(0),
  },
  (table) => [
    index('invites_project_index').on(table.projectId),
    index('invites_creator_index').on(table.createdBy),
  ],
);
