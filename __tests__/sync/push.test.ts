import { RemoteError } from '../../src/sync/RemoteStore';
import { writeEntry } from '../support/recordWrites';
import { createTestAccount, syncInOrder, UID, type TestDevice } from './createTestAccount';

/** Replaces the device's next commit request with `handle`, which may send the original. */
function interceptCommit(device: TestDevice, handle: (send: () => Promise<void>) => Promise<void>) {
  const { commitWrites } = device.remote;
  jest
    .spyOn(device.remote, 'commitWrites')
    .mockImplementationOnce((version, writes) => handle(() => commitWrites(version, writes)));
}

const writeEntries = (count: number) =>
  Array.from({ length: count }, (_, index) => writeEntry(`entry-${index}`));

test('pushing an entry keeps the ledger, so that no screen recalculates', async () => {
  const { phone } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  const ledger = phone.store.getLedger();

  await phone.sync();

  expect(phone.store.getLedger()).toBe(ledger);
  expect(ledger.getEntry('lunch')?.revision).toBe(1);
});

test('an edit during its own push reaches the server', async () => {
  const { phone, tablet } = createTestAccount();
  phone.commit([writeEntry('lunch', { amountMinor: 100 })]);
  interceptCommit(phone, async send => {
    await send();
    phone.commit([writeEntry('lunch', { amountMinor: 200 })]);
  });

  await syncInOrder(phone, tablet);

  expect(tablet.getEntry('lunch')?.amountMinor).toBe(200);
  expect(phone.getState().pendingCount).toBe(0);
});

test('a push whose reply was lost is not written twice', async () => {
  const { phone, server } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  interceptCommit(phone, async send => {
    await send();
    throw new RemoteError('unavailable', 'reply lost');
  });
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unavailable' });
  server.takeUsage();

  expect(await phone.sync()).toBe('synced');

  expect(server.takeUsage().writeCount).toBe(0);
  expect(phone.getState().pendingCount).toBe(0);
});

test('a request that timed out and arrives late cannot overwrite a newer edit', async () => {
  const { phone, tablet } = createTestAccount();
  let sendLate = async () => {};
  phone.commit([writeEntry('lunch', { amountMinor: 100 })]);
  interceptCommit(phone, async send => {
    sendLate = send;
    throw new RemoteError('unavailable', 'timeout');
  });
  await expect(phone.sync()).rejects.toThrow('timeout');
  phone.commit([writeEntry('lunch', { amountMinor: 200 })]);
  await phone.sync();

  await expect(sendLate()).rejects.toMatchObject({ code: 'conflict' });

  await tablet.sync();
  expect(tablet.getEntry('lunch')?.amountMinor).toBe(200);
});

test.each(['conflict', 'denied'] as const)('a lost race reported as %s is retried', async code => {
  const { phone, tablet } = createTestAccount();
  phone.commit([writeEntry('from-phone')]);
  tablet.commit([writeEntry('from-tablet')]);
  interceptCommit(phone, async () => {
    await tablet.sync();
    throw new RemoteError(code, 'lost race');
  });

  expect(await phone.sync()).toBe('synced');

  expect(phone.listEntryIds()).toEqual(['from-phone', 'from-tablet']);
  expect(phone.getState().pendingCount).toBe(0);
});

test('endless conflicts end the run, so that the caller backs off', async () => {
  const { phone } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  jest.spyOn(phone.remote, 'commitWrites').mockRejectedValue(new RemoteError('conflict', 'race'));

  await expect(phone.sync()).rejects.toMatchObject({ code: 'conflict' });
});

test('one refused record does not block the others', async () => {
  const { phone, server } = createTestAccount();
  phone.commit(writeEntries(120));
  server.refuseWrites(({ record }) => record.id === 'entry-3');

  expect(await phone.sync()).toBe('rejected');

  expect(server.listDocuments(UID, 'entries')).toHaveLength(119);
  expect(phone.getState()).toMatchObject({ pendingCount: 1, lastSyncedAt: null });
});

test('a refused record is pushed once the server accepts it', async () => {
  const { phone, server } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  server.refuseWrites(() => true);
  await phone.sync();
  server.refuseWrites(() => false);

  expect(await phone.sync()).toBe('synced');

  expect(server.listDocuments(UID, 'entries')).toHaveLength(1);
});

test('a transaction has at most 50 writes', async () => {
  const { phone } = createTestAccount();
  const commitWrites = jest.spyOn(phone.remote, 'commitWrites');
  phone.commit(writeEntries(120));

  await phone.sync();

  expect(commitWrites.mock.calls.map(([, writes]) => writes.length)).toEqual([50, 50, 20]);
});

test("an action's records are pushed in one transaction", async () => {
  const { phone } = createTestAccount();
  const commitWrites = jest.spyOn(phone.remote, 'commitWrites');
  phone.commit(writeEntries(49));
  phone.commit([writeEntry('first'), writeEntry('second')]);

  await phone.sync();

  expect(commitWrites.mock.calls.map(([, writes]) => writes.length)).toEqual([49, 2]);
});

test('an expired session keeps a non-empty outbox for the next sign-in', async () => {
  const { phone, server, createDevice } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  server.setSessionExpired(UID, true);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthenticated' });
  phone.store.close();

  server.setSessionExpired(UID, false);
  const signedInAgain = createDevice(phone.storage);

  expect(signedInAgain.getState().pendingCount).toBe(1);
  expect(await signedInAgain.sync()).toBe('synced');
  expect(server.listDocuments(UID, 'entries')).toHaveLength(1);
});
