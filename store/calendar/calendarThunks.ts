import type { JournalEntryInput } from '@harupum/domain/journalEntry';

import { hasEntryOrAttendance, type DayKey } from '@/store/journal/dayRecords';
import { createDeleteEntryMutation } from '@/store/journal/journalMutations';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { createSaveEntryMutation } from '@/store/journal/journalThunks';
import { requireUserId } from '@/store/session/sessionSelectors';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk } from '@/store/types';

export type FilledDay = DayKey & Pick<JournalEntryInput, 'fillId'>;

/**
 * Queues, as one item, an entry for each of `dayKeys` that has no records, and returns those days.
 * The server also skips a day that has records from another phone.
 */
export function fillDays(dayKeys: DayKey[], workUnits: number): AppThunk<Promise<FilledDay[]>> {
  return async (dispatch, getState, { deviceServices }) => {
    const state = getState();
    const fillId = deviceServices.createId();
    const emptyDayKeys = dayKeys.filter(
      ({ projectId, date }) => !hasEntryOrAttendance(selectDayRecords(state, projectId, date)),
    );
    await dispatch(
      enqueueMutations(
        emptyDayKeys.map((dayKey) => createSaveEntryMutation(state, dayKey, { workUnits, fillId })),
      ),
    );
    return emptyDayKeys.map((dayKey) => ({ ...dayKey, fillId }));
  };
}

/** Deletes the entries that `fillDays` created, except those that were changed since. */
export function undoFillDays(filledDays: FilledDay[]): AppThunk {
  return (dispatch, getState) => {
    const userId = requireUserId(getState());
    const mutations = filledDays.map(({ fillId, ...dayKey }) =>
      createDeleteEntryMutation({ ...dayKey, userId }, fillId),
    );
    return dispatch(enqueueMutations(mutations));
  };
}
