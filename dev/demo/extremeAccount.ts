import { payBill } from '../../src/modules/actions/billPayments';
import { saveBill } from '../../src/modules/actions/bills';
import { saveEntry } from '../../src/modules/actions/entries';
import { saveCategory, saveExpectedPayment } from '../../src/modules/actions/records';
import { saveRelease } from '../../src/modules/actions/releases';
import { completeOnboarding } from '../../src/modules/actions/settings';
import { saveStream } from '../../src/modules/actions/streams';
import { addDays } from '../../src/modules/dates/days';
import { getMonth } from '../../src/modules/dates/months';
import type { IsoDate } from '../../src/modules/dates/types';
import { MAX_AMOUNT_MINOR } from '../../src/modules/records/limits';
import type { AccountStore } from '../../src/store/account/types';

// Every name has the maximum of 40 characters, and starts like its twin in the premium demo account.
const STREAM_NAMES = [
  'Print shop and wholesale market weekends',
  'Illustration for Wellington Book Company',
  'Harbor Studio International Partnerships',
];
const BILL_NAMES = [
  'Rent for the workshop on Market Street 2',
  'Internet, mobile and television services',
];
const CATEGORY_NAME = 'Professional memberships & subscriptions';
const NOTE = 'A long note that covers the whole job, from the first call to the last invoice. '
  .repeat(3)
  .slice(0, 200);
const HISTORY_DAYS = 200;
const ENTRY_INTERVAL_DAYS = 20;

function addEntries(store: AccountStore, today: IsoDate): void {
  for (let index = 0; index * ENTRY_INTERVAL_DAYS < HISTORY_DAYS; index++) {
    const fields = {
      date: addDays(today, -index * ENTRY_INTERVAL_DAYS),
      amountMinor: MAX_AMOUNT_MINOR,
      note: NOTE,
      categoryId: 'long-name',
      hoursHundredths: null,
      isTaxExempt: false,
    };
    const inputs = [
      { ...fields, id: `expense-${index}`, type: 'expense' as const, streamId: null },
      ...STREAM_NAMES.map((_, streamIndex) => ({
        ...fields,
        id: `payment-${index}-${streamIndex}`,
        type: 'payment' as const,
        streamId: `stream-${streamIndex}`,
      })),
    ];
    for (const input of inputs) {
      store.commit(saveEntry(store.getLedger(), input, { isPremium: true, smartTaxTable: null }));
    }
  }
}

function addBills(store: AccountStore, today: IsoDate): void {
  const payment = { amountMinor: MAX_AMOUNT_MINOR, date: today };
  BILL_NAMES.forEach((name, index) => {
    const bill = { id: `bill-${index}`, name, amountMinor: MAX_AMOUNT_MINOR, categoryId: null };
    store.commit(saveBill(store.getLedger(), { ...bill, dueDate: today, repeat: 'monthly' }));
  });
  const ledger = store.getLedger();
  const rent = ledger.bills.find(({ id }) => id === 'bill-0');
  if (rent) store.commit(payBill(ledger, { bill: rent, month: getMonth(today) }, payment));
}

/** The longest names and notes and the largest amounts that the forms accept. */
export function fillExtremeAccount(store: AccountStore, today: IsoDate, currency: string): void {
  const largest = { amountMinor: MAX_AMOUNT_MINOR, date: today, note: NOTE };
  store.commit([
    ...completeOnboarding({
      today: addDays(today, -HISTORY_DAYS),
      currency,
      openingBalanceMinor: MAX_AMOUNT_MINOR,
      taxRateBps: 2_775,
      emergencyGoalMinor: MAX_AMOUNT_MINOR,
      emergencyShareBps: 1_250,
    }),
    ...saveCategory({ id: 'long-name', name: CATEGORY_NAME, icon: 'briefcase', color: 'teal' }),
    ...STREAM_NAMES.flatMap((name, index) =>
      saveStream(store.getLedger(), {
        id: `stream-${index}`,
        name,
        icon: 'briefcase',
        hourlyRateMinor: Math.floor(MAX_AMOUNT_MINOR / 12),
        taxRateBps: 2_775,
      }),
    ),
    ...saveExpectedPayment({ ...largest, id: 'invoice', streamId: 'stream-1' }),
  ]);
  addEntries(store, today);
  addBills(store, today);
  const release = { ...largest, amountMinor: MAX_AMOUNT_MINOR - 100_000_000_00 };
  store.commit(saveRelease(store.getLedger(), { ...release, id: 'repair', kind: 'emergency' }));
}
