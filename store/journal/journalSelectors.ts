import type { JournalEntry } from '@harupum/domain/journalEntry';
import { getPeriod } from '@harupum/domain/time';
import { calculateTotals, type Totals } from '@harupum/domain/totals';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';

import {
  filterDayRecords,
  getAttendanceDayKey,
  type DayKey,
  type DayRecords,
} from '@/store/journal/dayRecords';
import type { Mutation } from '@/store/sync/mutations';
import { selectHasPendingMutation, selectMonth } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

function selectProjectIdArgument(
  _state: RootState,
  _period: string,
  projectId?: string,
): string | undefined {
  return projectId;
}

function filterByProject<Item extends { projectId: string }>(
  itemsById: Record<string, Item>,
  projectId: string | undefined,
): Item[] {
  return Object.values(itemsById).filter(
    (item) => projectId === undefined || item.projectId === projectId,
  );
}

/** Arguments: `period`, and `projectId` to select one project. Latest date first. */
export const selectMonthEntries = createSelector(
  [selectMonth, selectProjectIdArgument],
  (month, projectId): JournalEntry[] =>
    orderBy(
      filterByProject(month.journalEntries, projectId),
      ['date', 'projectId'],
      ['desc', 'asc'],
    ),
);

/** Arguments: `period`, and `projectId` to select one project. */
export const selectMonthTotals = createSelector(
  [selectMonth, selectProjectIdArgument],
  (month, projectId): Totals =>
    calculateTotals(
      filterByProject(month.journalEntries, projectId),
      filterByProject(month.expenses, projectId),
    ),
);

/** Arguments: `projectId` and `date`. */
export const selectDayRecords = createSelector(
  [
    (state: RootState, _projectId: string, date: string) => selectMonth(state, getPeriod(date)),
    (_state: RootState, projectId: string) => projectId,
    (_state: RootState, _projectId: string, date: string) => date,
  ],
  (month, projectId, date): DayRecords => filterDayRecords(month, { projectId, date }),
);

function getMutationDayKey(mutation: Mutation): DayKey | null {
  switch (mutation.type) {
    case 'saveAttendance':
      return getAttendanceDayKey(mutation.payload.input);
    case 'saveEntry':
      return mutation.payload.input;
    case 'deleteAttendance':
    case 'deleteEntry':
    case 'saveExpense':
    case 'deleteExpense':
    case 'deletePhoto':
      return mutation.payload.dayKey;
    default:
      return null;
  }
}

/** Returns true while a write to the day has not reached the server. */
export function selectIsDayPending(state: RootState, { projectId, date }: DayKey): boolean {
  return selectHasPendingMutation(state, (mutation) => {
    const dayKey = getMutationDayKey(mutation);
    return dayKey?.projectId === projectId && dayKey.date === date;
  });
}
