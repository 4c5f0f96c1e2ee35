import { test, type Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { matchLanguage } from '../../src/i18n/languages';
import type { SceneSequence } from './types';

/** A fixed local time makes every run show the same records and dates. */
const SANDBOX_TIME = '2027-03-24T19:00';
const IDLE_FRAME_COUNT = 3;

/** Resolves once the fonts have loaded and the document has not changed for a few frames. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(async idleFrameCount => {
    await document.fonts.ready;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (frameCount++ < idleFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** Opens `account` in the sandbox, and yields the name of each scene while `page` shows it. */
export async function* playScenes(
  page: Page,
  account: string,
  scenes: SceneSequence['scenes'],
): AsyncGenerator<string> {
  await page.goto(`/sandbox.html?account=${account}&now=${SANDBOX_TIME}`);
  await page.getByRole('heading').first().waitFor();
  const language = matchLanguage([await page.evaluate(() => navigator.language)]);
  const context = { page, translations: createI18n(language) };

  for (const [sceneName, steps] of Object.entries(scenes)) {
    await test.step(sceneName, async () => {
      for (const step of steps) await step(context);
      await waitUntilIdle(page);
    });
    yield sceneName;
  }
}
