import { v4 as createUuid } from 'uuid';
import { saveEntry } from '../../src/modules/actions/entries';
import type { IsoDate } from '../../src/modules/dates/types';
import type { Ledger } from '../../src/modules/ledger/types';
import type { EntryType, RecordWrite } from '../../src/modules/records/types';
import type { Random } from '../createRandom';

export function createRandomId(random: Random): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => random.getInteger(0, 255)) });
}

export function saveRandomEntry(
  ledger: Ledger,
  random: Random,
  { type, date, id = createRandomId(random) }: { type: EntryType; date: IsoDate; id?: string },
): RecordWrite[] {
  const input = {
    id,
    type,
    amountMinor: random.getInteger(100, type === 'payment' ? 50_000 : 8_000),
    date,
    note: random.pickItem(['', '', 'Lunch with a client', 'Weekly payout']),
    streamId: random.pickItem(ledger.streams).id,
    categoryId: random.pickItem(ledger.categories).id,
    hoursHundredths: null,
    isTaxExempt: false,
  };
  return saveEntry(ledger, input, { isPremium: false, smartTaxTable: null });
}
