import { validate as isUuid } from 'uuid';
import { ensureAccount } from '../../../functions/src/auth/accounts';
import { computeKeyedHash } from '../../../functions/src/auth/context';
import { admin, createEmail, getUserReference } from '../../support/emulator/admin';
import { getOutcome, getWrongCode, MINUTE_MS, setUpAuthFunctions } from './authFunctions';

let server;
let email;
let code;

beforeEach(async () => {
  server = setUpAuthFunctions();
  email = createEmail();
  code = await server.receiveCode(email);
});

function submitCode(guess) {
  return getOutcome(server.verifyCode(email, guess));
}

async function submitWrongCodes(guessCount) {
  const outcomes = [];
  while (outcomes.length < guessCount) outcomes.push(await submitCode(getWrongCode(code)));
  return outcomes;
}

async function readAccount() {
  const { uid } = await admin.auth.getUserByEmail(email);
  return { uid, document: (await getUserReference(uid).get()).data() };
}

describe('codes', () => {
  test('a code works once', async () => {
    expect([await submitCode(code), await submitCode(code)]).toEqual(['accepted', 'expiredCode']);
  });

  test('a code submitted twice at the same time works once', async () => {
    const outcomes = await Promise.all([submitCode(code), submitCode(code)]);
    expect(outcomes.sort()).toEqual(['accepted', 'expiredCode']);
  });

  test.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'expiredCode'],
  ])('after %d ms the outcome is %s', async (ageMs, expectedOutcome) => {
    server.advanceTime(ageMs);
    expect(await submitCode(code)).toBe(expectedOutcome);
  });

  test('a code does not work for another address', async () => {
    expect(await getOutcome(server.verifyCode(createEmail(), code))).toBe('expiredCode');
  });

  test('a new code replaces the previous one', async () => {
    while ((await server.receiveCode(email)) === code);
    expect(await submitCode(code)).toBe('wrongCode');
  });

  test.each(['12345', 123456, undefined])('the malformed code %p is wrong', async guess => {
    expect(await submitCode(guess)).toBe('wrongCode');
  });
});

describe('attempts', () => {
  test('the fifth attempt can succeed', async () => {
    await submitWrongCodes(4);
    expect(await submitCode(code)).toBe('accepted');
  });

  test('five wrong guesses lock out the correct code', async () => {
    await submitWrongCodes(5);
    expect(await submitCode(code)).toBe('tooManyAttempts');
  });

  test('a new code works after a lockout', async () => {
    await submitWrongCodes(5);
    expect(await submitCode(await server.receiveCode(email))).toBe('accepted');
  });

  test('50 concurrent wrong guesses use five attempts', async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 50 }, () => submitCode(getWrongCode(code))),
    );
    const record = await admin.firestore.doc(`signInCodes/${computeKeyedHash(admin, email)}`).get();
    expect(record.get('attemptCount')).toBe(5);
    expect(outcomes.sort()).toEqual([
      ...Array(46).fill('tooManyAttempts'),
      ...Array(4).fill('wrongCode'),
    ]);
  });
});

describe('accounts', () => {
  test('the first sign-in creates a free account with a UUID', async () => {
    await submitCode(code);
    const { uid, document } = await readAccount();
    expect(isUuid(uid)).toBe(true);
    expect(document).toEqual({
      email,
      epoch: expect.any(String),
      revision: 0,
      isPremium: false,
      premiumExpiresAt: null,
      createdAt: expect.any(Number),
    });
  });

  test('a later sign-in leaves the account unchanged', async () => {
    await submitCode(code);
    await getUserReference((await readAccount()).uid).update({ revision: 7, isPremium: true });
    const expectedAccount = await readAccount();
    await submitCode(await server.receiveCode(email));
    expect(await readAccount()).toEqual(expectedAccount);
  });

  test('concurrent first sign-ins share one account', async () => {
    const uids = await Promise.all([1, 2, 3].map(() => ensureAccount(admin, email)));
    const { uid } = await readAccount();
    expect(uids).toEqual([uid, uid, uid]);
  });

  test('an Auth user that never proved the address is not signed in', async () => {
    await admin.auth.createUser({ email, password: 'set-by-someone-else' });
    await expect(server.verifyCode(email, code)).rejects.toThrow('unverified address');
  });
});
