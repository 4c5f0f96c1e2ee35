import type { DefaultCategoryId } from '../../src/modules/actions/defaultCategories';
import { saveEntry, type EntryInput } from '../../src/modules/actions/entries';
import { addDays } from '../../src/modules/dates/days';
import { calculateHourlyAmount } from '../../src/modules/money/rounding';
import {
  CURRENCY,
  HISTORY_DAYS,
  roundToMultiple,
  type DemoEvent,
  type PlanContext,
} from './events';
import type { IncomePattern, Range, Recurrence } from './profiles';

interface SpendingPattern extends Recurrence {
  categoryId: DefaultCategoryId;
  amountMinor: Range;
}

const SPENDING_PATTERNS: readonly SpendingPattern[] = [
  {
    categoryId: 'groceries',
    intervalDays: [3, 6],
    amountMinor: [2_200, 7_800],
    notes: ['Supermarket', 'Farmers market', 'Corner shop', 'Weekly shop'],
  },
  {
    categoryId: 'eating-out',
    intervalDays: [1, 5],
    amountMinor: [450, 2_400],
    notes: ['Coffee', 'Lunch', 'Tacos', 'Pizza night', 'Bakery', 'Noodles'],
  },
  {
    categoryId: 'transport',
    intervalDays: [4, 9],
    amountMinor: [1_200, 4_600],
    notes: ['Gas', 'Parking', 'Train ticket', 'Ride home'],
  },
  {
    categoryId: 'leisure',
    intervalDays: [7, 18],
    amountMinor: [1_200, 6_500],
    notes: ['Movie night', 'Concert ticket', 'Books', 'Climbing gym'],
  },
  {
    categoryId: 'work',
    intervalDays: [14, 35],
    amountMinor: [1_500, 8_000],
    notes: ['Supplies', 'Printer ink', 'Online course', 'Postage'],
  },
  {
    categoryId: 'health',
    intervalDays: [20, 45],
    amountMinor: [1_200, 6_000],
    notes: ['Pharmacy', 'Dentist copay', 'Contact lenses'],
  },
  {
    categoryId: 'utilities',
    intervalDays: [29, 32],
    amountMinor: [4_200, 8_800],
    notes: ['Electricity'],
  },
];

const QUARTER_HOUR = 25;
const GIFT_DAYS_AGO = 19;

export function planEntry(
  input: Partial<EntryInput> & Pick<EntryInput, 'id' | 'type' | 'date' | 'amountMinor' | 'note'>,
): DemoEvent {
  const defaults = { streamId: null, categoryId: null, hoursHundredths: null, isTaxExempt: false };
  return {
    date: input.date,
    buildWrites: ledger =>
      saveEntry(ledger, { ...defaults, ...input }, { isPremium: false, smartTaxTable: null }),
  };
}

/** Counting back from today gives the same recent history on whatever day it is generated. */
function listDaysAgo(
  { random }: PlanContext,
  recurrence: Recurrence,
  firstDaysAgo: number,
): number[] {
  const values = [];
  for (let daysAgo = firstDaysAgo; daysAgo < HISTORY_DAYS;) {
    values.push(daysAgo);
    daysAgo += random.getInteger(...recurrence.intervalDays);
  }
  return values;
}

function planPayments(context: PlanContext, pattern: IncomePattern, index: number): DemoEvent[] {
  const { id: streamId, hourlyRateMinor } = pattern.stream;
  return listDaysAgo(context, pattern, index * 3).map(daysAgo => {
    const factor = context.profile.incomeFactors[Math.floor(daysAgo / 30)] ?? 1;
    const size = context.random.getInteger(...pattern.size) * factor;
    const hoursHundredths = roundToMultiple(size, QUARTER_HOUR);
    return planEntry({
      id: `${streamId}-${daysAgo}`,
      type: 'payment',
      date: addDays(context.today, -daysAgo),
      note: context.random.pickItem(pattern.notes),
      streamId,
      ...(hourlyRateMinor === null
        ? { amountMinor: roundToMultiple(size, 50) }
        : {
            amountMinor: calculateHourlyAmount(hoursHundredths, hourlyRateMinor, CURRENCY),
            hoursHundredths,
          }),
    });
  });
}

function planExpenses(context: PlanContext, pattern: SpendingPattern, index: number): DemoEvent[] {
  const { random, profile, today } = context;
  return listDaysAgo(context, pattern, index).map(daysAgo =>
    planEntry({
      id: `${pattern.categoryId}-${daysAgo}`,
      type: 'expense',
      date: addDays(today, -daysAgo),
      note: random.pickItem(pattern.notes),
      categoryId: pattern.categoryId,
      amountMinor: Math.round(random.getInteger(...pattern.amountMinor) * profile.spendingFactor),
    }),
  );
}

export function planEntries(context: PlanContext): DemoEvent[] {
  return [
    ...SPENDING_PATTERNS.flatMap((pattern, index) => planExpenses(context, pattern, index)),
    ...context.profile.incomes.flatMap((pattern, index) => planPayments(context, pattern, index)),
    planEntry({
      id: 'gift',
      type: 'payment',
      date: addDays(context.today, -GIFT_DAYS_AGO),
      amountMinor: 15_000,
      note: 'Birthday gift',
      isTaxExempt: true,
    }),
  ];
}
