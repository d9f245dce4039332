import type { KeyValueStore } from '@/services/device/keyValueStore';

/** Stored with every value. Increment it, with a migration, when a stored type changes. */
const FORMAT_VERSION = 1;

interface StoredValue<Data> {
  formatVersion: number;
  data: Data;
}

export class StorageError extends Error {
  override name = 'StorageError';
}

function parseStoredValue<Data>(json: string): Data {
  const { formatVersion, data } = JSON.parse(json) as StoredValue<Data>;
  if (formatVersion !== FORMAT_VERSION) {
    throw new StorageError(`formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`);
  }
  return data;
}

/** JSON values of one type, each stored under `keyPrefix` followed by its name. */
export class JsonStorage<Data> {
  private readonly keyValueStore: KeyValueStore;
  private readonly keyPrefix: string;

  constructor(keyValueStore: KeyValueStore, keyPrefix: string) {
    this.keyValueStore = keyValueStore;
    this.keyPrefix = keyPrefix;
  }

  async listNames(): Promise<string[]> {
    const keys = await this.keyValueStore.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async readValue(name: string): Promise<Data | null> {
    const json = await this.keyValueStore.getItem(this.keyPrefix + name);
    return json === null ? null : parseStoredValue<Data>(json);
  }

  /** Returns the values by name, without the names that have none. */
  async readValues(names: string[]): Promise<Record<string, Data>> {
    const jsonValues = await this.keyValueStore.getItems(
      names.map((name) => this.keyPrefix + name),
    );
    const values: Record<string, Data> = {};
    names.forEach((name, index) => {
      const json = jsonValues[index];
      if (json) values[name] = parseStoredValue<Data>(json);
    });
    return values;
  }

  async readAllValues(): Promise<Data[]> {
    return Object.values(await this.readValues(await this.listNames()));
  }

  async writeValue(name: string, data: Data): Promise<void> {
    const key = this.keyPrefix + name;
    const storedValue: StoredValue<Data> = { formatVersion: FORMAT_VERSION, data };
    try {
      await this.keyValueStore.setItem(key, JSON.stringify(storedValue));
    } catch (error) {
      throw new StorageError(`Failed to write key ${key}`, { cause: error });
    }
  }

  async removeValues(names: string[]): Promise<void> {
    if (names.length === 0) return;
    await this.keyValueStore.removeItems(names.map((name) => this.keyPrefix + name));
  }
}
