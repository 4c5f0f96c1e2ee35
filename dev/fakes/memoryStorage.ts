import type { KeyValueStorage } from '../../src/platform/interfaces/storage';

export interface MemoryStorage extends KeyValueStorage {
  /**
   * Lets `writeCount` more calls of `set` or `remove` succeed and makes the later ones throw, as
   * after a crash or on a full disk. `Infinity` removes the limit.
   */
  failAfterWrites(writeCount: number): void;
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  let remainingWriteCount = Infinity;

  function countWrite(key: string): void {
    if (remainingWriteCount === 0) throw new Error(`No space left on device: key=${key}`);
    remainingWriteCount -= 1;
  }

  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      countWrite(key);
      values.set(key, value);
    },
    remove(key) {
      countWrite(key);
      values.delete(key);
    },
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
