import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { getStack } from '../../dev/server/stack';
import { createEmail } from '../support/emulator/admin';
import { createDevice, devApi } from '../support/emulator/device';
import { buildRecord } from '../support/emulator/sampleRecords';
import { getWrongCode } from './auth/authFunctions';

const AMOUNT_MINOR = 98_765_432_109;
const JWT_PREFIX = 'eyJ';

function readLog() {
  return readFile(getStack().emulatorLogPath, 'utf8');
}

test('the logs from sign-up to deletion hold no code, token, address or amount', async () => {
  const initialLength = (await readLog()).length;
  const email = createEmail();
  const { auth, clients, createRemoteStore } = createDevice();

  await auth.requestCode(email, 'en');
  const { code } = await devApi.getLatestMail({ email });
  await expect(auth.verifyCode(email, getWrongCode(code))).rejects.toThrow('wrongCode');
  await auth.verifyCode(email, code);
  const remote = createRemoteStore(clients.auth.currentUser.uid);
  const record = buildRecord('entries', { amountMinor: AMOUNT_MINOR });
  await remote.commitWrites(await remote.readUser(), [{ collection: 'entries', record }]);
  await auth.deleteAccount();

  let log = '';
  while (!/Finished .*deleteAccount/.test(log)) {
    await delay(50);
    log = (await readLog()).slice(initialLength);
  }
  // The lookbehind skips the digits of the logged durations.
  expect(log).not.toMatch(new RegExp(`(?<![\\d.])${code}\\b`));
  expect([JWT_PREFIX, email, `${AMOUNT_MINOR}`].filter(text => log.includes(text))).toEqual([]);
});
