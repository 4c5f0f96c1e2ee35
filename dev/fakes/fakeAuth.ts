import { createStore } from 'zustand';
import {
  AuthError,
  type AuthErrorReason,
  type AuthService,
  type AuthUser,
} from '../../src/platform/interfaces/auth';
import type { MemoryServer } from './memoryServer';

export interface FakeAuth extends AuthService {
  /** The code of the latest `requestCode`. */
  sentCode: string | null;
  /** While it is set, every request fails with it. */
  failureReason: AuthErrorReason | null;
  /** Signs in without a code, creating the account if needed. */
  signInAs(email: string): AuthUser;
}

function getFakeUid(email: string): string {
  return `uid-${email.replace(/\W/g, '-')}`;
}

export function createFakeAuth(server: MemoryServer): FakeAuth {
  const session = createStore<{ user: AuthUser | null }>(() => ({ user: null }));

  function throwConfiguredFailure(): void {
    if (auth.failureReason) throw new AuthError(auth.failureReason);
  }

  const auth: FakeAuth = {
    sentCode: null,
    failureReason: null,
    signInAs(email) {
      const user = { uid: getFakeUid(email), email };
      server.createUser(user.uid);
      session.setState({ user });
      return user;
    },
    observeUser(listener) {
      listener(session.getState().user);
      return session.subscribe(({ user }) => listener(user));
    },
    async requestCode() {
      throwConfiguredFailure();
      auth.sentCode = String(100_000 + Math.floor(Math.random() * 900_000));
    },
    async verifyCode(email, code) {
      throwConfiguredFailure();
      if (code !== auth.sentCode) throw new AuthError('wrongCode');
      auth.signInAs(email);
    },
    signOut: async () => session.setState({ user: null }),
    async deleteAccount() {
      throwConfiguredFailure();
      const { user } = session.getState();
      if (user) server.deleteUser(user.uid);
    },
  };
  return auth;
}
