import type { Random } from '../../../dev/createRandom';
import { reconcileBalance, saveAdjustment } from '../../../src/modules/actions/adjustments';
import {
  linkBillExpense,
  payBill,
  unmarkBillPaid,
} from '../../../src/modules/actions/billPayments';
import { saveBill } from '../../../src/modules/actions/bills';
import { saveEntry } from '../../../src/modules/actions/entries';
import {
  deleteRecord,
  saveCategory,
  saveExpectedPayment,
} from '../../../src/modules/actions/records';
import { saveRelease } from '../../../src/modules/actions/releases';
import {
  completeOnboarding,
  setEmergencyGoal,
  updateSettings,
} from '../../../src/modules/actions/settings';
import { deleteStream, saveStream, setStreamArchived } from '../../../src/modules/actions/streams';
import { addDays } from '../../../src/modules/dates/days';
import { getArrivalEntryId } from '../../../src/modules/ledger/expectedPayments';
import type { Ledger } from '../../../src/modules/ledger/types';
import type { EntryType, RecordWrite } from '../../../src/modules/records/types';
import { listEntries } from '../../support/listEntries';

export const TODAY = '2026-03-15';

/** Every user action with random input. An action returns nothing when it has no record to act on. */
export function createUserActions(ledger: Ledger, random: Random) {
  const createId = () => `id-${random.getInteger(0, 1e9)}`;
  const createAmount = () => random.getInteger(1, 100_000);
  const createDate = () => addDays(TODAY, -random.getInteger(0, 70));
  const createText = () => `Text ${random.getInteger(0, 999)}`;
  const pickId = (records: readonly { id: string }[]) => random.pickOptional(records)?.id ?? null;
  const pickOrCreateId = (records: readonly { id: string }[]) =>
    (random.isChosen(0.5) && pickId(records)) || createId();

  function actOn<Item>(items: readonly Item[], act: (item: Item) => RecordWrite[]) {
    return items.length > 0 ? act(random.pickItem(items)) : [];
  }

  function actOnOccurrence(act: (key: Parameters<typeof payBill>[1]) => RecordWrite[]) {
    return actOn(ledger.bills, bill =>
      act({ bill, month: random.pickItem(['2026-02', '2026-03']) }),
    );
  }

  function saveRandomEntry(id: string, type = random.pickItem<EntryType>(['payment', 'expense'])) {
    const input = {
      id,
      type,
      amountMinor: createAmount(),
      date: createDate(),
      note: createText(),
      streamId: pickId(ledger.streams),
      categoryId: pickId(ledger.categories),
      hoursHundredths: random.pickItem([null, 350]),
      isTaxExempt: random.isChosen(0.1),
      isAlreadyInBalance: random.pickItem([undefined, false, true]),
    };
    return saveEntry(ledger, input, { isPremium: false, smartTaxTable: null });
  }

  return {
    completeOnboarding: () =>
      completeOnboarding({
        today: TODAY,
        currency: 'USD',
        openingBalanceMinor: createAmount(),
        taxRateBps: 2_000,
        emergencyGoalMinor: 50_000,
        emergencyShareBps: 1_000,
      }),
    updateSettings: () =>
      updateSettings(
        ledger,
        random.pickItem([
          { currency: random.pickItem(['BRL', 'INR', 'JPY']) },
          { taxRateBps: random.getInteger(0, 6_000) },
          { smartTax: random.isChosen(0.5), billReminders: random.isChosen(0.5) },
        ]),
      ),
    setEmergencyGoal: () =>
      setEmergencyGoal(ledger, {
        adjustmentId: createId(),
        goalMinor: random.pickItem([null, createAmount()]),
        today: TODAY,
      }),
    addEntry: () => saveRandomEntry(createId()),
    editEntry: () => actOn(listEntries(ledger), ({ id }) => saveRandomEntry(id)),
    deleteEntry: () => actOn(listEntries(ledger), ({ id }) => deleteRecord('entries', id)),
    saveStream: () =>
      saveStream(ledger, {
        id: pickOrCreateId(ledger.streams),
        name: createText(),
        icon: 'briefcase',
        hourlyRateMinor: random.pickItem([null, 4_000]),
        taxRateBps: random.pickItem([null, 1_500]),
      }),
    toggleStreamArchived: () =>
      actOn(ledger.streams, stream => setStreamArchived(stream, !stream.isArchived)),
    deleteStream: () => actOn(ledger.streams, stream => deleteStream(ledger, stream)),
    saveCategory: () =>
      saveCategory({
        id: pickOrCreateId(ledger.categories),
        name: createText(),
        icon: 'cafe',
        color: 'teal',
      }),
    saveBill: () =>
      saveBill(ledger, {
        id: pickOrCreateId(ledger.bills),
        name: createText(),
        amountMinor: createAmount(),
        dueDate: createDate(),
        repeat: random.pickItem(['none', 'monthly'] as const),
        categoryId: pickId(ledger.categories),
      }),
    payBill: () =>
      actOnOccurrence(key => payBill(ledger, key, { amountMinor: createAmount(), date: TODAY })),
    linkBillExpense: () =>
      actOnOccurrence(key =>
        actOn(listEntries(ledger), ({ id }) => linkBillExpense(ledger, key, id)),
      ),
    unmarkBillPaid: () => actOnOccurrence(key => unmarkBillPaid(ledger, key)),
    saveExpectedPayment: () =>
      saveExpectedPayment({
        id: pickOrCreateId(ledger.expectedPayments),
        amountMinor: createAmount(),
        date: createDate(),
        streamId: pickId(ledger.streams),
        note: createText(),
      }),
    receiveExpectedPayment: () =>
      actOn(ledger.expectedPayments, ({ id }) => saveRandomEntry(getArrivalEntryId(id), 'payment')),
    saveRelease: () =>
      saveRelease(ledger, {
        id: pickOrCreateId(ledger.releases),
        kind: random.pickItem(['tax', 'emergency'] as const),
        amountMinor: createAmount(),
        date: createDate(),
        note: '',
      }),
    moveReserveMoney: () =>
      saveAdjustment({
        id: createId(),
        target: random.pickItem(['tax', 'emergency'] as const),
        amountMinor: random.getInteger(-10_000, 10_000),
        date: TODAY,
      }),
    reconcileBalance: () =>
      reconcileBalance(ledger, {
        id: createId(),
        actualBalanceMinor: createAmount(),
        today: TODAY,
      }),
    deleteOtherRecord: () => {
      const name = random.pickItem([
        'categories',
        'bills',
        'expectedPayments',
        'releases',
        'adjustments',
      ] as const);
      return actOn<{ id: string }>(ledger[name], ({ id }) => deleteRecord(name, id));
    },
  };
}
