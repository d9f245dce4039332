import { groupBy, mapValues, orderBy, sumBy } from 'es-toolkit';

import type { Expense } from './expense.ts';
import type { JournalEntry } from './journalEntry.ts';
import { calculateTotals, type Totals } from './totals.ts';

export interface MonthSummary {
  totals: Totals;
  totalsByProjectId: Record<string, Totals>;
}

export interface CareerMonth extends MonthSummary {
  period: string;
}

export interface Career {
  totals: Totals;
  /** Latest first. */
  months: CareerMonth[];
  /** Most recently worked month first. A date with two projects is a day worked in each. */
  projects: { projectId: string; totals: Totals }[];
}

/** `daysWorked` is correct only when no two `parts` share a date. */
function sumTotals(parts: Totals[]): Totals {
  return {
    workUnits: sumBy(parts, (part) => part.workUnits),
    daysWorked: sumBy(parts, (part) => part.daysWorked),
    payKrw: sumBy(parts, (part) => part.payKrw),
    expensesKrw: sumBy(parts, (part) => part.expensesKrw),
  };
}

export function summarizeMonth(entries: JournalEntry[], expenses: Expense[]): MonthSummary {
  const entriesByProjectId = groupBy(entries, (entry) => entry.projectId);
  const expensesByProjectId = groupBy(expenses, (expense) => expense.projectId);
  return {
    totals: calculateTotals(entries, expenses),
    totalsByProjectId: mapValues(entriesByProjectId, (projectEntries, projectId) =>
      calculateTotals(projectEntries, expensesByProjectId[projectId] ?? []),
    ),
  };
}

export function summarizeCareer(unsortedMonths: CareerMonth[]): Career {
  const months = orderBy(unsortedMonths, ['period'], ['desc']);
  const monthTotalsByProjectId = groupBy(
    months.flatMap((month) => Object.entries(month.totalsByProjectId)),
    ([projectId]) => projectId,
  );
  return {
    totals: sumTotals(months.map((month) => month.totals)),
    months,
    projects: Object.entries(monthTotalsByProjectId).map(([projectId, monthTotals]) => ({
      projectId,
      totals: sumTotals(monthTotals.map(([, totals]) => totals)),
    })),
  };
}
