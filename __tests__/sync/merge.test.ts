import { deleteEntry, writeEntry, writeSetting } from '../support/recordWrites';
import { createTestAccount, syncInOrder } from './createTestAccount';

async function createSharedEntry() {
  const account = createTestAccount();
  account.phone.commit([writeEntry('lunch', { amountMinor: 100 })]);
  await syncInOrder(account.phone, account.tablet);
  return account;
}

test("an offline entry uploaded after another device's pull reaches that device", async () => {
  const { phone, tablet } = createTestAccount();
  phone.clock.setNow('2026-03-15T10:00');
  phone.commit([writeEntry('written-offline')]);
  tablet.clock.setNow('2026-03-15T11:00');
  tablet.commit([writeEntry('written-online')]);

  await syncInOrder(tablet, phone, tablet);

  expect(tablet.listEntryIds()).toEqual(['written-offline', 'written-online']);
});

test('the later of two edits wins even when it is pushed first', async () => {
  const { phone, tablet } = await createSharedEntry();
  phone.clock.setNow('2026-03-16T10:00');
  phone.commit([writeEntry('lunch', { amountMinor: 200 })]);
  tablet.clock.setNow('2026-03-16T11:00');
  tablet.commit([writeEntry('lunch', { amountMinor: 300 })]);

  await syncInOrder(tablet, phone, tablet);

  expect([phone, tablet].map(device => device.getEntry('lunch')?.amountMinor)).toEqual([300, 300]);
});

test("the server's copy wins a tie", async () => {
  const { phone, tablet } = await createSharedEntry();
  phone.commit([writeEntry('lunch', { amountMinor: 200 })]);
  tablet.commit([writeEntry('lunch', { amountMinor: 300 })]);

  await syncInOrder(phone, tablet, phone);

  expect([phone, tablet].map(device => device.getEntry('lunch')?.amountMinor)).toEqual([200, 200]);
});

test('a clock that is a year ahead does not freeze a record', async () => {
  const { phone, tablet } = await createSharedEntry();
  phone.clock.setNow('2027-03-15T12:00');
  phone.commit([writeEntry('lunch', { amountMinor: 200 })]);
  await syncInOrder(phone, tablet);

  tablet.commit([writeEntry('lunch', { amountMinor: 300 })]);
  await syncInOrder(tablet, phone);

  expect(phone.getEntry('lunch')?.amountMinor).toBe(300);
});

test('a stale device does not bring back a deleted entry', async () => {
  const { phone, tablet } = await createSharedEntry();
  phone.commit([deleteEntry('lunch')]);
  tablet.commit([writeEntry('dinner')]);

  await syncInOrder(phone, tablet, phone);

  expect([phone.listEntryIds(), tablet.listEntryIds()]).toEqual([['dinner'], ['dinner']]);
});

test('two settings changed on two devices are both kept', async () => {
  const { phone, tablet } = createTestAccount();
  phone.commit([writeSetting('taxRateBps', 2_500)]);
  tablet.commit([writeSetting('currency', 'BRL')]);

  await syncInOrder(phone, tablet, phone);

  for (const { store } of [phone, tablet]) {
    expect(store.getLedger().settings).toMatchObject({ taxRateBps: 2_500, currency: 'BRL' });
  }
});

test('an entry moved to another month on one device is counted once on the other', async () => {
  const { phone, tablet } = await createSharedEntry();
  phone.commit([writeEntry('lunch', { amountMinor: 100, date: '2026-01-31' })]);

  await syncInOrder(phone, tablet);

  expect(tablet.store.getLedger().months).toMatchObject([{ month: '2026-01', spendingMinor: 100 }]);
});
