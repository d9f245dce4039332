import { MAX_PAYMENT_KRW } from '@harupum/domain/limits';
import { date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { checkRange } from '../database/columns.ts';
import { referenceMembership } from '../memberships/table.ts';
import { replicatedColumns } from '../sync/table.ts';

export const payments = pgTable(
  'payments',
  {
    ...replicatedColumns,
    /** The work month, as YYYY-MM. */
    period: text().notNull(),
    paidDate: date().notNull(),
    amountKrw: integer().notNull(),
    memo: text().notNull(),
  },
  (table) => [
    referenceMembership('payments_membership_fk', table),
    index('payments_sync_index').on(table.userId, table.syncVersion),
    checkRange('payments_amount_check', table.amountKrw, 0, MAX_PAYMENT_KRW),
  ],
);
