import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createMemoryEnvironment } from '../../dev/fakes/memoryEnvironment';
import { App } from '../../src/App';
import { openAccountStore } from '../../src/store/account/openAccountStore';
import { createTestAccount, TODAY } from './createTestAccount';

export const EMAIL = 'you@example.com';

/** Runs pending promises and short timers, such as a sync with the memory server. */
export async function flushAsyncWork(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // `act` holds background renders until it ends, so a screen's first requests start only now.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** A device and backend in memory. The clock is Jest's, which starts at `now` in local time. */
export function createEnvironment({
  now = `${TODAY}T12:00:00`,
  locale = {},
  server = undefined,
} = {}) {
  jest.setSystemTime(new Date(now));
  return createMemoryEnvironment({
    server,
    clock: { getNow: () => new Date() },
    locale: { languageTags: ['en-US'], currencies: ['USD'], firstWeekday: 0, ...locale },
  });
}

export async function launchApp({ services }) {
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await flushAsyncWork();
}

export async function restartApp(environment) {
  screen.unmount();
  await launchApp(environment);
}

/**
 * A signed-in device whose account has an opening balance of 1,000 and no tax or goal, unless
 * `onboarding` says otherwise. `seed` receives the shorthands of `createTestAccount`.
 */
export async function createSignedInEnvironment({
  isPremium = false,
  onboarding = {},
  seed = undefined,
  ...options
} = {}) {
  const environment = createEnvironment(options);
  const seeding = environment.seedAccount({
    email: EMAIL,
    isPremium,
    fillStore(store) {
      const account = createTestAccount(onboarding, store);
      seed?.(account);
    },
  });
  await jest.advanceTimersByTimeAsync(50);
  const uid = await seeding;
  return {
    ...environment,
    uid,
    /** The records as they are stored on the device now. */
    readLedger: () =>
      openAccountStore(
        environment.accountStorages.get(uid),
        environment.services.clock,
      ).getLedger(),
    /** The live records of `collection` on the server. */
    listServerRecords: collection =>
      environment.server
        .listDocuments(uid, collection)
        .map(({ data }) => data)
        .filter(({ deletedAt }) => deletedAt === null),
  };
}

/** Opens the real app on Home. It takes the options of `createSignedInEnvironment`. */
export async function renderApp(options = {}) {
  const environment = await createSignedInEnvironment(options);
  await launchApp(environment);
  return environment;
}
