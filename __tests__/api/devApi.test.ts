import { LOOPBACK_HOST } from '../../dev/ports';
import { getStack } from '../../dev/server/stack';
import { runSync } from '../../src/sync/runSync';
import { createTestStore } from '../support/createTestStore';
import { createEmail } from '../support/emulator/admin';
import { createDevice, devApi } from '../support/emulator/device';

async function signInToDemo(profile, email = createEmail()) {
  const { auth, clients, createRemoteStore } = createDevice();
  await auth.verifyCode(email, (await devApi.prepareDemoAccount({ profile, email })).code);
  return createRemoteStore(clients.auth.currentUser.uid);
}

test.each([
  ['free', false],
  ['premium', true],
])('the %s demo account restores a year of readable records', async (profile, isPremium) => {
  const { store } = createTestStore();
  await runSync({ store, remote: await signInToDemo(profile) });
  expect(store.getLedger().months.length).toBeGreaterThanOrEqual(12);
  expect(store.state.getState()).toMatchObject({
    entitlement: { isPremium },
    unreadableRecordCount: 0,
  });
});

test('a second sign-in keeps the changes made to a demo account', async () => {
  const email = createEmail();
  const remote = await signInToDemo('free', email);
  const { data } = await remote.readDocument('settings', 'currency');
  const record = { ...data, value: 'BRL' };
  await remote.commitWrites(await remote.readUser(), [{ collection: 'settings', record }]);

  await devApi.prepareDemoAccount({ profile: 'free', email });

  expect((await remote.readDocument('settings', 'currency')).data.value).toBe('BRL');
});

test('expireSubscription ends premium', async () => {
  const email = createEmail();
  const remote = await signInToDemo('premium', email);
  await devApi.expireSubscription({ email });
  expect(await remote.readUser()).toMatchObject({ isPremium: false });
});

test('only the preview’s origin is served', async () => {
  const { ports } = getStack();
  const statuses = [];
  for (const origin of [`http://${LOOPBACK_HOST}:${ports.preview}`, 'https://other.test']) {
    const url = `http://${LOOPBACK_HOST}:${ports.devApi}/getLatestMail`;
    statuses.push((await fetch(url, { method: 'POST', headers: { origin }, body: '{}' })).status);
  }
  expect(statuses).toEqual([200, 403]);
});
