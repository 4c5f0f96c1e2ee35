/** For each reserve: its fields in `EntryTotals`, and its breakdown, term and source ids. */
export const RESERVE_KEYS = {
  tax: {
    amountKey: 'taxReservedMinor',
    countKey: 'taxedPaymentCount',
    heldId: 'taxHeld',
    reservedId: 'taxReserved',
    releasesId: 'taxReleases',
  },
  emergency: {
    amountKey: 'emergencyReservedMinor',
    countKey: 'emergencyPaymentCount',
    heldId: 'emergencyHeld',
    reservedId: 'emergencyReserved',
    releasesId: 'emergencyReleases',
  },
} as const;
