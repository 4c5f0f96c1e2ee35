import { createAccount } from '../support/emulator/admin';
import { createSignedInDevice } from '../support/emulator/device';
import { buildRecord } from '../support/emulator/sampleRecords';

let account;
let device;

beforeEach(async () => {
  account = await createAccount();
  device = await createSignedInDevice(account.uid);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const AUTH_REQUESTS = {
  requestCode: () => device.auth.requestCode(account.email, 'en'),
  verifyCode: () => device.auth.verifyCode(account.email, '123456'),
  deleteAccount: () => device.auth.deleteAccount(),
};

function readUser() {
  return device.createRemoteStore(account.uid).readUser();
}

/** Returns what `sendRequest` has rejected with after `durationMs` without a reply. */
async function getErrorAfterSilence(durationMs, sendRequest) {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const onError = jest.fn();
  sendRequest().catch(onError);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onError.mock.lastCall?.[0];
}

test.each(Object.keys(AUTH_REQUESTS))('%s times out after 15 seconds', async name => {
  const error = await getErrorAfterSilence(15_000, AUTH_REQUESTS[name]);
  expect(error).toMatchObject({ name: 'AuthError', reason: 'timeout' });
});

test('a request does not time out early', async () => {
  expect(await getErrorAfterSilence(14_999, AUTH_REQUESTS.requestCode)).toBeUndefined();
});

test('the timeout of a callable includes the refresh of an expired ID token', async () => {
  const error = await getErrorAfterSilence(15_000, () => {
    jest.setSystemTime(Date.now() + 2 * 60 * 60_000);
    return device.callFunction('deleteAccount');
  });
  expect(error).toMatchObject({ name: 'CallableError', reason: 'timeout' });
});

test('a Firestore request without a reply becomes unavailable', async () => {
  const error = await getErrorAfterSilence(15_000, readUser);
  expect(error).toMatchObject({ name: 'RemoteError', code: 'unavailable' });
});

test.each(Object.keys(AUTH_REQUESTS))('%s is unavailable while offline', async name => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await expect(AUTH_REQUESTS[name]()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('a refused write puts no record in the device log', async () => {
  const warn = jest.spyOn(console, 'warn');
  const remote = device.createRemoteStore(account.uid);
  const write = { collection: 'entries', record: buildRecord('entries', { amountMinor: -1 }) };

  const commit = remote.commitWrites(await remote.readUser(), [write]);

  await expect(commit).rejects.toMatchObject({ code: 'denied' });
  expect(warn).not.toHaveBeenCalled();
});
