import { randomInt } from 'node:crypto';
import { createAuthFunctions } from '../../../functions/src/auth/createAuthFunctions';
import { admin } from '../../support/emulator/admin';

export const MINUTE_MS = 60_000;

/** An address in the IPv6 documentation range, in a /64 network of its own. */
export function createCallerAddress() {
  return `2001:db8:${randomInt(65_536).toString(16)}:${randomInt(65_536).toString(16)}::1`;
}

/** Resolves to the refusal's reason, or to `accepted`. */
export function getOutcome(request) {
  return request.then(
    () => 'accepted',
    error => error.details?.reason ?? Promise.reject(error),
  );
}

export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

/** The real functions in this process, on the emulators, with a controllable clock and mailer. */
export function setUpAuthFunctions(overrides = {}) {
  let now = Date.now();
  const mails = [];
  const functions = createAuthFunctions({
    ...admin,
    getNow: () => new Date(now),
    sendMail: async (to, content) => void mails.push({ to, ...content }),
    secrets: [],
    ...overrides,
  });

  function requestCode(data, forwardedFor = createCallerAddress()) {
    const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
    return functions.requestCode.run({ data, rawRequest });
  }

  return {
    mails,
    requestCode,
    verifyCode: (email, code) => functions.verifyCode.run({ data: { email, code } }),
    deleteAccount: auth => functions.deleteAccount.run({ auth }),
    advanceTime: durationMs => (now += durationMs),
    async receiveCode(email) {
      await requestCode({ email });
      return mails.at(-1).subject.slice(0, 6);
    },
  };
}
