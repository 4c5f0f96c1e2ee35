import type { RecordStyle } from './recordStyles';

/** The icon of each premium feature, in the Paywall's order. */
export const FEATURE_STYLES = {
  streams: { icon: 'git-branch-outline', iconColor: 'positive' },
  history: { icon: 'time-outline', iconColor: 'bill' },
  sustainableSalary: { icon: 'wallet-outline', iconColor: 'teal' },
  forecast: { icon: 'trail-sign-outline', iconColor: 'orange' },
  projections: { icon: 'telescope-outline', iconColor: 'emergency' },
  trends: { icon: 'stats-chart-outline', iconColor: 'brandText' },
  smartTax: { icon: 'sparkles-outline', iconColor: 'tax' },
  taxSummary: { icon: 'document-text-outline', iconColor: 'tax' },
} satisfies Record<string, RecordStyle>;
