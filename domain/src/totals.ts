import { sumBy } from 'es-toolkit';

import type { Expense } from './expense.ts';
import type { JournalEntry } from './journalEntry.ts';

export interface Totals {
  workUnits: number;
  daysWorked: number;
  payKrw: number;
  expensesKrw: number;
}

/** `daysWorked` counts distinct dates with more than 0 units. Expenses never reduce pay. */
export function calculateTotals(
  entries: Pick<JournalEntry, 'date' | 'workUnits' | 'payKrw'>[],
  expenses: Pick<Expense, 'amountKrw'>[],
): Totals {
  const workedDates = entries.filter((entry) => entry.workUnits > 0).map((entry) => entry.date);
  return {
    workUnits: sumBy(entries, (entry) => entry.workUnits),
    daysWorked: new Set(workedDates).size,
    payKrw: sumBy(entries, (entry) => entry.payKrw),
    expensesKrw: sumBy(expenses, (expense) => expense.amountKrw),
  };
}
