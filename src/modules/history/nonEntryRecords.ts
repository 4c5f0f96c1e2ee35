import type { Adjustment, Release } from '../records/types';

/** Releases and adjustments are listed beside entries but are neither income nor spending. */
export type NonEntryRecord =
  { type: 'release'; record: Release } | { type: 'adjustment'; record: Adjustment };

export function listNonEntryRecords(source: {
  releases: readonly Release[];
  adjustments: readonly Adjustment[];
}): NonEntryRecord[] {
  return [
    ...source.releases.map(record => ({ type: 'release', record }) as const),
    ...source.adjustments.map(record => ({ type: 'adjustment', record }) as const),
  ];
}

export function sumReleases(items: readonly NonEntryRecord[]): number {
  return items.reduce(
    (sum, { type, record }) => (type === 'release' ? sum + record.amountMinor : sum),
    0,
  );
}
