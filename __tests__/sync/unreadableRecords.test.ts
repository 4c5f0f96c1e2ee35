import { writeEntry, writeSetting } from '../support/recordWrites';
import { createTestAccount, syncInOrder, UID } from './createTestAccount';

test.each([
  ['corrupt', '{"id":"lun'],
  ['missing', undefined],
])('a %s local record is reported and pulled again', async (_, value) => {
  const { phone, createDevice } = createTestAccount();
  phone.commit([writeEntry('lunch', { amountMinor: 100 }), writeEntry('dinner')]);
  await phone.sync();
  if (value) phone.storage.set('records/entries/lunch', value);
  else phone.storage.remove('records/entries/lunch');
  const restarted = createDevice(phone.storage);
  restarted.store.getLedger().getDays('2026-03');
  expect(restarted.getEntry('lunch')).toBeUndefined();
  await restarted.store.waitUntilReady();
  expect(restarted.getState().unreadableRecordCount).toBe(1);

  await restarted.sync();

  expect(restarted.getEntry('lunch')?.amountMinor).toBe(100);
  expect(restarted.store.getLedger().months).toMatchObject([{ spendingMinor: 1_100 }]);
  expect(restarted.getState().unreadableRecordCount).toBe(0);
});

test('a record lost together with the index is pulled again', async () => {
  const { phone, createDevice } = createTestAccount();
  phone.commit([writeEntry('lunch')]);
  await phone.sync();
  phone.storage.remove('records/entries/lunch');
  phone.storage.remove('index/months');
  const restarted = createDevice(phone.storage);

  await restarted.sync();

  expect(restarted.listEntryIds()).toEqual(['lunch']);
});

test('a corrupt record that the push finds does not block the others', async () => {
  const { phone, server } = createTestAccount();
  phone.commit([writeEntry('lunch'), writeEntry('dinner')]);
  phone.storage.set('records/entries/lunch', 'garbage');

  expect(await phone.sync()).toBe('synced');

  expect(server.listDocuments(UID, 'entries')).toMatchObject([{ id: 'dinner' }]);
  expect(phone.getState()).toMatchObject({ pendingCount: 0, unreadableRecordCount: 1 });
});

test('a record saved over a corrupt one is merged before it is pushed', async () => {
  const { phone, tablet, createDevice } = createTestAccount();
  tablet.clock.setNow('2027-03-15T12:00');
  tablet.commit([writeSetting('currency', 'BRL')]);
  await syncInOrder(tablet, phone);
  phone.storage.set('records/settings/currency', 'garbage');
  const restarted = createDevice(phone.storage);
  await restarted.store.waitUntilReady();
  restarted.commit([writeSetting('currency', 'INR')]);

  await syncInOrder(restarted, tablet);

  expect(restarted.store.getLedger().settings).toEqual(tablet.store.getLedger().settings);
});

test('a corrupt sync state loses no unsynced record', async () => {
  const { phone, tablet, createDevice } = createTestAccount();
  phone.commit([writeEntry('synced')]);
  await phone.sync();
  phone.commit([writeEntry('unsynced')]);
  phone.storage.set('syncState', '{}');

  await syncInOrder(createDevice(phone.storage), tablet);

  expect(tablet.listEntryIds()).toEqual(['synced', 'unsynced']);
});

test('an invalid remote record is reported and does not block sync', async () => {
  const { phone, tablet, server } = createTestAccount();
  server.putDocument(UID, 'entries', 'invalid', { amountMinor: 'ten' });
  phone.commit([writeEntry('lunch')]);
  await phone.sync();

  expect(await tablet.sync()).toBe('synced');

  expect(tablet.listEntryIds()).toEqual(['lunch']);
  expect(tablet.getState().unreadableRecordCount).toBe(1);
});

test('an invalid remote record does not replace the local copy', async () => {
  const { phone, server } = createTestAccount();
  phone.commit([writeEntry('lunch', { amountMinor: 100 })]);
  await phone.sync();
  server.putDocument(UID, 'entries', 'lunch', { updatedAt: 9e15, amountMinor: -1 });

  await phone.sync();

  expect(phone.getEntry('lunch')?.amountMinor).toBe(100);
});

test('saving over an invalid remote record ends its report', async () => {
  const { phone, server } = createTestAccount();
  server.putDocument(UID, 'entries', 'lunch', {});
  await phone.sync();
  phone.commit([writeEntry('lunch')]);

  await phone.sync();

  expect(phone.getState().unreadableRecordCount).toBe(0);
});

test('an invalid remote record is read again once a day', async () => {
  const { phone, server } = createTestAccount();
  server.putDocument(UID, 'entries', 'invalid', {});
  const readDocument = jest.spyOn(phone.remote, 'readDocument');
  await syncInOrder(phone, phone);
  phone.clock.setNow('2026-03-16T13:00');

  await syncInOrder(phone, phone);

  expect(readDocument).toHaveBeenCalledTimes(1);
});

test('a dismissed report stays dismissed', async () => {
  const { phone, server } = createTestAccount();
  server.putDocument(UID, 'entries', 'invalid', {});
  await phone.sync();
  phone.store.dismissUnreadableRecords();
  phone.clock.setNow('2026-03-17T12:00');

  await phone.sync();

  expect(phone.getState().unreadableRecordCount).toBe(0);
});
