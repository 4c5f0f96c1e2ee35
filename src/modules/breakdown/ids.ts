export type BreakdownId =
  | 'safeToSpend'
  | 'balance'
  | 'billsDue'
  | 'taxHeld'
  | 'emergencyHeld'
  | 'monthlyBurn'
  | 'dailyBurn'
  | 'runway'
  | 'runwayAtPace'
  | 'emergencyProgress'
  | 'emergencyMonthsToGo'
  | 'recentIncome'
  | 'projectedIncome'
  | 'leftOver'
  | 'streamIncome'
  | 'takeHome';

export type TermId =
  // Results of other breakdowns.
  | 'safeToSpend'
  | 'balance'
  | 'billsDue'
  | 'taxHeld'
  | 'emergencyHeld'
  | 'monthlyBurn'
  | 'recentIncome'
  // Sums of records.
  | 'openingBalance'
  | 'payments'
  | 'expenses'
  | 'bill'
  | 'taxReserved'
  | 'emergencyReserved'
  | 'taxReleases'
  | 'emergencyReleases'
  | 'balanceAdjustments'
  | 'reserveDeposits'
  | 'reserveWithdrawals'
  // The parts of `payments` and `expenses` that a typed balance already included.
  | 'excludedPayments'
  | 'excludedExpenses'
  // Floors and caps: outflows beyond what a reserve held, a fund's excess over its goal, and a
  // negative Safe to Spend added back to keep the runway at zero.
  | 'reserveShortfall'
  | 'aboveGoal'
  | 'overspend'
  // Settings and lengths of time.
  | 'emergencyGoal'
  | 'emergencyShare'
  | 'windowDays'
  | 'windowMonths'
  | 'spendingDays'
  | 'projectionDays'
  // One payment, and its tax by the source of the rate.
  | 'payment'
  | 'manualTax'
  | 'smartTax'
  | 'streamTax'
  | 'exemptTax';
