import { computeKeyedHash } from '../../../functions/src/auth/context';
import { admin, createAccount, createEmail } from '../../support/emulator/admin';
import { createCallerAddress, getOutcome, MINUTE_MS, setUpAuthFunctions } from './authFunctions';

let server;

beforeEach(() => {
  server = setUpAuthFunctions();
});

async function countAccepted(requestCount, sendRequest) {
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    if ((await getOutcome(sendRequest(index))) === 'accepted') acceptedCount += 1;
  }
  return acceptedCount;
}

test('the mail goes to the normalized address', async () => {
  const email = createEmail();
  await server.requestCode({ email: ` ${email.toUpperCase()} ` });
  expect(server.mails.map(mail => mail.to)).toEqual([email]);
});

test('the stored record holds neither the code nor the address', async () => {
  const email = createEmail();
  const code = await server.receiveCode(email);
  const record = await admin.firestore.doc(`signInCodes/${computeKeyedHash(admin, email)}`).get();
  expect(record.data()).toEqual({
    codeHash: computeKeyedHash(admin, email, code),
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test('the reply is the same whether or not the account exists', async () => {
  const { email } = await createAccount();
  const replies = [
    await server.requestCode({ email }),
    await server.requestCode({ email: createEmail() }),
  ];
  expect(replies).toEqual([undefined, undefined]);
});

test('requesting a code creates no account', async () => {
  const email = createEmail();
  await server.requestCode({ email });
  await expect(admin.auth.getUserByEmail(email)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test.each([
  { email: 'a@tideover.test\r\nBcc: b@tideover.test' },
  { email: 'a@tideover.test, b@tideover.test' },
  { email: ['a@tideover.test'] },
  {},
  null,
])('%j is refused without a mail', async data => {
  expect(await getOutcome(server.requestCode(data))).toBe('invalidEmail');
  expect(server.mails).toEqual([]);
});

describe('rate limits', () => {
  test('a flood for one address sends five mails', async () => {
    const email = createEmail();
    const outcomes = await Promise.all(
      Array.from({ length: 12 }, () => getOutcome(server.requestCode({ email }))),
    );
    expect(server.mails).toHaveLength(5);
    expect(outcomes.filter(outcome => outcome === 'rateLimited')).toHaveLength(7);
  });

  test('an address can request again after 15 minutes', async () => {
    const email = createEmail();
    await countAccepted(5, () => server.requestCode({ email }));
    server.advanceTime(15 * MINUTE_MS);
    expect(await getOutcome(server.requestCode({ email }))).toBe('accepted');
  });

  test('an address gets 20 codes a day', async () => {
    const email = createEmail();
    const acceptedCount = await countAccepted(22, () => {
      server.advanceTime(15 * MINUTE_MS);
      return server.requestCode({ email });
    });
    expect(acceptedCount).toBe(20);
  });

  test('a caller gets 60 codes an hour, whatever it puts in X-Forwarded-For', async () => {
    const callerAddress = createCallerAddress();
    const acceptedCount = await countAccepted(62, index =>
      server.requestCode({ email: createEmail() }, `192.0.2.${index}, ${callerAddress}`),
    );
    expect(acceptedCount).toBe(60);
  });
});
