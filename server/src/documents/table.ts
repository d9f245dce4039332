import { documentTypeSchema } from '@harupum/domain/document';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../companies/table.ts';
import { isoTimestamp } from '../database/columns.ts';
import { referenceMembership } from '../memberships/table.ts';

export const documentTypeEnum = pgEnum('document_type', documentTypeSchema.enum);

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    projectId: uuid().notNull(),
    /** The recipient, who is a current or a former member. */
    userId: uuid().notNull(),
    type: documentTypeEnum().notNull(),
    /** The month that the document covers, as YYYY-MM. */
    period: text().notNull(),
    fileKey: text().notNull().unique('documents_file_key_unique'),
    issuedAt: isoTimestamp().notNull(),
    readAt: isoTimestamp(),
    acknowledgedAt: isoTimestamp(),
  },
  (table) => [
    referenceMembership('documents_membership_fk', table),
    index('documents_user_index').on(table.userId, table.issuedAt, table.id),
    index('documents_project_index').on(table.projectId, table.issuedAt, table.id),
  ],
);
