import {
  getEntryId,
  type EntryChanges,
  type JournalEntryInput,
} from '@harupum/domain/journalEntry';

import type { DayKey } from '@/store/journal/dayRecords';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { selectInitialWage } from '@/store/projects/projectSelectors';
import { requireUserId } from '@/store/session/sessionSelectors';
import type { Mutation } from '@/store/sync/mutations';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk, RootState } from '@/store/types';

export function createSaveEntryMutation(
  state: RootState,
  { projectId, date }: DayKey,
  changes: EntryChanges & Pick<JournalEntryInput, 'fillId'>,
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

/** Unchanged units are not saved, because they would then stop following the day's hours. */
export function saveWorkUnits(dayKey: DayKey, workUnits: number): AppThunk {
  return async (dispatch, getState) => {
    const { entry } = selectDayRecords(getState(), dayKey.projectId, dayKey.date);
    if (workUnits !== entry?.workUnits) await dispatch(saveEntry(dayKey, { workUnits }));
  };
}
