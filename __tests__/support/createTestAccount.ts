import { saveBill, type BillInput } from '../../src/modules/actions/bills';
import { saveEntry, type EntryInput } from '../../src/modules/actions/entries';
import { saveRelease } from '../../src/modules/actions/releases';
import { completeOnboarding, type OnboardingInput } from '../../src/modules/actions/settings';
import { saveStream, type StreamInput } from '../../src/modules/actions/streams';
import type { Breakdown } from '../../src/modules/breakdown/types';
import { calculateSafeToSpend } from '../../src/modules/figures/safeToSpend';
import type { ReserveKind } from '../../src/modules/records/types';
import type { TaxContext } from '../../src/modules/reserves/taxRate';
import { createTestStore } from './createTestStore';

export const TODAY = '2026-03-15';
export const FREE_TAX_CONTEXT: TaxContext = { isPremium: false, smartTaxTable: null };

export function createEntryInput(values: Partial<EntryInput> = {}): EntryInput {
  return {
    id: 'entry',
    type: 'payment',
    amountMinor: 500_00,
    date: TODAY,
    note: '',
    streamId: null,
    categoryId: null,
    hoursHundredths: null,
    isTaxExempt: false,
    ...values,
  };
}

export function listTerms({ terms }: Breakdown) {
  return terms.map(({ operator, id, value }) => [operator, id, value]);
}

/** An onboarded account on the real store, with shorthands for the common actions. */
export function createTestAccount(
  onboarding: Partial<OnboardingInput> = {},
  store = createTestStore({ now: `${TODAY}T12:00:00` }).store,
) {
  let recordCount = 0;
  const createId = () => `record-${++recordCount}`;
  store.commit(
    completeOnboarding({
      currency: 'USD',
      openingBalanceMinor: 1_000_00,
      taxRateBps: 0,
      emergencyGoalMinor: null,
      emergencyShareBps: 1_000,
      today: '2025-01-01',
      ...onboarding,
    }),
  );

  function commitEntry(values: Partial<EntryInput>, taxContext = FREE_TAX_CONTEXT) {
    const input = createEntryInput({ id: createId(), ...values });
    store.commit(saveEntry(store.getLedger(), input, taxContext));
    return store.getLedger().getEntry(input.id);
  }

  return {
    commit: store.commit,
    get ledger() {
      return store.getLedger();
    },
    savePayment: (amountMinor: number, values?: Partial<EntryInput>, taxContext?: TaxContext) =>
      commitEntry({ amountMinor, ...values }, taxContext),
    saveExpense: (amountMinor: number, values?: Partial<EntryInput>) =>
      commitEntry({ type: 'expense', amountMinor, ...values }),
    saveRelease(kind: ReserveKind, amountMinor: number, date = TODAY) {
      const input = { id: createId(), kind, amountMinor, date, note: '' };
      store.commit(saveRelease(store.getLedger(), input));
    },
    saveStream(id: string, values?: Partial<StreamInput>) {
      const defaults = { name: id, icon: 'briefcase', hourlyRateMinor: null, taxRateBps: null };
      store.commit(saveStream(store.getLedger(), { id, ...defaults, ...values }));
      return store.getLedger().streams.find(stream => stream.id === id);
    },
    saveBill(dueDate: string, repeat: BillInput['repeat'], values?: Partial<BillInput>) {
      const defaults = { id: 'rent', name: 'Rent', amountMinor: 200_00, categoryId: null };
      const input = { ...defaults, dueDate, repeat, ...values };
      store.commit(saveBill(store.getLedger(), input));
      return store.getLedger().bills.find(bill => bill.id === input.id);
    },
    getFigures: (today = TODAY) => calculateSafeToSpend(store.getLedger(), today),
  };
}
