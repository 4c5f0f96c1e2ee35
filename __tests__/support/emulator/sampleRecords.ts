import { writeEntry, writeStream } from '../recordWrites';

const SAMPLE_FIELDS = {
  settings: { id: 'currency', value: 'USD' },
  streams: writeStream('sample').fields,
  categories: { name: 'Food', icon: 'restaurant', color: 'amber' },
  bills: {
    name: 'Rent',
    amountMinor: 90_000,
    dueDate: '2026-03-31',
    firstMonth: '2026-03',
    anchorDay: 31,
    repeat: 'monthly',
    categoryId: null,
  },
  expectedPayments: { amountMinor: 50_000, date: '2026-04-01', streamId: null, note: '' },
  releases: { kind: 'tax', amountMinor: 100, date: '2026-03-10', note: '', affectsBalance: true },
  adjustments: { target: 'balance', amountMinor: -250, date: '2026-03-10' },
  entries: writeEntry('sample').fields,
};

/** A valid record of `collection`, before its first push. */
export function buildRecord(collection, overrides = {}) {
  const metadata = { id: 'sample', createdAt: 1, updatedAt: 1, deletedAt: null, revision: 0 };
  return { ...metadata, ...SAMPLE_FIELDS[collection], ...overrides };
}
