import { isNull, sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';
import { journalEntries } from '../journalEntries/table.ts';
import { projectContentColumns } from '../projects/table.ts';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    ...projectContentColumns,
    /** Null for a feed photo whose uploader deleted their account. */
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Set for a journal photo, null for a feed photo. */
    entryId: uuid().references(() => journalEntries.id, { onDelete: 'cascade' }),
    caption: text().notNull(),
    isIssue: boolean().notNull(),
    takenAt: isoTimestamp().notNull(),
    createdAt: isoTimestamp().notNull(),
    fileKey: text().notNull().unique('photos_file_key_unique'),
    thumbnailFileKey: text().notNull().unique('photos_thumbnail_file_key_unique'),
  },
  (table) => [
    index('photos_project_index').on(table.projectId),
    index('photos_feed_index')
      .on(table.projectId, table.takenAt, table.id)
      .where(isNull(table.entryId)),
    index('photos_issue_feed_index')
      .on(table.projectId, table.takenAt, table.id)
      .where(sql`${table.entryId} is null and ${table.isIssue}`),
    index('photos_uploader_index').on(table.uploaderId, table.projectId),
    index('photos_entry_index').on(table.entryId),
  ],
);
