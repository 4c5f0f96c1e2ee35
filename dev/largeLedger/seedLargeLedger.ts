import { reconcileBalance } from '../../src/modules/actions/adjustments';
import { payBill } from '../../src/modules/actions/billPayments';
import { saveBill } from '../../src/modules/actions/bills';
import { saveExpectedPayment } from '../../src/modules/actions/records';
import { saveRelease } from '../../src/modules/actions/releases';
import { completeOnboarding } from '../../src/modules/actions/settings';
import { saveStream } from '../../src/modules/actions/streams';
import { getDayOfMonth } from '../../src/modules/dates/days';
import {
  countDaysInMonth,
  getDateInMonth,
  getMonth,
  listMonths,
} from '../../src/modules/dates/months';
import type { IsoDate, IsoMonth } from '../../src/modules/dates/types';
import { getArrivalEntryId } from '../../src/modules/ledger/expectedPayments';
import type { RecordWrite } from '../../src/modules/records/types';
import type { AccountStore } from '../../src/store/account/types';
import { createRandom, type Random } from '../createRandom';
import type { LedgerShape } from './ledgerShapes';
import { createRandomId, saveRandomEntry } from './randomRecords';

interface SeedOptions {
  entryCount: number;
  today: IsoDate;
  shape: LedgerShape;
}

interface SeedContext extends SeedOptions {
  store: AccountStore;
  random: Random;
}

function repeatAction(count: number, action: (index: number) => RecordWrite[]): RecordWrite[] {
  return Array.from({ length: count }, (_, index) => action(index)).flat();
}

function seedAccount({ store, random, shape }: SeedContext, startMonth: IsoMonth): void {
  const ledger = store.getLedger();
  store.commit([
    ...completeOnboarding({
      today: getDateInMonth(startMonth, 1),
      currency: 'USD',
      openingBalanceMinor: 100_000,
      taxRateBps: 2_000,
      emergencyGoalMinor: 99_000_000,
      emergencyShareBps: 1_000,
    }),
    ...repeatAction(shape.streamCount, index =>
      saveStream(ledger, {
        id: createRandomId(random),
        name: `Client ${index + 1}`,
        icon: 'briefcase',
        hourlyRateMinor: null,
        taxRateBps: null,
      }),
    ),
    ...repeatAction(shape.billCount, index =>
      saveBill(ledger, {
        id: createRandomId(random),
        name: `Bill ${index + 1}`,
        amountMinor: 5_000,
        dueDate: getDateInMonth(startMonth, random.getInteger(1, 28)),
        repeat: 'monthly',
        categoryId: null,
      }),
    ),
  ]);
}

function seedMonth(context: SeedContext, month: IsoMonth, entryCount: number): void {
  const { store, random, shape, today } = context;
  const ledger = store.getLedger();
  const isCurrentMonth = month === getMonth(today);
  const dayCount = isCurrentMonth ? getDayOfMonth(today) : countDaysInMonth(month);
  const pickDate = (): IsoDate => getDateInMonth(month, random.getInteger(1, dayCount));
  const arrivalCount = isCurrentMonth ? 0 : shape.expectedPaymentsPerMonth;
  // The user pays about what the previous month set aside, so the reserve often comes close to zero.
  const releaseMinor = (ledger.months.at(-1)?.taxReservedMinor ?? 0) / shape.releasesPerMonth;

  store.commit([
    ...repeatAction(entryCount - shape.billCount - arrivalCount, () => {
      const type = random.isChosen(shape.paymentFraction) ? 'payment' : 'expense';
      return saveRandomEntry(ledger, random, { type, date: pickDate() });
    }),
    ...ledger.bills.flatMap(bill =>
      payBill(ledger, { bill, month }, { amountMinor: bill.amountMinor, date: pickDate() }),
    ),
    ...repeatAction(shape.expectedPaymentsPerMonth, () => {
      const [id, date] = [createRandomId(random), pickDate()];
      const arrival = { id: getArrivalEntryId(id), type: 'payment', date } as const;
      return [
        ...saveExpectedPayment({ id, amountMinor: 40_000, date, streamId: null, note: '' }),
        ...(isCurrentMonth ? [] : saveRandomEntry(ledger, random, arrival)),
      ];
    }),
    ...repeatAction(shape.releasesPerMonth, () =>
      saveRelease(ledger, {
        id: createRandomId(random),
        kind: 'tax',
        amountMinor: Math.max(1, Math.round(releaseMinor) + random.getInteger(-5_000, 5_000)),
        date: pickDate(),
        note: '',
      }),
    ),
  ]);
  if (month.endsWith('-12')) {
    const check = { id: createRandomId(random), actualBalanceMinor: 99_000_000, today: pickDate() };
    store.commit(reconcileBalance(store.getLedger(), check));
  }
}

/** Fills an empty store with `entryCount` entries, the same number in each month up to `today`. */
export function seedLargeLedger(store: AccountStore, options: SeedOptions): void {
  const context = { ...options, store, random: createRandom(1) };
  const months = listMonths(getMonth(options.today), options.shape.monthCount);
  const countEntriesBefore = (monthIndex: number): number =>
    Math.floor((options.entryCount * monthIndex) / months.length);
  seedAccount(context, months[0] as IsoMonth);
  months.forEach((month, index) =>
    seedMonth(context, month, countEntriesBefore(index + 1) - countEntriesBefore(index)),
  );
}
