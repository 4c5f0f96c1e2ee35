import fc from 'fast-check';
import type { Entry, RecordWrite } from '../../src/modules/records/types';
import { createTestStore } from '../support/createTestStore';
import { readIndex, sumEntries } from '../support/indexModel';
import { deleteEntry, writeEntry } from '../support/recordWrites';

const ENTRY_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const BILL_IDS = ['rent', 'phone'];
const PROPERTY_OPTIONS = { seed: 20_260_315, numRuns: 150 };

const entryId = fc.constantFrom(...ENTRY_IDS);
const groupId = fc.constantFrom(null, 'first', 'second', 'constructor');
const reserveMinor = fc.constantFrom(0, 1, 250);
const billLink = fc.option(
  fc.record({
    billId: fc.constantFrom(...BILL_IDS),
    billMonth: fc.constantFrom('2026-01', '2026-02'),
  }),
  { freq: 2 },
);
const entryFields = fc.record({
  type: fc.constantFrom('payment', 'expense'),
  amountMinor: fc.integer({ min: 1, max: 99_999_999_999 }),
  date: fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-15', '2026-01-31', '2026-02-01'),
  streamId: groupId,
  categoryId: groupId,
  taxReservedMinor: reserveMinor,
  emergencyReservedMinor: reserveMinor,
  affectsBalance: fc.boolean(),
});
const save = fc
  .tuple(entryId, entryFields, billLink)
  .map(([id, fields, link]) => writeEntry(id, { ...fields, ...link }));
const actions = fc.array(
  fc.record({
    now: fc.integer({ min: 0, max: 5 }),
    writes: fc.array(fc.oneof(save, save, entryId.map(deleteEntry)), { maxLength: 4 }),
  }),
  { maxLength: 25, size: 'max' },
);

function commitActions(steps: { now: number; writes: RecordWrite[] }[]) {
  const { store, storage, clock } = createTestStore();
  for (const { now, writes } of steps) {
    clock.setNow(now);
    store.commit(writes);
    // Fills the caches, which the next commit must invalidate.
    readIndex(store.getLedger(), BILL_IDS);
  }
  const entries = ENTRY_IDS.flatMap(id => storage.getString(`records/entries/${id}`) ?? [])
    .map(text => JSON.parse(text) as Entry)
    .filter(entry => entry.deletedAt === null);
  return { store, storage, expectedIndex: sumEntries(entries) };
}

test('the index equals a plain sum over the records after any writes', () => {
  const property = fc.property(actions, steps => {
    const { store, expectedIndex } = commitActions(steps);

    expect(readIndex(store.getLedger(), BILL_IDS)).toEqual(expectedIndex);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the stored index equals that sum after a restart', () => {
  const property = fc.property(actions, steps => {
    const { storage, expectedIndex } = commitActions(steps);

    const { store } = createTestStore({ storage });

    expect(readIndex(store.getLedger(), BILL_IDS)).toEqual(expectedIndex);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a rebuilt index equals that sum', async () => {
  const property = fc.asyncProperty(actions, async steps => {
    const { storage, expectedIndex } = commitActions(steps);
    storage.remove('index/months');

    const { store } = createTestStore({ storage });
    await store.waitUntilReady();

    expect(readIndex(store.getLedger(), BILL_IDS)).toEqual(expectedIndex);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
