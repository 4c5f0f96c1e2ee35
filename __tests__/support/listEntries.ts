import { getEntries } from '../../src/modules/ledger/lookups';
import type { Ledger } from '../../src/modules/ledger/types';

/** Every entry that the index lists. */
export function listEntries(ledger: Ledger) {
  const days = ledger.months.flatMap(({ month }) => ledger.getDays(month));
  return getEntries(
    ledger,
    days.flatMap(day => day.entryIds),
  );
}
