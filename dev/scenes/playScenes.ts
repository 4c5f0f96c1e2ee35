import { test, type Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { matchLanguage } from '../../src/i18n/languages';
import { dismissToast, interceptTimers } from './pageTimers';
import type { SceneSequence } from './types';

/** The browser's task scheduler, which TypeScript's DOM types lack. */
declare const scheduler: {
  postTask(callback: () => void, options: { priority: 'background' }): Promise<void>;
};

/** A fixed local time makes every run show the same records and dates. */
const SANDBOX_TIME = '2027-03-24T19:00';
const IDLE_FRAME_COUNT = 2;

/**
 * Resolves once the screen is complete: the fonts have loaded, React has no background render left,
 * and two frames have passed without a pending render timer or a change to the document.
 */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(async idleFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (frameCount++ < idleFrameCount) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      // React's render tasks all run before this one. `requestIdleCallback` can hang instead:
      // on a page that has stopped drawing, Chromium may start no idle period until the next frame.
      await scheduler.postTask(() => {}, { priority: 'background' });
      if (performance.now() < window.pageTimers.renderDeadline) frameCount = 0;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** The text size of the running Playwright project. */
export function getFontScale(): number {
  return test.info().project.metadata.fontScale ?? 1;
}

/**
 * Opens `account` in the sandbox, and yields the name of each scene while `page` shows it. A toast
 * appears only in a scene whose name ends in `toast`.
 */
export async function* playScenes(
  page: Page,
  account: string,
  scenes: SceneSequence['scenes'],
): AsyncGenerator<string> {
  await interceptTimers(page);
  await page.goto(
    `/sandbox.html?account=${account}&now=${SANDBOX_TIME}&fontScale=${getFontScale()}`,
  );
  await page.getByRole('heading').first().waitFor();
  const language = matchLanguage([await page.evaluate(() => navigator.language)]);
  const context = { page, translations: createI18n(language) };

  for (const [sceneName, steps] of Object.entries(scenes)) {
    await test.step(sceneName, async () => {
      for (const step of steps) await step(context);
      await waitUntilIdle(page);
      if (!sceneName.endsWith('toast') && (await dismissToast(page))) await waitUntilIdle(page);
    });
    yield sceneName;
  }
}
