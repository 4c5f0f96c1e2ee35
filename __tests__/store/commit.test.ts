import { InvalidRecordError, StoreUnavailableError } from '../../src/store/account/errors';
import { createTestStore } from '../support/createTestStore';
import { deleteEntry, writeEntry, writeSetting, writeStream } from '../support/recordWrites';

test('saved records and the pending count survive a restart', () => {
  const { store, storage } = createTestStore();
  store.commit([writeEntry('lunch'), writeStream('client'), writeSetting('currency', 'BRL')]);

  const { ledger, pendingCount } = createTestStore({ storage }).store.state.getState();

  expect(ledger.getEntry('lunch')).toEqual(store.getLedger().getEntry('lunch'));
  expect(ledger).toMatchObject({ streams: [{ id: 'client' }], settings: { currency: 'BRL' } });
  expect(pendingCount).toBe(3);
});

test('an edit keeps createdAt and sets updatedAt to the current time', () => {
  const { store, clock } = createTestStore({ now: '1970-01-01T00:00:01Z' });
  store.commit([writeEntry('lunch')]);
  clock.setNow(5_000);

  store.commit([writeEntry('lunch', { note: 'edited' })]);

  expect(store.getLedger().getEntry('lunch')).toMatchObject({ createdAt: 1_000, updatedAt: 5_000 });
});

test('an edit increases updatedAt when the clock went back', () => {
  const { store, clock } = createTestStore({ now: '1970-01-01T00:00:05Z' });
  store.commit([writeEntry('lunch')]);
  clock.setNow(1_000);

  store.commit([writeEntry('lunch', { note: 'edited' })]);

  expect(store.getLedger().getEntry('lunch')?.updatedAt).toBe(5_001);
});

test('records created in one millisecond keep their order', () => {
  const { store } = createTestStore();

  store.commit([writeStream('c'), writeStream('a')]);
  store.commit([writeStream('b')]);

  expect(store.getLedger().streams.map(stream => stream.id)).toEqual(['c', 'a', 'b']);
});

test.each([
  ['saving the same fields again', writeEntry('lunch')],
  ['deleting a deleted record', deleteEntry('deleted')],
  ['deleting an unknown record', deleteEntry('unknown')],
])('%s writes nothing', (_, write) => {
  const { store, storage } = createTestStore();
  store.commit([writeEntry('lunch'), writeEntry('deleted'), deleteEntry('deleted')]);
  const state = store.state.getState();
  const setValue = jest.spyOn(storage, 'set');

  store.commit([write]);

  expect(setValue).not.toHaveBeenCalled();
  expect(store.state.getState()).toBe(state);
});

test('a record edited twice is pending once', () => {
  const { store } = createTestStore();

  store.commit([writeEntry('lunch')]);
  store.commit([writeEntry('lunch', { note: 'edited' })]);

  expect(store.state.getState().pendingCount).toBe(1);
});

test('one invalid write rejects the whole action and names the field', () => {
  const { store } = createTestStore();

  const commitWrites = () =>
    store.commit([writeStream('client'), writeEntry('a', { amountMinor: 1.5 })]);

  expect(commitWrites).toThrow(
    new InvalidRecordError({ collection: 'entries', id: 'a' }, ['amountMinor']),
  );
  expect(store.getLedger().streams).toEqual([]);
});

test('what an action did not change keeps its identity', () => {
  const { store } = createTestStore();
  store.commit([writeStream('client'), writeEntry('february', { date: '2026-02-01' })]);
  const { streams, settings, months, getEntry, getDays } = store.getLedger();
  const [entry, days] = [getEntry('february'), getDays('2026-02')];

  store.commit([writeEntry('march')]);

  const ledger = store.getLedger();
  expect(ledger.streams).toBe(streams);
  expect(ledger.settings).toBe(settings);
  expect(ledger.months[0]).toBe(months[0]);
  expect(ledger.getDays('2026-02')).toBe(days);
  expect(ledger.getEntry('february')).toBe(entry);
});

test('opening reads no entry and no day', () => {
  const { store, storage } = createTestStore();
  store.commit([writeEntry('lunch')]);
  const getString = jest.spyOn(storage, 'getString');

  createTestStore({ storage });

  expect(getString.mock.calls.filter(([key]) => /entries|days/.test(key))).toEqual([]);
});

test('a closed store refuses writes', () => {
  const { store } = createTestStore();

  store.close();

  expect(() => store.commit([writeEntry('lunch')])).toThrow(StoreUnavailableError);
});

test('hasEntry is true only for a live entry', () => {
  const { store } = createTestStore();
  store.commit([writeEntry('live'), writeEntry('deleted')]);
  store.commit([deleteEntry('deleted')]);

  expect(['live', 'deleted', 'unknown'].map(store.getLedger().hasEntry)).toEqual([
    true,
    false,
    false,
  ]);
});
