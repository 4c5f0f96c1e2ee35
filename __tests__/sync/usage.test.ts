// The source of the read and write counts in docs/sync.md.
import { writeEntry, writeSetting } from '../support/recordWrites';
import { createTestAccount, syncInOrder, type TestDevice } from './createTestAccount';

async function createSyncedAccount() {
  const account = createTestAccount();
  account.phone.commit([writeSetting('onboardingDate', '2026-03-01')]);
  await syncInOrder(account.phone, account.tablet);
  account.server.takeUsage();
  return account;
}

async function saveAndSync(device: TestDevice, id: string) {
  device.commit([writeEntry(id)]);
  await device.sync();
}

/** Opens the app four times and saves an entry on three of them. */
async function simulateDay(device: TestDevice) {
  await device.sync();
  for (const id of ['morning', 'noon', 'evening']) {
    await device.sync();
    await saveAndSync(device, id);
  }
}

test('an idle sync is one read', async () => {
  const { phone, server } = await createSyncedAccount();

  await phone.sync();

  expect(server.takeUsage()).toEqual({ readCount: 1, writeCount: 0 });
});

test('pushing one entry is three reads and two writes', async () => {
  const { phone, server } = await createSyncedAccount();

  await saveAndSync(phone, 'lunch');

  expect(server.takeUsage()).toEqual({ readCount: 3, writeCount: 2 });
});

test('pulling one entry is nine reads', async () => {
  const { phone, tablet, server } = await createSyncedAccount();
  await saveAndSync(phone, 'lunch');
  server.takeUsage();

  await tablet.sync();

  expect(server.takeUsage()).toEqual({ readCount: 9, writeCount: 0 });
});

test('an active day on one device is 13 reads and 6 writes', async () => {
  const { phone, server } = await createSyncedAccount();

  await simulateDay(phone);

  expect(server.takeUsage()).toEqual({ readCount: 13, writeCount: 6 });
});

test('opening a second device once that day makes it 24 reads', async () => {
  const { phone, tablet, server } = await createSyncedAccount();

  await simulateDay(phone);
  await tablet.sync();

  expect(server.takeUsage()).toEqual({ readCount: 24, writeCount: 6 });
});

test('restoring 1,000 entries is 1,017 reads', async () => {
  const { phone, server, createDevice } = await createSyncedAccount();
  phone.commit(Array.from({ length: 1_000 }, (_, index) => writeEntry(`entry-${index}`)));
  await phone.sync();
  server.takeUsage();

  await createDevice().sync();

  expect(server.takeUsage()).toEqual({ readCount: 1_017, writeCount: 0 });
});
