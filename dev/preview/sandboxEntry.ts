/**
 * The app on an in-memory backend, for screenshots, accessibility scans and timings. It needs no
 * emulator and forgets everything on reload. `?account=` names one of `SANDBOX_ACCOUNTS`; without it
 * the app starts signed out. The colour scheme and the language follow the browser.
 */
import { toIsoDate } from '../../src/modules/dates/days';
import { DEFAULT_SETTINGS } from '../../src/modules/records/settings';
import { createMemoryEnvironment, type MemoryEnvironment } from '../fakes/memoryEnvironment';
import { getBrowserLocale } from './browserLocale';
import { renderPhone } from './renderPhone';
import { SANDBOX_ACCOUNTS } from './sandboxAccounts';

declare global {
  interface Window {
    sandbox: MemoryEnvironment;
  }
}

const locale = getBrowserLocale();
const environment = createMemoryEnvironment({ clock: { getNow: () => new Date() }, locale });
const account = SANDBOX_ACCOUNTS[new URLSearchParams(location.search).get('account') ?? ''];

if (account) {
  await environment.seedAccount({
    email: 'you@example.com',
    isPremium: account.isPremium,
    fillStore: store =>
      account.fillStore(
        store,
        toIsoDate(new Date()),
        locale.currencies[0] ?? DEFAULT_SETTINGS.currency,
      ),
  });
}
window.sandbox = environment;
// The screen benchmark measures the launch from this mark, which leaves the seeding out.
performance.mark('launch');
renderPhone(environment.services);
