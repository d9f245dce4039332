// A `periodPrefix` selects a month (YYYY-MM), a year (YYYY) or everything (`ALL_PERIODS`).
import {
  summarizeCareer,
  summarizeMonth,
  type Career,
  type MonthSummary,
} from '@harupum/domain/career';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isEmptyObject, uniq } from 'es-toolkit';

import type { MonthRecords } from '@/store/sync/records';
import { selectMonths } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

export const ALL_PERIODS = '';

export function getYear(period: string): string {
  return period.slice(0, 4);
}

// Memoized per month, so that a write sums only the entries of the month that it changed.
const getMonthSummary = weakMapMemoize((month: MonthRecords): MonthSummary =>
  summarizeMonth(Object.values(month.journalEntries), Object.values(month.expenses)),
);

/** Argument: `periodPrefix`. Omits the months that have no entry. */
export const selectCareer = createSelector(
  [selectMonths, (_state: RootState, periodPrefix: string) => periodPrefix],
  (months, periodPrefix): Career =>
    summarizeCareer(
      Object.entries(months)
        .filter(([period]) => period.startsWith(periodPrefix))
        .map(([period, month]) => ({ period, ...getMonthSummary(month) }))
        .filter((month) => !isEmptyObject(month.totalsByProjectId)),
    ),
);

/** The years (YYYY) that have an entry, latest first. */
export const selectCareerYears = createSelector(
  [(state: RootState) => selectCareer(state, ALL_PERIODS)],
  ({ months }): string[] => uniq(months.map(({ period }) => getYear(period))),
);
