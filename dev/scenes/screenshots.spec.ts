import { join } from 'node:path';
import { test, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../server/stack';
import { SCENE_RUNS } from './catalogue';
import { playScenes, waitUntilIdle } from './playScenes';

/** A list that pages as it scrolls has no end, so its screenshot stops here. */
const MAX_HEIGHT = 3_200;
/** A sheet takes only this fraction of the height that the window gains. */
const SHEET_HEIGHT_FRACTION = 0.88;

/** The greatest scroll distance in the open overlay, or else on the visible screen. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(sheetFraction => {
    const overlay = document.querySelector('[aria-modal]');
    const distances = [...(overlay ?? document).querySelectorAll('div')]
      .filter(element => element.scrollHeight > element.clientHeight)
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.ceil(Math.max(0, ...distances) / (overlay ? sheetFraction : 1));
  }, SHEET_HEIGHT_FRACTION);
}

for (const { title, account, scenes } of SCENE_RUNS) {
  test(title, async ({ page, viewport }, { project }) => {
    if (!viewport) throw new Error(`The project "${project.name}" sets no viewport.`);

    for await (const sceneName of playScenes(page, account, scenes)) {
      const height = Math.min(MAX_HEIGHT, viewport.height + (await measureOverflow(page)));
      await page.setViewportSize({ ...viewport, height });
      await waitUntilIdle(page);
      await page.screenshot({
        path: join(ROOT_DIRECTORY, 'screenshots', project.name, account, `${sceneName}.png`),
      });
      await page.setViewportSize(viewport);
    }
  });
}
