import { StorageFullError } from '../../src/store/account/errors';
import { RemoteError } from '../../src/sync/RemoteStore';
import { writeEntry } from '../support/recordWrites';
import { createTestAccount, syncInOrder, UID } from './createTestAccount';

test('an idle sync keeps the ledger, so nothing is recalculated', async () => {
  const { phone } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  await phone.sync();
  const ledger = phone.store.getLedger();

  await phone.sync();

  expect(phone.store.getLedger()).toBe(ledger);
});

test('the time of the last sync survives a restart', async () => {
  const { phone, createDevice } = createTestAccount();

  await phone.sync();

  expect(createDevice(phone.storage).getState().lastSyncedAt).toBe(phone.clock.getNow().getTime());
});

test('concurrent calls push each record once', async () => {
  const { phone } = createTestAccount();
  const commitWrites = jest.spyOn(phone.remote, 'commitWrites');
  phone.commit([writeEntry('lunch')]);

  const outcomes = await Promise.all([phone.sync(), phone.sync(), phone.sync()]);

  expect(outcomes).toEqual(['synced', 'synced', 'synced']);
  expect(commitWrites).toHaveBeenCalledTimes(1);
});

test('a call during a run sees what changed on the server before that call', async () => {
  const { phone, server } = createTestAccount();
  const { readUser } = phone.remote;
  let laterRun: Promise<unknown> | undefined;
  jest.spyOn(phone.remote, 'readUser').mockImplementationOnce(async () => {
    const user = await readUser();
    server.setPremium(UID, true);
    laterRun = phone.sync();
    return user;
  });

  await phone.sync();
  await laterRun;

  expect(phone.getState().entitlement.isPremium).toBe(true);
});

test('closing the store ends a run without another storage write', async () => {
  const { phone, tablet } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  await phone.sync();
  const setValue = jest.spyOn(tablet.storage, 'set');

  const outcome = await tablet.sync({
    onProgress() {
      tablet.store.close();
      setValue.mockClear();
    },
  });

  expect(outcome).toBe('closed');
  expect(setValue).not.toHaveBeenCalled();
});

test('a denied read pauses sync', async () => {
  const { phone } = createTestAccount();
  jest.spyOn(phone.remote, 'readUser').mockRejectedValue(new RemoteError('denied', 'rules'));

  expect(await phone.sync()).toBe('rejected');
});

test('a full disk during a pull does not advance the cursor', async () => {
  const { phone, tablet } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  await syncInOrder(tablet, phone);
  tablet.storage.failAfterWrites(0);
  await expect(tablet.sync()).rejects.toThrow(StorageFullError);
  tablet.storage.failAfterWrites(Infinity);

  await tablet.sync();

  expect(tablet.listEntryIds()).toEqual(['lunch']);
});
