import type { DayKey } from '@/store/journal/dayRecords';
import { createDeleteEntryMutation } from '@/store/journal/journalMutations';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { createSaveEntryMutation } from '@/store/journal/journalThunks';
import { requireUserId } from '@/store/session/sessionSelectors';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk } from '@/store/types';

/** Queues, as one item, an entry for each of `dayKeys` that has no records, and returns those. */
export function fillDays(dayKeys: DayKey[], workUnits: number): AppThunk<Promise<DayKey[]>> {
  return async (dispatch, getState) => {
    const state = getState();
    const emptyDayKeys = dayKeys.filter(({ projectId, date }) => {
      const { entry, attendances } = selectDayRecords(state, projectId, date);
      return !entry && attendances.length === 0;
    });
    await dispatch(
      enqueueMutations(
        emptyDayKeys.map((dayKey) => createSaveEntryMutation(state, dayKey, { workUnits })),
      ),
    );
    return emptyDayKeys;
  };
}

/** Deletes the entries that `fillDays` created. */
export function undoFillDays(dayKeys: DayKey[]): AppThunk {
  return (dispatch, getState) => {
    const userId = requireUserId(getState());
    const mutations = dayKeys.map((dayKey) => createDeleteEntryMutation({ ...dayKey, userId }));
    return dispatch(enqueueMutations(mutations));
  };
}
