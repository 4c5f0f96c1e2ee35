import { writeEntry, writeSetting, writeStream } from '../support/recordWrites';
import { createTestAccount, syncInOrder } from './createTestAccount';

/** Twelve documents: a stream, ten entries and a setting. */
async function createFilledAccount() {
  const account = createTestAccount();
  account.phone.commit([
    writeStream('client'),
    writeSetting('onboardingDate', '2026-03-01'),
    ...Array.from({ length: 10 }, (_, index) => writeEntry(`entry-${index}`)),
  ]);
  await account.phone.sync();
  return account;
}

/** The tablet goes offline after the stream and the first four entries. */
async function interruptRestore() {
  const account = await createFilledAccount();
  const { tablet, server } = account;
  const run = tablet.sync({
    pageSize: 4,
    onProgress: ({ restoredCount }) => server.setOffline(restoredCount === 5),
  });
  await expect(run).rejects.toMatchObject({ code: 'unavailable' });
  server.setOffline(false);
  return account;
}

test('a first restore reports its progress in documents', async () => {
  const { tablet } = await createFilledAccount();
  const onProgress = jest.fn();

  await tablet.sync({ pageSize: 4, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 5, 9, 11, 12].map(restoredCount => ({ restoredCount, totalCount: 12 })),
  );
  expect(tablet.getState().hasRestored).toBe(true);
});

test('a new account counts as restored after its first sync', async () => {
  const { phone } = createTestAccount();

  await phone.sync();

  expect(phone.getState().hasRestored).toBe(true);
});

test('an interrupted first restore does not count as restored', async () => {
  const { tablet, createDevice } = await interruptRestore();

  expect(createDevice(tablet.storage).getState().hasRestored).toBe(false);
});

test('an interrupted first restore resumes at its last page after a restart', async () => {
  const { tablet, createDevice } = await interruptRestore();
  const restarted = createDevice(tablet.storage);
  const onProgress = jest.fn();

  await restarted.sync({ pageSize: 4, onProgress });

  expect(onProgress.mock.calls.map(([progress]) => progress.restoredCount)).toEqual([5, 9, 11, 12]);
  expect(restarted.listEntryIds()).toHaveLength(10);
});

test('a resumed restore gets changes to the collections that it had finished', async () => {
  const { phone, tablet } = await interruptRestore();
  phone.commit([writeStream('client', 'Renamed')]);

  await syncInOrder(phone, tablet);

  expect(tablet.store.getLedger().streams).toMatchObject([{ name: 'Renamed' }]);
});

test('records overwritten between two pages are not skipped', async () => {
  const { phone, tablet } = await createFilledAccount();
  const { readPage } = tablet.remote;
  jest.spyOn(tablet.remote, 'readPage').mockImplementation(async query => {
    if (query.startAfter?.id === 'entry-3') {
      const edits = ['entry-0', 'entry-4'].map(id => writeEntry(id, { note: 'edited' }));
      phone.commit([...edits, writeStream('client', 'Renamed')]);
      await phone.sync();
    }
    return readPage(query);
  });

  await tablet.sync({ pageSize: 4 });
  await tablet.sync();

  expect(tablet.listEntryIds()).toHaveLength(10);
  expect(['entry-0', 'entry-4'].map(id => tablet.getEntry(id)?.note)).toEqual(['edited', 'edited']);
  expect(tablet.store.getLedger().streams).toMatchObject([{ name: 'Renamed' }]);
});
