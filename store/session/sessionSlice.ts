import { createSlice } from '@reduxjs/toolkit';

import { sessionCleared, sessionLoaded } from '@/store/session/sessionActions';

interface SessionState {
  isRestored: boolean;
  userId: string | null;
  /** Null while `userId` is set means that the user must sign in again; their data is kept. */
  token: string | null;
}

const initialState: SessionState = { isRestored: false, userId: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenCleared(state) {
      state.token = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionLoaded, (_state, { payload: { userId, token } }) => ({
        isRestored: true,
        userId,
        token,
      }))
      .addCase(sessionCleared, () => ({ ...initialState, isRestored: true })),
});

export const { tokenCleared } = sessionSlice.actions;
