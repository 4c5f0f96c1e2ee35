import { join } from 'node:path';
import { test, type Page, type ViewportSize } from '@playwright/test';
import { ROOT_DIRECTORY } from '../server/stack';
import { SCENE_RUNS } from './catalogue';
import { getFontScale, playScenes, waitUntilIdle } from './playScenes';

/** A list that pages as it scrolls has no end, so its screenshot stops here at 100% text size. */
const MAX_HEIGHT = 4_000;
/** A sheet takes only this fraction of the height that the window gains. */
const SHEET_HEIGHT_FRACTION = 0.88;

/** The greatest scroll distance in the open overlay, or else on the visible screen. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(sheetFraction => {
    const overlay = document.querySelector('[aria-modal]');
    const distances = Array.from((overlay ?? document).querySelectorAll('div'))
      .filter(element => element.scrollHeight > element.clientHeight)
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.ceil(Math.max(0, ...distances) / (overlay ? sheetFraction : 1));
  }, SHEET_HEIGHT_FRACTION);
}

/** Repeats, because a virtualized list renders more rows in a taller window. */
async function fitViewportToContent(
  page: Page,
  { width, height }: ViewportSize,
  maxHeight: number,
): Promise<void> {
  const overflow = await measureOverflow(page);
  if (overflow === 0 || height === maxHeight) return;
  const viewport = { width, height: Math.min(maxHeight, height + overflow) };
  await page.setViewportSize(viewport);
  await waitUntilIdle(page);
  await fitViewportToContent(page, viewport, maxHeight);
}

for (const { title, account, scenes } of SCENE_RUNS) {
  test(title, async ({ page, viewport }, { project }) => {
    if (!viewport) throw new Error(`The project "${project.name}" sets no viewport.`);

    for await (const sceneName of playScenes(page, account, scenes)) {
      await fitViewportToContent(page, viewport, MAX_HEIGHT * getFontScale());
      await page.screenshot({
        path: join(ROOT_DIRECTORY, 'screenshots', project.name, account, `${sceneName}.png`),
        animations: 'disabled',
      });
      await page.setViewportSize(viewport);
    }
  });
}
