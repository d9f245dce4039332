import { applicationStatusSchema } from '@harupum/domain/application';
import { index, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/table.ts';
import { isoTimestamp } from '../database/columns.ts';
import { listings } from '../listings/table.ts';

export const applicationStatusEnum = pgEnum('application_status', applicationStatusSchema.enum);

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    applicantId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: applicationStatusEnum().notNull().default('sent'),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('applications_listing_applicant_unique').on(table.listingId, table.applicantId),
    index('applications_applicant_index').on(table.applicantId),
  ],
);
