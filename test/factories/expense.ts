import type { Expense } from '@harupum/domain/expense';
import { pick } from 'es-toolkit';

import { buildEntry } from './journal';

/** Defaults to 12,000 for meals on the default date of `buildEntry`. */
export function buildExpense(fields: Pick<Expense, 'projectId'> & Partial<Expense>): Expense {
  const { id: entryId, date } = buildEntry(pick(fields, ['projectId', 'date']));
  return {
    id: crypto.randomUUID(),
    entryId,
    date,
    category: 'meals',
    amountKrw: 12_000,
    memo: '',
    ...fields,
  };
}
