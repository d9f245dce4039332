import type { Expense } from '@harupum/domain/expense';
import { differenceBy, isEmptyObject } from 'es-toolkit';

import type { DayEdit } from '@/store/journal/dayEdit';
import { createDeleteExpenseMutation } from '@/store/journal/expenseMutations';
import type { Mutation } from '@/store/sync/mutations';
import { getChangedFields } from '@/utils/getChangedFields';

export function createExpenseWrites(originals: Expense[], edit: DayEdit): Mutation[] {
  const dayKey = { projectId: edit.projectId, date: edit.date };
  const removedExpenses = differenceBy(originals, edit.expenses, ({ id }) => id);
  const saves = edit.expenses.flatMap(({ id, ...fields }): Mutation[] => {
    const original = originals.find((expense) => expense.id === id);
    const input = original
      ? getChangedFields(original, fields)
      : { ...dayKey, ...fields, initialWageKrw: edit.wageKrw };
    return isEmptyObject(input) ? [] : [{ type: 'saveExpense', payload: { id, dayKey, input } }];
  });
  // Deletions come first, so that replacing an expense of a full entry stays within the limit.
  return [...removedExpenses.map(createDeleteExpenseMutation), ...saves];
}
