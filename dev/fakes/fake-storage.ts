import type { KeyValueStorage } from '@/services/key-value-storage';

const ANDROID_MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;

/** The methods of `Map` that hold the values. */
export type ValueMap = Pick<Map<string, string>, 'get' | 'set' | 'delete'> & {
  keys(): Iterable<string>;
};

function isTooLargeToRead(value: string): boolean {
  // One UTF-16 code unit takes at most three UTF-8 bytes, so short values need no encoding.
  if (value.length * 3 <= ANDROID_MAX_READ_BYTE_COUNT) return false;
  return new TextEncoder().encode(value).length > ANDROID_MAX_READ_BYTE_COUNT;
}

/** AsyncStorage in memory. As on Android, a value above 2 MB is written but cannot be read. */
export class FakeStorage implements KeyValueStorage {
  /** Counts `setItem` and `removeItem` calls, failed ones included. */
  writeCount = 0;
  areReadsFailing = false;
  private firstFailingWriteIndex = Infinity;

  constructor(readonly values: ValueMap = new Map<string, string>()) {}

  /** Lets `successCount` more writes succeed, and rejects every later one. */
  failWrites(successCount = 0): void {
    this.firstFailingWriteIndex = this.writeCount + successCount;
  }

  allowWrites(): void {
    this.firstFailingWriteIndex = Infinity;
  }

  async getItem(key: string): Promise<string | null> {
    if (this.areReadsFailing) throw new Error(`Simulated read failure for key ${key}`);
    const value = this.values.get(key) ?? null;
    if (value !== null && isTooLargeToRead(value)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.countWrite(key);
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  private countWrite(key: string): void {
    if (this.writeCount++ >= this.firstFailingWriteIndex) {
      throw new Error(`Simulated write failure for key ${key}`);
    }
  }
}
