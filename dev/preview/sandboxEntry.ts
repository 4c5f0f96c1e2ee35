/**
 * The app on an in-memory backend, for screenshots, accessibility scans and timings. It needs no
 * emulator and forgets everything on reload. `?account=` names one of `SANDBOX_ACCOUNTS`; without it
 * the app starts signed out. `?now=` stops the clock at an ISO time, and `?fontScale=2` sets 200%
 * text size. The colour scheme and the language follow the browser.
 */
import { createElement } from 'react';
import { createRootComponent } from '../../src/createRootComponent';
import { toIsoDate } from '../../src/modules/dates/days';
import { DEFAULT_SETTINGS } from '../../src/modules/records/settings';
import { createMemoryEnvironment, type MemoryEnvironment } from '../fakes/memoryEnvironment';
import { getBrowserLocale } from './browserLocale';
import { emulateFontScale } from './emulateFontScale';
import { renderPhone } from './renderPhone';
import { SANDBOX_ACCOUNTS } from './sandboxAccounts';

declare global {
  interface Window {
    sandbox: MemoryEnvironment;
    /** Replaces the app with the phone's root component, whose services fail to load. */
    simulateLaunchFailure(errorMessage: string): void;
  }
}

const parameters = new URLSearchParams(location.search);
const fixedTime = parameters.get('now');
const fontScale = Number(parameters.get('fontScale') ?? 1);
const clock = { getNow: () => new Date(fixedTime ?? Date.now()) };
const locale = getBrowserLocale();
const environment = createMemoryEnvironment({ clock, locale });
const account = SANDBOX_ACCOUNTS[parameters.get('account') ?? ''];

if (account) {
  await environment.seedAccount({
    email: account.email ?? 'you@example.com',
    isPremium: account.isPremium,
    fillStore: store =>
      account.fillStore(
        store,
        toIsoDate(clock.getNow()),
        locale.currencies[0] ?? DEFAULT_SETTINGS.currency,
      ),
  });
}
if (fontScale !== 1) emulateFontScale(fontScale);
window.sandbox = environment;
// The screen benchmark measures the launch from this mark, which leaves the seeding out.
performance.mark('launch');
const root = renderPhone(environment.services);
window.simulateLaunchFailure = errorMessage =>
  root.render(createElement(createRootComponent(() => Promise.reject(new Error(errorMessage)))));
