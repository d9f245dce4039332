import { sumBy } from 'es-toolkit';

import type { Expense } from './expense.ts';
import type { JournalEntry } from './journalEntry.ts';

export interface Totals {
  workUnits: number;
  daysWorked: number;
  payKrw: number;
  expensesKrw: number;
}

/** Counts the distinct dates with more than 0 units. */
export function countDaysWorked(entries: Pick<JournalEntry, 'date' | 'workUnits'>[]): number {
  return new Set(entries.filter((entry) => entry.workUnits > 0).map((entry) => entry.date)).size;
}

/** Expenses never reduce pay. */
export function calculateTotals(
  entries: Pick<JournalEntry, 'date' | 'workUnits' | 'payKrw'>[],
  expenses: Pick<Expense, 'amountKrw'>[],
): Totals {
  return {
    workUnits: sumBy(entries, (entry) => entry.workUnits),
    daysWorked: countDaysWorked(entries),
    payKrw: sumBy(entries, (entry) => entry.payKrw),
    expensesKrw: sumBy(expenses, (expense) => expense.amountKrw),
  };
}
