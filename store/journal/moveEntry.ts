import type { JournalEntry } from '@harupum/domain/journalEntry';

import { postEntryMove } from '@/services/journalEntryService';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { selectHasUnsentPhotos } from '@/store/photos/photoSelectors';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import { runSync } from '@/store/sync/runSync';
import type { AppThunk, RootState } from '@/store/types';

export type MoveViolation = 'dateOccupied' | 'unsentPhotos';

function selectHasEntry(state: RootState, projectId: string, date: string): boolean {
  return selectDayRecords(state, projectId, date).entry !== undefined;
}

function selectIsOnDate(state: RootState, entry: JournalEntry, date: string): boolean {
  const hasMoved =
    !selectHasEntry(state, entry.projectId, entry.date) &&
    selectHasEntry(state, entry.projectId, date);
  return date === entry.date || hasMoved;
}

export function selectMoveViolation(
  state: RootState,
  entry: JournalEntry,
  date: string,
): MoveViolation | null {
  if (selectIsOnDate(state, entry, date)) return null;
  if (selectHasEntry(state, entry.projectId, date)) return 'dateOccupied';
  return selectHasUnsentPhotos(state, entry) ? 'unsentPhotos' : null;
}

/** Moves `entry` and its records to `date`. It is not queued, and rejects without a connection. */
export function moveEntry(entry: JournalEntry, date: string): AppThunk {
  return async (dispatch, getState) => {
    // An earlier attempt whose response was lost may have moved the entry already.
    await dispatch(runSync());
    if (selectIsOnDate(getState(), entry, date)) return;
    await dispatch(runOnlineAction((apiClient) => postEntryMove(apiClient, entry.id, date)));
  };
}
