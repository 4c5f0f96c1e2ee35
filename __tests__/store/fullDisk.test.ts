import { StorageFullError } from '../../src/store/account/errors';
import type { AccountStore } from '../../src/store/account/types';
import { createTestStore } from '../support/createTestStore';
import { writeEntry, writeStream } from '../support/recordWrites';

const ACTION = [writeStream('client'), writeEntry('lunch', { date: '2026-02-01' })];
const BEFORE_ACTION = { streamCount: 0, months: ['2026-03'], date: '2026-03-10', pendingCount: 1 };
const AFTER_ACTION = { streamCount: 1, months: ['2026-02'], date: '2026-02-01', pendingCount: 2 };

function summarizeStore(store: AccountStore) {
  const { ledger, pendingCount } = store.state.getState();
  return {
    streamCount: ledger.streams.length,
    months: ledger.months.map(({ month }) => month),
    date: ledger.getEntry('lunch')?.date,
    pendingCount,
  };
}

function createStoreThatFailsAfter(writeCount: number) {
  const { store, storage } = createTestStore();
  store.commit([writeEntry('lunch')]);
  storage.failAfterWrites(writeCount);
  return { store, storage };
}

test('a full disk fails the save and changes nothing, then and after a restart', () => {
  const { store, storage } = createStoreThatFailsAfter(0);

  expect(() => store.commit(ACTION)).toThrow(StorageFullError);

  expect(summarizeStore(store)).toEqual(BEFORE_ACTION);
  expect(summarizeStore(createTestStore({ storage }).store)).toEqual(BEFORE_ACTION);
});

test('the save succeeds once there is space again', () => {
  const { store, storage } = createStoreThatFailsAfter(0);
  expect(() => store.commit(ACTION)).toThrow(StorageFullError);
  storage.failAfterWrites(Infinity);

  store.commit(ACTION);

  expect(summarizeStore(createTestStore({ storage }).store)).toEqual(AFTER_ACTION);
});

test('an action is whole wherever its writes stop after the journal', () => {
  for (let writeCount = 1; writeCount <= 12; writeCount += 1) {
    const { store, storage } = createStoreThatFailsAfter(writeCount);

    store.commit(ACTION);

    expect(summarizeStore(store)).toEqual(AFTER_ACTION);
    expect(summarizeStore(createTestStore({ storage }).store)).toEqual(AFTER_ACTION);
    storage.failAfterWrites(Infinity);
    expect(summarizeStore(createTestStore({ storage }).store)).toEqual(AFTER_ACTION);
    expect(storage.getString('journal')).toBeUndefined();
  }
});

test('a later save does not overwrite a journal that was not applied', () => {
  const { store, storage } = createStoreThatFailsAfter(1);
  store.commit(ACTION);
  storage.failAfterWrites(1);

  expect(() => store.commit([writeEntry('dinner')])).toThrow(StorageFullError);

  expect(summarizeStore(createTestStore({ storage }).store)).toEqual(AFTER_ACTION);
});
