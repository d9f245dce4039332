import { getEntryId, type EntryChanges } from '@harupum/domain/journalEntry';

import type { DayKey } from '@/store/journal/dayRecords';
import { selectInitialWage } from '@/store/projects/projectSelectors';
import { requireUserId } from '@/store/session/sessionSelectors';
import type { Mutation } from '@/store/sync/mutations';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk, RootState } from '@/store/types';

export function createSaveEntryMutation(
  state: RootState,
  { projectId, date }: DayKey,
  changes: EntryChanges,
): Mutation {
  const id = getEntryId({ userId: requireUserId(state), projectId, date });
  const initialWageKrw = selectInitialWage(state, projectId);
  return {
    type: 'saveEntry',
    payload: { id, input: { projectId, date, ...changes, initialWageKrw } },
  };
}

export function saveEntry(dayKey: DayKey, changes: EntryChanges): AppThunk {
  return (dispatch, getState) =>
    dispatch(enqueueMutations([createSaveEntryMutation(getState(), dayKey, changes)]));
}
