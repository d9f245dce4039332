import { createSlice } from '@reduxjs/toolkit';

import { sessionLoaded } from '@/store/session/sessionActions';
import { historyLoaded, recordsPulled } from '@/store/sync/confirmedRecordsSlice';

interface SyncState {
  /** Null until this phone has pulled once. */
  cursor: string | null;
  isHistoryLoaded: boolean;
  isRequested: boolean;
  /** Consecutive failed runs; it sets the retry delay. */
  failureCount: number;
}

const initialState: SyncState = {
  cursor: null,
  isHistoryLoaded: false,
  isRequested: false,
  failureCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state) {
      state.isRequested = true;
    },
    syncStarted(state) {
      state.isRequested = false;
    },
    syncSucceeded(state) {
      state.failureCount = 0;
    },
    syncFailed(state) {
      state.failureCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionLoaded, (_state, action) => ({
        ...initialState,
        cursor: action.payload.cursor,
      }))
      .addCase(historyLoaded, (state) => {
        state.isHistoryLoaded = true;
      })
      .addCase(recordsPulled, (state, action) => {
        state.cursor = action.payload.cursor;
      }),
});

export const { syncRequested, syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
