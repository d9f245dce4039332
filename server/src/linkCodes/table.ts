import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns.ts';
import { projectContentColumns } from '../projects/table.ts';

export const linkCodes = pgTable(
  'link_codes',
  {
    codeHash: text().primaryKey(),
    ...projectContentColumns,
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('link_codes_project_index').on(table.projectId)],
);
