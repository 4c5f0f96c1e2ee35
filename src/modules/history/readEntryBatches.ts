import { getEntries } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import type { Entry } from '../records/types';

/** Reading this many uncached entries takes about 1 ms without a JIT. */
const BATCH_SIZE = 20;

/** Reads the entries of `entryIds` in order, in batches that are short enough to yield between. */
export function* readEntryBatches(ledger: Ledger, entryIds: readonly string[]): Generator<Entry[]> {
  for (let startIndex = 0; startIndex < entryIds.length; startIndex += BATCH_SIZE) {
    yield getEntries(ledger, entryIds.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
