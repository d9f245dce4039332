import AsyncStorage from '@react-native-async-storage/async-storage';

/** On Android, a value over about 2 MB can be written but not read. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  /** Resolves to the values in the order of `keys`. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export const nativeKeyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async removeItems(keys) {
    await AsyncStorage.multiRemove(keys);
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
