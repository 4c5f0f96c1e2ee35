import { admin, createAccount, createEmail } from '../support/emulator/admin';
import { createDevice, createSignedInDevice, devApi } from '../support/emulator/device';
import { buildRecord } from '../support/emulator/sampleRecords';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Returns the growing list of reported users, once the SDK has loaded its stored session. */
async function observeUsers(device) {
  const users = [];
  device.auth.observeUser(user => users.push(user));
  await device.clients.auth.authStateReady();
  await new Promise(setImmediate);
  return users;
}

async function createObservedDevice(uid) {
  const device = await createSignedInDevice(uid);
  await observeUsers(device);
  return device;
}

test('the e-mailed code signs the user in', async () => {
  const email = createEmail();
  const device = createDevice();
  const users = await observeUsers(device);

  await device.auth.requestCode(email, 'en');
  await device.auth.verifyCode(email, (await devApi.getLatestMail({ email })).code);

  const { uid } = await admin.auth.getUserByEmail(email);
  expect(users).toEqual([null, { uid, email }]);
});

test('the mail arrives in the requested language', async () => {
  const email = createEmail();
  await createDevice().auth.requestCode(email, 'hi');
  expect((await devApi.getLatestMail({ email })).text).toContain('यह कोड Tideover ऐप में डालें');
});

test('a refusal keeps its reason', async () => {
  await expect(createDevice().auth.verifyCode(createEmail(), '123456')).rejects.toMatchObject({
    name: 'AuthError',
    reason: 'expiredCode',
  });
});

describe('after a restart', () => {
  test('the session still reaches the server', async () => {
    const { uid } = await createAccount();
    const device = await (await createObservedDevice(uid)).restart();
    expect(await device.createRemoteStore(uid).readUser()).toMatchObject({ revision: 0 });
  });

  test('the user is reported without waiting for the network', async () => {
    const account = await createAccount();
    const device = await (await createObservedDevice(account.uid)).restart();
    const listener = jest.fn();
    device.auth.observeUser(listener);
    expect(listener.mock.calls).toEqual([[account]]);
    await device.clients.auth.authStateReady();
  });

  test('the user stays signed in while offline', async () => {
    const account = await createAccount();
    const device = await createObservedDevice(account.uid);
    // The SDK does not clear its timeout after a failed request, which would keep Jest running.
    jest.useFakeTimers({ advanceTimers: true });
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    expect(await observeUsers(await device.restart())).toEqual([account]);
  });

  test('a user who signed out stays signed out', async () => {
    const device = await createObservedDevice((await createAccount()).uid);
    await device.auth.signOut();
    expect(await observeUsers(await device.restart())).toEqual([null]);
  });

  test('a user whose account was deleted is signed out', async () => {
    const account = await createAccount();
    const device = await createObservedDevice(account.uid);
    await admin.auth.deleteUser(account.uid);
    expect(await observeUsers(await device.restart())).toEqual([account, null]);
  });
});

test('a second device cannot recreate anything after the account is deleted', async () => {
  const { uid } = await createAccount();
  const secondRemote = (await createSignedInDevice(uid)).createRemoteStore(uid);
  const version = await secondRemote.readUser();

  await (await createSignedInDevice(uid)).auth.deleteAccount();

  const writes = [{ collection: 'entries', record: buildRecord('entries') }];
  await expect(secondRemote.commitWrites(version, writes)).rejects.toThrow();
  expect(await secondRemote.countDocuments('entries', 0)).toBe(0);
  expect(await secondRemote.readUser()).toBeNull();
});
