import type { KeyValueStore } from '@/services/device/keyValueStore';

// The size of Android's CursorWindow, which must hold a whole row.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

function countBytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** The UTF-8 size of all values written so far. */
  writtenByteCount = 0;
  private writeError: Error | null = null;
  private remainingWriteCount = Infinity;

  /** Makes `setItem` and `removeItems` reject until `resumeWrites`. */
  failWrites(error = new Error('database or disk is full')): void {
    this.writeError = error;
  }

  /** Simulates the end of the process: later writes change nothing and never settle. */
  stopWritesAfter(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  resumeWrites(): void {
    this.writeError = null;
    this.remainingWriteCount = Infinity;
  }

  getItem(key: string): Promise<string | null> {
    const value = this.items.get(key) ?? null;
    if (value !== null && countBytes(value) > MAX_READABLE_BYTES) {
      return Promise.reject(new Error(`Row too big to fit into CursorWindow: key ${key}`));
    }
    return Promise.resolve(value);
  }

  getItems(keys: readonly string[]): Promise<(string | null)[]> {
    return Promise.all(keys.map((key) => this.getItem(key)));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runWrite(() => {
      this.items.set(key, value);
      this.writtenByteCount += countBytes(value);
    });
  }

  removeItems(keys: readonly string[]): Promise<void> {
    return this.runWrite(() => keys.forEach((key) => this.items.delete(key)));
  }

  getAllKeys(): Promise<readonly string[]> {
    return Promise.resolve([...this.items.keys()]);
  }

  private runWrite(applyWrite: () => void): Promise<void> {
    if (this.writeError) return Promise.reject(this.writeError);
    if (this.remainingWriteCount === 0) return new Promise(() => undefined);
    this.remainingWriteCount -= 1;
    applyWrite();
    return Promise.resolve();
  }
}
