import type { Language } from '@harupum/domain/account';

import { createAppStore } from '@/store/createAppStore';
import { onlineApi } from '@/store/onlineApi';
import { tokenCleared } from '@/store/session/sessionSlice';
import { restoreSession, startSession } from '@/store/session/sessionThunks';
import { runSync } from '@/store/sync/runSync';
import type { AppDispatch, AppStore, RootState } from '@/store/types';

import { registerCleanUp } from './cleanUp';
import { startFakeApi } from './fakeApi/FakeApi';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from './fakes/createFakeDeviceServices';
import { FaultProxy } from './network/FaultProxy';
import { type ApiUser, createApiUser, type TestBackend, type TestLogin } from './testBackend';

/** The app's store on fake device services, connected to `backend` through `network`. */
export class TestPhone {
  /** Replaced by `restart`. */
  store: AppStore;
  /** Set by `renderApp`. */
  unmountApp?: () => Promise<void>;

  constructor(
    readonly backend: TestBackend,
    readonly network: FaultProxy,
    readonly deviceServices: FakeDeviceServices,
  ) {
    this.store = this.createStore();
  }

  get timeSource() {
    return this.backend.timeSource;
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  getState(): RootState {
    return this.store.getState();
  }

  /** Signs in and syncs. The returned client calls the backend as that user, bypassing `network`. */
  async signIn(login?: Partial<TestLogin>): Promise<ApiUser> {
    const apiUser = await createApiUser(this.backend, login);
    await this.dispatch(startSession(apiUser));
    await this.runSync();
    return apiUser;
  }

  runSync(): Promise<void> {
    return this.dispatch(runSync());
  }

  /** A rendered app syncs on reconnect; a store test calls `runSync`. */
  setOnline(isOnline: boolean): void {
    this.network.setOnline(isOnline);
    this.deviceServices.networkStatus.setOnline(isOnline);
  }

  /** Ends the app, then restores a new store from the same storage. */
  async restart(): Promise<void> {
    await this.stopApp();
    this.deviceServices.keyValueStore.resumeWrites();
    this.store = this.createStore();
    await this.dispatch(restoreSession());
  }

  /** Unmounts the app, and stops the current store's requests and timers. */
  async stopApp(): Promise<void> {
    await this.unmountApp?.();
    this.unmountApp = undefined;
    this.dispatch(tokenCleared());
    this.dispatch((_dispatch, _getState, { apiClient }) => apiClient.abortRequests());
    this.dispatch(onlineApi.util.resetApiState());
  }

  private createStore(): AppStore {
    const { network, deviceServices, timeSource } = this;
    return createAppStore({ apiUrl: network.url, deviceServices, timeSource });
  }
}

export interface TestPhoneOptions {
  /** Defaults to an empty fake API. */
  backend?: TestBackend;
  language?: Language;
  /** Overrides `DEFAULT_LOGIN`; null leaves the phone signed out. */
  login?: Partial<TestLogin> | null;
}

/** Returns a signed-in, synced phone that stops after the current test. */
export async function createTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const backend = options.backend ?? (await startFakeApi());
  const network = await FaultProxy.start(backend.url);
  const phone = new TestPhone(backend, network, createFakeDeviceServices(options.language));
  registerCleanUp(async () => {
    await phone.stopApp();
    network.close();
  });
  if (options.login !== null) await phone.signIn(options.login);
  return phone;
}
