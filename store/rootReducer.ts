import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { onlineApi } from '@/store/onlineApi';
import { uploadsSlice } from '@/store/photos/uploadsSlice';
import { preferencesSlice } from '@/store/preferences/preferencesSlice';
import { sessionCleared } from '@/store/session/sessionActions';
import { sessionSlice } from '@/store/session/sessionSlice';
import { confirmedRecordsSlice } from '@/store/sync/confirmedRecordsSlice';
import { queueSlice } from '@/store/sync/queueSlice';
import { syncSlice } from '@/store/sync/syncSlice';

const combinedReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  confirmedRecordsSlice,
  queueSlice,
  syncSlice,
  uploadsSlice,
  onlineApi,
);

type CombinedState = ReturnType<typeof combinedReducer>;

/** `sessionCleared` resets every slice, so that no user's data outlives their session. */
export function rootReducer(
  state: CombinedState | undefined,
  action: UnknownAction,
): CombinedState {
  return combinedReducer(sessionCleared.match(action) ? undefined : state, action);
}
