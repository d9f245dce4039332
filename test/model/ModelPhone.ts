import axios from 'axios';

import { createAppStore } from '@/store/createAppStore';
import { tokenCleared } from '@/store/session/sessionSlice';
import { restoreSession, startSession } from '@/store/session/sessionThunks';
import { REPLICATED_RESOURCES } from '@/store/sync/monthRecords';
import { retryFailedItem } from '@/store/sync/queueThunks';
import type { ReplicatedResource } from '@/store/sync/records';
import { runSync } from '@/store/sync/runSync';
import { selectFailedItems, selectMonths, selectPendingItems } from '@/store/sync/syncSelectors';
import type { AppStore, AppThunk } from '@/store/types';
import { FakeDisk } from '@/test/fakes/FakeDisk';
import { FakeFileStore } from '@/test/fakes/FakeFileStore';
import { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';

import { ModelNetwork, waitUntilIdle } from './ModelNetwork';
import { createUserSession, timeSource } from './modelServer';

/** Counts the writes that never settle, which is how `stopWritesAfter` ends the app. */
class CrashDetectingStore extends FakeKeyValueStore {
  unsettledWriteCount = 0;

  override setItem(key: string, value: string): Promise<void> {
    return this.trackWrite(super.setItem(key, value));
  }

  override removeItems(keys: readonly string[]): Promise<void> {
    return this.trackWrite(super.removeItems(keys));
  }

  private async trackWrite(write: Promise<void>): Promise<void> {
    this.unsettledWriteCount += 1;
    await write;
    this.unsettledWriteCount -= 1;
  }
}

/** The app's real store and API client, on in-memory storage. */
export class ModelPhone {
  readonly network = new ModelNetwork();
  readonly keyValueStore = new CrashDetectingStore();
  private store = this.createStore();

  constructor(readonly identifier: string) {}

  get state() {
    return this.store.getState();
  }

  get failedItems() {
    return selectFailedItems(this.state);
  }

  /** The id of the record of each failed item. */
  get failedIds(): string[] {
    return this.failedItems.map(({ mutations }) => mutations[0].payload.id);
  }

  get displayedIds(): string[] {
    return REPLICATED_RESOURCES.flatMap((resource) => this.listRecords(resource)).map(
      ({ id }) => id,
    );
  }

  /** A write whose response was lost is committed, although the phone will send it again. */
  get hasUncommittedWrites(): boolean {
    return selectPendingItems(this.state).some(
      ({ id, mutations }) => !this.network.committedKeys.has(`${id}:${mutations.length - 1}`),
    );
  }

  /** Returns the records that the screens display. */
  listRecords(resource: ReplicatedResource) {
    return Object.values(selectMonths(this.state)).flatMap((month) =>
      Object.values(month[resource]),
    );
  }

  /** Runs `thunk` and the sync that it starts. `onSuccess` stands for the success toast. */
  async runAction<Result>(
    thunk: AppThunk<Promise<Result>>,
    onSuccess?: (result: Result) => void,
  ): Promise<void> {
    const action = this.store.dispatch(thunk).then(onSuccess);
    const idle = waitUntilIdle();
    // The action never settles when the app is ended during it.
    await Promise.race([action.then(() => idle), idle]);
    if (this.keyValueStore.unsettledWriteCount > 0) await this.restartApp();
  }

  async signIn(identifier = this.identifier): Promise<void> {
    await this.releaseResponses();
    await this.runAction(startSession(await createUserSession(identifier)));
  }

  async runSync(): Promise<void> {
    await this.releaseResponses();
    await this.runAction(runSync());
  }

  async retryFailedItems(): Promise<void> {
    for (const item of this.failedItems) await this.runAction(retryFailedItem(item));
  }

  /** Ends every fault, and signs in when the token has expired. */
  async recoverAndSync(): Promise<void> {
    this.network.signal = 'full';
    this.network.removeFaults();
    this.keyValueStore.resumeWrites();
    await this.runSync();
    if (this.state.session.token !== null) return;
    await this.signIn();
    await this.runSync();
  }

  async restartApp(): Promise<void> {
    this.store.dispatch(tokenCleared());
    this.store.dispatch((_dispatch, _getState, { apiClient }) => apiClient.abortRequests());
    this.keyValueStore.resumeWrites();
    this.keyValueStore.unsettledWriteCount = 0;
    this.store = this.createStore();
    await this.store.dispatch(restoreSession());
  }

  private releaseResponses(): Promise<void> {
    return this.runAction(async () => this.network.releaseResponses());
  }

  private createStore(): AppStore {
    // The store's axios instance copies the default adapter when it is created.
    axios.defaults.adapter = (config) => this.network.sendRequest(config);
    const deviceServices = {
      keyValueStore: this.keyValueStore,
      // In the same store, so that the app can also end between a token write and another write.
      tokenStore: {
        readToken: () => this.keyValueStore.getItem('token'),
        writeToken: (token: string) => this.keyValueStore.setItem('token', token),
        deleteToken: () => this.keyValueStore.removeItems(['token']),
      },
      fileStore: new FakeFileStore(new FakeDisk()),
      createId: () => crypto.randomUUID(),
      getLanguageCode: () => 'en',
    };
    return createAppStore({ apiUrl: '', deviceServices, timeSource });
  }
}
