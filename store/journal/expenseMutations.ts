import { expenseFieldsSchema, type Expense, type ExpenseInput } from '@harupum/domain/expense';

import { deleteExpense, putExpense } from '@/services/expenseService';
import { pruneEntry, upsertEntry, type DayKey } from '@/store/journal/dayRecords';
import { findRecord, putRecord, removeRecord } from '@/store/sync/monthRecords';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';
import type { Mutation } from '@/store/sync/mutations';

/** `dayKey` is not sent, so that an edit follows an expense whose entry another phone has moved. */
export interface ExpensePayloads {
  saveExpense: { id: string; dayKey: DayKey; input: ExpenseInput };
  deleteExpense: { id: string; dayKey: DayKey };
}

export function createDeleteExpenseMutation({ id, projectId, date }: Expense): Mutation {
  return { type: 'deleteExpense', payload: { id, dayKey: { projectId, date } } };
}

export const expenseMutations: MutationHandlers<ExpensePayloads> = {
  saveExpense: {
    applyChange(records, { id, input }, { userId }) {
      const stored = findRecord(records, 'expenses', id);
      const fields = expenseFieldsSchema.safeParse({ ...stored, ...input }).data;
      // The fields are incomplete when another phone has deleted the edited expense.
      if (!fields) return;
      const entry = upsertEntry(records, { ...fields, userId }, input.initialWageKrw);
      putRecord(records, 'expenses', { ...fields, id, entryId: entry.id });
    },
    sendRequest: (apiClient, { id, input }) => putExpense(apiClient, id, input),
  },
  deleteExpense: {
    applyChange(records, { id }) {
      const stored = findRecord(records, 'expenses', id);
      if (!stored) return;
      removeRecord(records, 'expenses', id);
      pruneEntry(records, stored);
    },
    sendRequest: (apiClient, { id }) => deleteExpense(apiClient, id),
  },
};
