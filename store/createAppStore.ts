import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'es-toolkit';

import { createApiClient } from '@/services/apiClient';
import { onlineApi } from '@/store/onlineApi';
import { selectLanguage } from '@/store/preferences/preferencesSelectors';
import { rootReducer } from '@/store/rootReducer';
import { handleUnauthorized } from '@/store/session/sessionThunks';
import type { AppDependencies, AppStore, ThunkDependencies } from '@/store/types';

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { apiUrl, deviceServices } = dependencies;
  const thunkDependencies: ThunkDependencies = {
    ...dependencies,
    apiClient: createApiClient({
      apiUrl,
      getToken: () => store.getState().session.token,
      getLanguage: () => selectLanguage(store.getState(), deviceServices.getLanguageCode()),
      onUnauthorized: () => void store.dispatch(handleUnauthorized()),
    }),
    queueMutex: new Mutex(),
    syncMutex: new Mutex(),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkDependencies },
        // These development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(onlineApi.middleware),
  });
  return store;
}
