import { join } from 'node:path';
import { test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../server/stack';
import { playScenes } from './playScenes';
import {
  closeScreen,
  fillField,
  openRunway,
  openTab,
  selectOption,
  tapControl,
  waitForText,
} from './steps';

const ROUNDED_CORNERS = 'body { clip-path: inset(0 round 40px) }';

const SCENES = {
  home: [],
  breakdown: [tapControl('common.showBreakdownFor')],
  calendar: [closeScreen, openTab('Calendar'), waitForText('calendar.addEntry')],
  runway: openRunway,
  streams: [openTab('Activity'), selectOption('activity.segments.streams')],
  payment: [
    tapControl('app.addEntry'),
    selectOption('entry.types.payment'),
    selectOption(/^Harbor Studio/),
    fillField('entry.hours', '12'),
  ],
};

test('README images', async ({ page }) => {
  for await (const sceneName of playScenes(page, 'premium', SCENES)) {
    await page.screenshot({
      path: join(ROOT_DIRECTORY, 'docs', 'images', `${sceneName}.png`),
      omitBackground: true,
      style: ROUNDED_CORNERS,
    });
  }
});
