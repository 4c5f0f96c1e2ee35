import { runSync } from '../../src/sync/runSync';
import { createTestStore } from '../support/createTestStore';
import { createAccount } from '../support/emulator/admin';
import { createSignedInDevice } from '../support/emulator/device';
import { deleteEntry, writeEntry, writeSetting } from '../support/recordWrites';

let phone;
let tablet;

async function createSyncingDevice(uid) {
  const remote = (await createSignedInDevice(uid)).createRemoteStore(uid);
  const { store, clock } = createTestStore();
  return { store, clock, sync: () => runSync({ store, remote, pageSize: 25 }) };
}

function listEntries({ store }) {
  const ledger = store.getLedger();
  const ids = ledger.getDays('2026-03').flatMap(day => day.entryIds);
  return ids.sort().map(id => ledger.getEntry(id));
}

function writeEntries(prefix, entryCount) {
  return Array.from({ length: entryCount }, (_, index) => writeEntry(`${prefix}-${index}`));
}

async function syncBothDevices() {
  for (const device of [phone, tablet, phone]) expect(await device.sync()).toBe('synced');
}

beforeEach(async () => {
  const { uid } = await createAccount();
  phone = await createSyncingDevice(uid);
  tablet = await createSyncingDevice(uid);
});

test('two devices that push at the same time end with all entries', async () => {
  phone.store.commit(writeEntries('phone', 60));
  tablet.store.commit(writeEntries('tablet', 60));

  await Promise.all([phone.sync(), tablet.sync()]);
  await syncBothDevices();

  expect(listEntries(phone)).toHaveLength(120);
  expect(listEntries(tablet)).toEqual(listEntries(phone));
});

test('the later edit and a deletion reach both devices', async () => {
  phone.store.commit([writeEntry('edited'), writeEntry('deleted')]);
  await syncBothDevices();
  phone.clock.setNow('2026-03-15T14:00:00');
  phone.store.commit([writeEntry('edited', { note: 'Later ☕ चाय' })]);
  tablet.clock.setNow('2026-03-15T13:00:00');
  tablet.store.commit([writeEntry('edited', { note: 'Earlier' }), deleteEntry('deleted')]);

  await syncBothDevices();

  expect(listEntries(tablet)).toMatchObject([{ id: 'edited', note: 'Later ☕ चाय' }]);
  expect(listEntries(phone)).toEqual(listEntries(tablet));
});

test('two settings changed on two devices are both kept', async () => {
  phone.store.commit([writeSetting('currency', 'BRL')]);
  tablet.store.commit([writeSetting('taxRateBps', 2_000)]);

  await syncBothDevices();

  for (const { store } of [phone, tablet]) {
    expect(store.getLedger().settings).toMatchObject({ currency: 'BRL', taxRateBps: 2_000 });
  }
});
