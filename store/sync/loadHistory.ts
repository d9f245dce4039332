import { chunk, difference } from 'es-toolkit';

import { getUserStorage } from '@/store/storage/getUserStorage';
import { historyLoaded } from '@/store/sync/confirmedRecordsSlice';
import type { Records } from '@/store/sync/records';
import type { AppThunk } from '@/store/types';

/** Parsing blocks the JavaScript thread, so taps are handled between batches of this size. */
const MONTHS_PER_READ = 12;

/** Loads the stored months that start-up skipped. */
export function loadHistory(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const storage = getUserStorage(getState(), dependencies);
    const loadedPeriods = Object.keys(getState().confirmedRecords.months);
    const periods = difference(await storage.months.listNames(), loadedPeriods);

    const months: Records['months'] = {};
    for (const batch of chunk(periods, MONTHS_PER_READ)) {
      Object.assign(months, await storage.months.readValues(batch));
    }
    dispatch(historyLoaded(months));
  };
}
