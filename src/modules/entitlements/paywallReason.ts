export type PaywallReason =
  | 'streams'
  | 'history'
  | 'cashFlow'
  | 'trends'
  | 'projections'
  | 'smartTax'
  | 'forecast'
  | 'sustainableSalary'
  | 'taxSummary'
  | 'general';

/** The features that have no free version. Each is also the reason that opens the Paywall. */
export type PremiumFeature = Extract<
  PaywallReason,
  'trends' | 'projections' | 'smartTax' | 'sustainableSalary' | 'taxSummary'
>;
