import { StorageFullError, StoreUnavailableError } from '../../src/store/account/errors';
import type { AccountStore } from '../../src/store/account/types';
import { createTestStore } from '../support/createTestStore';
import { writeEntry, writeSetting, writeStream } from '../support/recordWrites';

function createFilledStore() {
  const { store, storage } = createTestStore();
  store.commit([
    writeSetting('onboardingDate', '2026-03-01'),
    writeStream('client'),
    writeEntry('lunch', { amountMinor: 100 }),
    writeEntry('rent', { billId: 'bill', billMonth: '2026-03' }),
  ]);
  return { store, storage };
}

/** Reads every stored value, as the screens and a push would. */
function readStore(store: AccountStore) {
  const { ledger, pendingCount } = store.state.getState();
  const outbox = store.accessDatabase(database => database.compactOutboxPage(1));
  const { settings, streams, months } = ledger;
  const payments = ledger.getBillPayments('bill');
  return {
    settings,
    streams,
    months,
    payments,
    days: ledger.getDays('2026-03'),
    pendingCount,
    outbox,
  };
}

const INDEX_KEYS = createFilledStore()
  .storage.getAllKeys()
  .filter(key => key.startsWith('index/'));

describe.each([
  ['truncated', (value: string) => value.slice(0, -1)],
  ['foreign', () => '{}'],
  ['missing', () => undefined],
])('a %s index value', (_, corruptValue) => {
  test.each(INDEX_KEYS)('at %s is rebuilt with its unsynced records', async key => {
    const { store, storage } = createFilledStore();
    const expectedContent = readStore(store);
    const value = corruptValue(storage.getString(key) as string);
    if (value === undefined) storage.remove(key);
    else storage.set(key, value);

    const restarted = createTestStore({ storage }).store;
    restarted.getLedger().getDays('2026-03');
    expect(() => readStore(restarted)).toThrow(StoreUnavailableError);
    await restarted.waitUntilReady();

    expect(readStore(restarted)).toEqual(expectedContent);
  });
});

test('a corrupt record is kept aside and left out of the totals', async () => {
  const { store, storage } = createFilledStore();
  storage.set('records/entries/lunch', '{"amountMinor":100');

  store.getLedger().getEntry('lunch');
  await store.waitUntilReady();

  expect(storage.getString('quarantine/entries/lunch')).toBe('{"amountMinor":100');
  expect(store.getLedger().months).toMatchObject([{ spendingMinor: 1_000 }]);
  expect(store.state.getState().unreadableRecordCount).toBe(1);
});

test('a corrupt value read during rendering changes no state synchronously', async () => {
  const { store, storage } = createFilledStore();
  const listener = jest.fn();
  store.state.subscribe(listener);
  storage.set('records/entries/lunch', 'garbage');

  store.getLedger().getEntry('lunch');

  expect(listener).not.toHaveBeenCalled();
  await store.waitUntilReady();
});

test('a corrupt journal rebuilds the index from the records that were applied', async () => {
  const { store, storage } = createFilledStore();
  storage.failAfterWrites(2);
  store.commit([writeEntry('dinner', { amountMinor: 5 })]);
  storage.failAfterWrites(Infinity);
  storage.set('journal', 'garbage');

  const restarted = createTestStore({ storage }).store;
  await restarted.waitUntilReady();

  expect(restarted.getLedger().months).toMatchObject([{ spendingMinor: 1_105 }]);
});

test('an onboarded account with a corrupt sync state stays usable offline', () => {
  const { storage } = createFilledStore();
  storage.set('syncState', 'garbage');

  expect(createTestStore({ storage }).store.state.getState().hasRestored).toBe(true);
});

test('a rebuild reports ascending progress and then ends', async () => {
  const { store, storage } = createTestStore();
  store.commit(Array.from({ length: 200 }, (_, index) => writeEntry(`entry-${index}`)));
  storage.remove('index/months');
  const restarted = createTestStore({ storage }).store;
  const values: number[] = [];
  restarted.state.subscribe(({ rebuild }) => values.push(rebuild?.progress ?? 1));

  await restarted.waitUntilReady();

  expect(values.length).toBeGreaterThan(5);
  expect(values).toEqual([...values].sort((a, b) => a - b));
  expect(restarted.state.getState().rebuild).toBeNull();
});

test('a rebuild that fails on a full disk can be retried', async () => {
  const { storage } = createFilledStore();
  storage.remove('index/outbox');
  storage.failAfterWrites(3);
  const { store } = createTestStore({ storage });
  await expect(store.waitUntilReady()).rejects.toThrow(StorageFullError);
  expect(store.state.getState().rebuild?.hasFailed).toBe(true);
  storage.failAfterWrites(Infinity);

  await store.waitUntilReady();

  expect(store.state.getState()).toMatchObject({ rebuild: null, pendingCount: 4 });
});
