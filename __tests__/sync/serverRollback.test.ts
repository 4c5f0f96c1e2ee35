import { StorageFullError } from '../../src/store/account/errors';
import { deleteEntry, writeEntry } from '../support/recordWrites';
import { createTestAccount, syncInOrder, UID } from './createTestAccount';

/** The backup has `edited` and `deleted`. Afterwards the phone edits, deletes and adds an entry. */
async function createOutdatedBackup() {
  const account = createTestAccount();
  const { phone, server } = account;
  phone.commit([writeEntry('deleted'), writeEntry('edited'), writeEntry('unchanged')]);
  await phone.sync();
  const backup = server.createBackup(UID);
  phone.commit([
    deleteEntry('deleted'),
    writeEntry('edited', { note: 'new' }),
    writeEntry('added'),
  ]);
  await phone.sync();
  return { ...account, backup };
}

test('an empty server clears nothing and gets every record again', async () => {
  const { phone, server } = await createOutdatedBackup();
  server.deleteUser(UID);
  server.createUser(UID);

  await phone.sync();

  expect(phone.listEntryIds()).toEqual(['added', 'edited', 'unchanged']);
  expect(server.listDocuments(UID, 'entries')).toHaveLength(4);
});

test.each([
  ['a new epoch', false],
  ['its old epoch', true],
])('a server rolled back with %s gets the changes it lost', async (_, shouldKeepEpoch) => {
  const { phone, tablet, server, backup } = await createOutdatedBackup();
  server.restoreBackup(UID, backup, { shouldKeepEpoch });

  await syncInOrder(phone, tablet);

  expect(tablet.listEntryIds()).toEqual(['added', 'edited', 'unchanged']);
  expect(tablet.getEntry('edited')?.note).toBe('new');
});

test('records that the backup has are not written again', async () => {
  const { phone, server, backup } = await createOutdatedBackup();
  server.restoreBackup(UID, backup);
  const commitWrites = jest.spyOn(phone.remote, 'commitWrites');

  await phone.sync();

  const ids = commitWrites.mock.calls.flatMap(([, writes]) => writes.map(write => write.record.id));
  expect(ids.sort()).toEqual(['added', 'deleted', 'edited']);
});

test('a rollback is noticed after another device has pushed past the old cursor', async () => {
  const { phone, tablet, server, backup } = await createOutdatedBackup();
  server.restoreBackup(UID, backup);
  for (const id of ['first', 'second']) {
    tablet.commit([writeEntry(id)]);
    await tablet.sync();
  }

  await syncInOrder(phone, tablet);

  const expectedIds = ['added', 'edited', 'first', 'second', 'unchanged'];
  expect([phone.listEntryIds(), tablet.listEntryIds()]).toEqual([expectedIds, expectedIds]);
});

test('a rollback during a pull overwrites nothing newer', async () => {
  const { phone, tablet, server, backup } = await createOutdatedBackup();
  await tablet.sync({
    onProgress: ({ restoredCount }) => restoredCount > 0 && server.restoreBackup(UID, backup),
  });

  await syncInOrder(tablet, phone);

  expect(server.listDocuments(UID, 'entries')).toHaveLength(4);
  expect(tablet.getEntry('edited')?.note).toBe('new');
});

test('a crash while queueing the records starts the recovery again', async () => {
  const { phone, tablet, server, backup, createDevice } = await createOutdatedBackup();
  server.restoreBackup(UID, backup, { shouldKeepEpoch: true });
  phone.storage.failAfterWrites(1);
  await expect(phone.sync()).rejects.toThrow(StorageFullError);
  phone.storage.failAfterWrites(Infinity);
  tablet.commit([writeEntry('later')]);

  await syncInOrder(tablet, createDevice(phone.storage), tablet);

  expect(tablet.listEntryIds()).toEqual(['added', 'edited', 'later', 'unchanged']);
});

test('a missing user document pauses sync and keeps local data', async () => {
  const { phone, server } = await createOutdatedBackup();
  phone.commit([writeEntry('unsynced')]);
  server.deleteUser(UID);

  expect(await phone.sync()).toBe('accountMissing');

  expect(phone.listEntryIds()).toEqual(['added', 'edited', 'unchanged', 'unsynced']);
  expect(phone.getState().pendingCount).toBe(1);
});
