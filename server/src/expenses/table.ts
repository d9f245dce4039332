import { expenseCategorySchema } from '@harupum/domain/expense';
import { date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { checkMoney } from '../database/columns.ts';
import { journalEntries } from '../journalEntries/table.ts';
import { replicatedColumns } from '../sync/table.ts';

export const expenseCategoryEnum = pgEnum('expense_category', expenseCategorySchema.enum);

/** `userId`, `projectId` and `date` are copies of the entry's. */
export const expenses = pgTable(
  'expenses',
  {
    ...replicatedColumns,
    entryId: uuid()
      .notNull()
      .references(() => journalEntries.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    category: expenseCategoryEnum().notNull(),
    amountKrw: integer().notNull(),
    memo: text().notNull(),
  },
  (table) => [
    index('expenses_entry_index').on(table.entryId),
    index('expenses_sync_index').on(table.userId, table.syncVersion),
    checkMoney('expenses_amount_check', table.amountKrw),
  ],
);
