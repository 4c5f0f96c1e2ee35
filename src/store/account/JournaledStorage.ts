import type { KeyValueStorage } from '../../platform/interfaces/storage';
import { StorageFullError } from './errors';
import { JOURNAL_KEY, MONTH_LIST_KEY } from './storageKeys';
import { decodeIndexValue, encodeIndexValue } from './storedValues';

/** The new value of each key; null removes the key. */
export type WriteBatch = Map<string, string | null>;

/**
 * Adds atomic multi-key writes to a key-value storage.
 *
 * A batch is committed once it is stored under the journal key. It is then applied key by key, and
 * the journal is removed. If a crash or a full disk interrupts that, reads are served from the
 * journal, and the next launch or write applies it again.
 */
export class JournaledStorage {
  private journal: WriteBatch | null = null;

  constructor(private readonly storage: KeyValueStorage) {
    const text = storage.getString(JOURNAL_KEY);
    if (text === undefined) return;
    const pairs = decodeIndexValue(text) as [string, string | null][] | undefined;
    // An unreadable journal may have been applied in part, so the index is marked as stale.
    this.journal = new Map(pairs ?? [[MONTH_LIST_KEY, null]]);
    this.tryApplyJournal();
  }

  getString(key: string): string | undefined {
    if (this.journal?.has(key)) return this.journal.get(key) ?? undefined;
    return this.storage.getString(key);
  }

  getAllKeys(): string[] {
    const keys = this.storage.getAllKeys();
    if (!this.journal) return keys;
    const candidateKeys = new Set([...keys, ...this.journal.keys()]);
    return [...candidateKeys].filter(key => this.journal?.get(key) !== null);
  }

  /** Stores all of `batch`, or none of it and throws `StorageFullError`. */
  write(batch: WriteBatch): void {
    try {
      this.applyJournal();
      if (batch.size <= 1) return this.applyBatch(batch);
      this.storage.set(JOURNAL_KEY, encodeIndexValue([...batch]));
    } catch (error) {
      throw new StorageFullError(error);
    }
    this.journal = batch;
    this.tryApplyJournal();
  }

  private applyBatch(batch: WriteBatch): void {
    batch.forEach((value, key) => {
      if (value === null) this.storage.remove(key);
      else this.storage.set(key, value);
    });
  }

  private applyJournal(): void {
    if (!this.journal) return;
    this.applyBatch(this.journal);
    this.storage.remove(JOURNAL_KEY);
    this.journal = null;
  }

  private tryApplyJournal(): void {
    try {
      this.applyJournal();
    } catch {
      // The batch is durable in the journal. The next write reports the error if it persists.
    }
  }
}
