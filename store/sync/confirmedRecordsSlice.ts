import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionLoaded } from '@/store/session/sessionActions';
import { EMPTY_LISTS, type Records } from '@/store/sync/records';

const initialState: Records = { ...EMPTY_LISTS, months: {} };

/** What the server has confirmed. Screens read `selectRecords`, which adds the queue to it. */
export const confirmedRecordsSlice = createSlice({
  name: 'confirmedRecords',
  initialState,
  reducers: {
    historyLoaded(state, action: PayloadAction<Records['months']>) {
      Object.assign(state.months, action.payload);
    },
    recordsPulled: (_state, action: PayloadAction<{ records: Records; cursor: string }>) =>
      action.payload.records,
  },
  extraReducers: (builder) =>
    builder.addCase(sessionLoaded, (_state, action) => action.payload.confirmedRecords),
});

export const { historyLoaded, recordsPulled } = confirmedRecordsSlice.actions;
