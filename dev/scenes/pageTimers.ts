import type { Page } from '@playwright/test';
import { TOAST_DURATION_MS } from '../../src/hooks/overlays/useShowToast';

declare global {
  interface Window {
    pageTimers: {
      /** The `performance.now()` at which the last render timer is due. */
      renderDeadline: number;
      toastCallbacks: (() => void)[];
    };
  }
}

/** A timer up to this delay continues a render, as a list's next batch of rows does after 50 ms. */
const MAX_RENDER_DELAY_MS = 100;

/**
 * Makes a scene independent of the machine's speed: the page records its render timers, and keeps a
 * toast until `dismissToast`. Call it before the page loads.
 */
export async function interceptTimers(page: Page): Promise<void> {
  await page.addInitScript(
    ({ maxRenderDelayMs, toastDurationMs }) => {
      const timers: Window['pageTimers'] = { renderDeadline: 0, toastCallbacks: [] };
      const startTimer = window.setTimeout.bind(window);

      function setTimeout(callback: () => void, delayMs = 0, ...parameters: unknown[]): number {
        if (delayMs === toastDurationMs) {
          timers.toastCallbacks.push(callback);
          return 0;
        }
        if (delayMs <= maxRenderDelayMs) {
          timers.renderDeadline = Math.max(timers.renderDeadline, performance.now() + delayMs);
        }
        return startTimer(callback, delayMs, ...parameters);
      }

      Object.assign(window, { pageTimers: timers, setTimeout });
    },
    { maxRenderDelayMs: MAX_RENDER_DELAY_MS, toastDurationMs: TOAST_DURATION_MS },
  );
}

/** Returns whether a toast was shown. */
export function dismissToast(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const callbacks = window.pageTimers.toastCallbacks.splice(0);
    callbacks.forEach(callback => callback());
    return callbacks.length > 0;
  });
}
