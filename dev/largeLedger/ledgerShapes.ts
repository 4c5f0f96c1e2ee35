/** How a generated ledger spreads its records. */
export interface LedgerShape {
  monthCount: number;
  /** The fraction of entries that are payments, apart from bill payments and arrivals. */
  paymentFraction: number;
  streamCount: number;
  /** Monthly bills, each paid every month. */
  billCount: number;
  releasesPerMonth: number;
  /** All but those of the current month have arrived. */
  expectedPaymentsPerMonth: number;
}

const standard: LedgerShape = {
  monthCount: 120,
  paymentFraction: 0.25,
  streamCount: 5,
  billCount: 9,
  releasesPerMonth: 1,
  expectedPaymentsPerMonth: 0,
};

export const LEDGER_SHAPES = {
  standard,
  twoYears: { ...standard, monthCount: 24 },
  manyReleases: { ...standard, releasesPerMonth: 5 },
  manyBills: { ...standard, streamCount: 30, billCount: 30, expectedPaymentsPerMonth: 5 },
  onlyExpenses: { ...standard, paymentFraction: 0 },
} satisfies Record<string, LedgerShape>;
