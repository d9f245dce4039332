import { createNextState, createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { selectUserId } from '@/store/session/sessionSelectors';
import { createEmptyMonth } from '@/store/sync/monthRecords';
import { applyMutation, type Mutation } from '@/store/sync/mutations';
import type { FailedItem, QueueItem } from '@/store/sync/queueSlice';
import type { MonthRecords, Records } from '@/store/sync/records';
import type { RootState } from '@/store/types';

const EMPTY_MONTH = createEmptyMonth();

// Memoized per item, so that appending to a long queue applies only the new item.
const applyQueueItem = weakMapMemoize(
  (records: Records, { mutations, createdAt }: QueueItem, userId: string): Records =>
    createNextState(records, (draft) => {
      for (const mutation of mutations) applyMutation(draft, mutation, { userId, createdAt });
    }),
);

function selectQueueItems(state: RootState): QueueItem[] {
  return state.queue.items;
}

/** The confirmed records with the sent and pending items applied: what every screen displays. */
export const selectRecords = createSelector(
  [(state: RootState) => state.confirmedRecords, selectQueueItems, selectUserId],
  (confirmedRecords, items, userId): Records =>
    userId === null
      ? confirmedRecords
      : items.reduce((records, item) => applyQueueItem(records, item, userId), confirmedRecords),
);

export function selectMonths(state: RootState): Records['months'] {
  return selectRecords(state).months;
}

export function selectMonth(state: RootState, period: string): MonthRecords {
  return selectMonths(state)[period] ?? EMPTY_MONTH;
}

export const selectPendingItems = createSelector(
  [selectQueueItems, (state: RootState) => state.queue.sentSequence],
  (items, sentSequence): QueueItem[] => items.filter((item) => item.sequence > sentSequence),
  // The default cache would keep one array for each item that a replay sends.
  { memoize: lruMemoize },
);

export function selectHasPendingMutation(
  state: RootState,
  predicate: (mutation: Mutation) => boolean,
): boolean {
  return selectPendingItems(state).some(({ mutations }) => mutations.some(predicate));
}

export function selectPendingCount(state: RootState): number {
  return selectPendingItems(state).length;
}

export function selectFailedItems(state: RootState): FailedItem[] {
  return state.queue.failedItems;
}

export function selectSyncFailureCount(state: RootState): number {
  return state.sync.failureCount;
}

/** False on a new phone until the first pull, while an empty list does not mean "no records". */
export function selectHasPulled(state: RootState): boolean {
  return state.sync.cursor !== null;
}

/** False just after start-up, while only this month and the previous one are in memory. */
export function selectIsHistoryLoaded(state: RootState): boolean {
  return state.sync.isHistoryLoaded;
}
