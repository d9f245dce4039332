import type { TimeSource } from '@harupum/domain/time';
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'es-toolkit';

import type { ApiClient } from '@/services/apiClient';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { rootReducer } from '@/store/rootReducer';

/** What an entry point passes to the app. */
export interface AppDependencies {
  apiUrl: string;
  deviceServices: DeviceServices;
  timeSource: TimeSource;
}

export interface ThunkDependencies extends AppDependencies {
  apiClient: ApiClient;
  /** Held while an item is appended to the mutation queue. */
  queueMutex: Mutex;
  /** Held while `runSync` runs. */
  syncMutex: Mutex;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
