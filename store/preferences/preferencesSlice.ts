import type { Language } from '@harupum/domain/account';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionLoaded } from '@/store/session/sessionActions';

/** A user's choices on this phone. They are not sent to the server. */
export interface Preferences {
  lastProjectId: string | null;
  /** Null follows the phone's language. */
  language: Language | null;
  isLocationExplained: boolean;
  isNotificationPermissionRequested: boolean;
  /** The queue's `lastSequence` when the user last confirmed the deletion of their account. */
  accountDeletionSequence: number | null;
}

const initialState: Preferences = {
  lastProjectId: null,
  language: null,
  isLocationExplained: false,
  isNotificationPermissionRequested: false,
  accountDeletionSequence: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionLoaded, (_state, action) => ({
      ...initialState,
      ...action.payload.preferences,
    })),
});

export const { preferencesChanged } = preferencesSlice.actions;
