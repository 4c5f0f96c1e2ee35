import type { BillInput } from '../../src/modules/actions/bills';
import type { DefaultCategoryId } from '../../src/modules/actions/defaultCategories';
import type { StreamInput } from '../../src/modules/actions/streams';
import type { DemoProfile } from '../devApiClient';

export type Range = readonly [minimum: number, maximum: number];

export interface Recurrence {
  intervalDays: Range;
  notes: readonly string[];
}

export interface IncomePattern extends Recurrence {
  stream: StreamInput;
  /** Hundredths of an hour for a stream with an hourly rate; otherwise minor units. */
  size: Range;
}

export interface BillPattern extends Pick<BillInput, 'id' | 'name' | 'amountMinor'> {
  categoryId: DefaultCategoryId;
  schedule: { dayOfMonth: number } | { daysUntilDue: number };
}

export interface ProfileDefinition {
  seed: number;
  taxRateBps: number;
  /** Scales everyday expenses and the emergency. */
  spendingFactor: number;
  /** Busy and quiet spells: the factor on payments in each 30 days, the most recent first. */
  incomeFactors: readonly number[];
  incomes: readonly IncomePattern[];
  bills: readonly BillPattern[];
  /** A negative `daysUntilDue` is a late payment. */
  expectedPayments: readonly {
    streamId: string;
    amountMinor: number;
    daysUntilDue: number;
    note: string;
  }[];
}

const STREAM_DEFAULTS = { hourlyRateMinor: null, taxRateBps: null };

/** A delivery driver who also tutors. */
const FREE_PROFILE: ProfileDefinition = {
  seed: 11,
  taxRateBps: 1_500,
  spendingFactor: 1,
  incomeFactors: [1.1, 0.7, 1.2, 1, 0.6, 0.9, 1.2, 1.15, 0.65, 1, 1.2, 1.1],
  incomes: [
    {
      stream: { ...STREAM_DEFAULTS, id: 'deliveries', name: 'Deliveries', icon: 'bicycle' },
      intervalDays: [5, 9],
      size: [28_000, 72_000],
      notes: ['Weekly payout', 'Payout with tips', 'Weekend shifts', 'Evening shifts'],
    },
    {
      stream: {
        ...STREAM_DEFAULTS,
        id: 'tutoring',
        name: 'Tutoring',
        icon: 'school',
        hourlyRateMinor: 4_000,
      },
      intervalDays: [3, 8],
      size: [150, 450],
      notes: ['Algebra lessons', 'SAT prep', 'Chemistry lessons', 'Essay coaching'],
    },
  ],
  bills: [
    {
      id: 'rent',
      name: 'Rent',
      amountMinor: 85_000,
      categoryId: 'housing',
      schedule: { dayOfMonth: 1 },
    },
    {
      id: 'phone',
      name: 'Phone',
      amountMinor: 3_500,
      categoryId: 'utilities',
      schedule: { daysUntilDue: 5 },
    },
    {
      id: 'insurance',
      name: 'Car insurance',
      amountMinor: 9_200,
      categoryId: 'transport',
      schedule: { dayOfMonth: 22 },
    },
  ],
  expectedPayments: [
    { streamId: 'tutoring', amountMinor: 16_000, daysUntilDue: -4, note: 'Exam week lessons' },
    { streamId: 'deliveries', amountMinor: 45_000, daysUntilDue: 6, note: 'Weekly payout' },
  ],
};

/** A freelance designer and illustrator. */
const PREMIUM_PROFILE: ProfileDefinition = {
  seed: 7,
  taxRateBps: 2_500,
  spendingFactor: 1.5,
  // The five quiet months outlast the buffer, so that they limit the sustainable salary.
  incomeFactors: [1.4, 1.2, 1.5, 1.5, 0.2, 0.1, 0.15, 0.1, 0.25, 1.5, 1.5, 1.5],
  incomes: [
    {
      stream: {
        ...STREAM_DEFAULTS,
        id: 'studio',
        name: 'Harbor Studio',
        icon: 'briefcase',
        hourlyRateMinor: 7_500,
      },
      intervalDays: [7, 16],
      size: [800, 1_600],
      notes: ['Website redesign', 'App screens', 'Brand guidelines', 'Pitch deck', 'Icon set'],
    },
    {
      stream: {
        ...STREAM_DEFAULTS,
        id: 'illustration',
        name: 'Illustration',
        icon: 'brush',
        taxRateBps: 3_000,
      },
      intervalDays: [12, 40],
      size: [100_000, 260_000],
      notes: ['Book cover', 'Magazine spread', 'Festival poster', 'Packaging artwork'],
    },
    {
      stream: { ...STREAM_DEFAULTS, id: 'prints', name: 'Print shop', icon: 'storefront' },
      intervalDays: [10, 18],
      size: [9_000, 42_000],
      notes: ['Shop payout', 'Market stall', 'Wholesale order'],
    },
  ],
  bills: [
    {
      id: 'rent',
      name: 'Rent',
      amountMinor: 145_000,
      categoryId: 'housing',
      schedule: { dayOfMonth: 1 },
    },
    {
      id: 'internet',
      name: 'Internet',
      amountMinor: 6_500,
      categoryId: 'utilities',
      schedule: { daysUntilDue: 5 },
    },
    {
      id: 'insurance',
      name: 'Health insurance',
      amountMinor: 31_800,
      categoryId: 'health',
      schedule: { dayOfMonth: 20 },
    },
    {
      id: 'software',
      name: 'Design software',
      amountMinor: 5_999,
      categoryId: 'work',
      schedule: { dayOfMonth: 26 },
    },
  ],
  expectedPayments: [
    {
      streamId: 'illustration',
      amountMinor: 95_000,
      daysUntilDue: -6,
      note: 'Invoice 42, album cover',
    },
    { streamId: 'studio', amountMinor: 135_000, daysUntilDue: 9, note: 'Invoice 43' },
    {
      streamId: 'illustration',
      amountMinor: 180_000,
      daysUntilDue: 24,
      note: 'Picture book, second half',
    },
  ],
};

export const PROFILES: Record<DemoProfile, ProfileDefinition> = {
  free: FREE_PROFILE,
  premium: PREMIUM_PROFILE,
};
