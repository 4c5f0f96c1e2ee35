// The fixtures are what a released app stored. Never regenerate them: add a pair for a new version.
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import type { MemoryAccount } from '../../dev/fakes/memoryRemoteStore';
import { calculateSafeToSpend } from '../../src/modules/figures/safeToSpend';
import { UnsupportedFormatError } from '../../src/store/account/errors';
import type { AccountStore } from '../../src/store/account/types';
import { createTestStore } from '../support/createTestStore';
import { readIndex, sumEntries } from '../support/indexModel';
import { listEntries } from '../support/listEntries';
import { createTestAccount, UID } from '../sync/createTestAccount';
import firestoreV1 from './fixtures/firestoreV1.json';
import phoneStoreV1 from './fixtures/phoneStoreV1.json';

/** 1,000 opening + 500 paid in - 45.50 spent - 200 rent - 30 tax paid. */
const SERVER_FIGURES = {
  balance: 1_224_50,
  billsDue: 200_00,
  taxHeld: 70_00,
  emergencyHeld: 75_00,
  safeToSpend: 879_50,
};
/** The phone also has an unsynced expense of 10, and one of 5 in a journal that a crash left. */
const PHONE_FIGURES = { ...SERVER_FIGURES, balance: 1_209_50, safeToSpend: 864_50 };

function getFigures(store: AccountStore) {
  const figures = Object.entries(calculateSafeToSpend(store.getLedger(), '2026-03-15'));
  return Object.fromEntries(figures.map(([name, figure]) => [name, figure.result]));
}

const openPhoneFixture = () =>
  createTestStore({ storage: createMemoryStorage(phoneStoreV1) }).store;

function loadServerFixture() {
  const account = createTestAccount();
  const pairs = Object.entries(firestoreV1.collections).map(([name, records]) => [
    name,
    new Map(records.map(data => [data.id, { id: data.id, revision: data.revision, data }])),
  ]);
  const backup: MemoryAccount = { user: firestoreV1.user, documents: Object.fromEntries(pairs) };
  account.server.restoreBackup(UID, backup, { shouldKeepEpoch: true });
  return account;
}

test('a phone store at format version 1 opens to its known figures', () => {
  expect(getFigures(openPhoneFixture())).toEqual(PHONE_FIGURES);
});

test('a phone store at format version 1 keeps its sync state', () => {
  expect(openPhoneFixture().state.getState()).toMatchObject({
    rebuild: null,
    hasRestored: true,
    pendingCount: 2,
    entitlement: { isPremium: true },
    smartTaxTable: { currency: 'BRL' },
  });
});

test('the index of format version 1 has every value that this release reads', () => {
  const ledger = openPhoneFixture().getLedger();

  expect(readIndex(ledger, ['rent'])).toEqual(sumEntries(listEntries(ledger)));
});

test('Firestore documents at format version 1 restore to their known figures', async () => {
  const { phone } = loadServerFixture();

  await phone.sync();

  expect(getFigures(phone.store)).toEqual(SERVER_FIGURES);
  expect(phone.getState().unreadableRecordCount).toBe(0);
});

test('an outbox at format version 1 reaches another device', async () => {
  const { tablet, createDevice } = loadServerFixture();

  await createDevice(createMemoryStorage(phoneStoreV1)).sync();
  await tablet.sync();

  expect(getFigures(tablet.store)).toEqual(PHONE_FIGURES);
});

test('a store from a later release is refused without a write', () => {
  const storage = createMemoryStorage({ ...phoneStoreV1, formatVersion: '2' });
  const writeSpies = [jest.spyOn(storage, 'set'), jest.spyOn(storage, 'remove')];

  expect(() => createTestStore({ storage })).toThrow(UnsupportedFormatError);

  writeSpies.forEach(spy => expect(spy).not.toHaveBeenCalled());
});
