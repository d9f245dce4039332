import type { KeyValueStore } from '@/services/device/keyValueStore';
import type { EntryDraft } from '@/store/journal/entryDrafts';
import type { PhotoUpload } from '@/store/photos/uploadsSlice';
import type { Preferences } from '@/store/preferences/preferencesSlice';
import { JsonStorage } from '@/store/storage/JsonStorage';
import type { QueueItem } from '@/store/sync/queueSlice';
import type { Lists, MonthRecords } from '@/store/sync/records';

const KEY_PREFIX = 'harupum:';

export interface StorageCell<Data> {
  readValue(): Promise<Data | null>;
  writeValue(data: Data): Promise<void>;
}

/** Everything that the phone stores for one user, except files. */
export interface UserStorage {
  /** By period. */
  months: JsonStorage<MonthRecords>;
  /** By list name; each value holds that one list. */
  lists: JsonStorage<Partial<Lists>>;
  /** By sequence number. */
  queueItems: JsonStorage<QueueItem>;
  /** By photo id. */
  photoUploads: JsonStorage<PhotoUpload>;
  /** By draft id. */
  entryDrafts: JsonStorage<EntryDraft>;
  sentSequence: StorageCell<number>;
  cursor: StorageCell<string>;
  preferences: StorageCell<Preferences>;
}

function createStorageCell<Data>(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
  name: string,
): StorageCell<Data> {
  const storage = new JsonStorage<Data>(keyValueStore, keyPrefix);
  return {
    readValue: () => storage.readValue(name),
    writeValue: (data) => storage.writeValue(name, data),
  };
}

function getUserKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}user:${userId}:`;
}

export function createUserStorage(keyValueStore: KeyValueStore, userId: string): UserStorage {
  const keyPrefix = getUserKeyPrefix(userId);
  return {
    months: new JsonStorage(keyValueStore, `${keyPrefix}month:`),
    lists: new JsonStorage(keyValueStore, `${keyPrefix}list:`),
    queueItems: new JsonStorage(keyValueStore, `${keyPrefix}queue:`),
    photoUploads: new JsonStorage(keyValueStore, `${keyPrefix}photo:`),
    entryDrafts: new JsonStorage(keyValueStore, `${keyPrefix}entryDraft:`),
    sentSequence: createStorageCell(keyValueStore, keyPrefix, 'sentSequence'),
    cursor: createStorageCell(keyValueStore, keyPrefix, 'cursor'),
    preferences: createStorageCell(keyValueStore, keyPrefix, 'preferences'),
  };
}

export async function removeUserStorage(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<void> {
  const storage = new JsonStorage(keyValueStore, getUserKeyPrefix(userId));
  // If the app is ended part-way, no cursor may remain that covers a removed month.
  await storage.removeValues(['cursor']);
  await storage.removeValues(await storage.listNames());
}

/** Holds the id of the user whom the stored token belongs to. */
export function createUserIdStorage(keyValueStore: KeyValueStore): StorageCell<string | null> {
  return createStorageCell(keyValueStore, KEY_PREFIX, 'userId');
}
