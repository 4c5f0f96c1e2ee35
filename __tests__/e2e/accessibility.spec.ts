import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { SCENE_RUNS } from '../../dev/scenes/catalogue';
import { playScenes, waitUntilIdle } from '../../dev/scenes/playScenes';
import { SIMULATED_RENDER_ERROR } from '../../dev/scenes/sequences/sync';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, [role=button], [role=checkbox], [role=radio], [role=slider], [role=switch], [role=tab]';

// Touch targets are smallest in the narrowest supported window.
test.use({ viewport: { width: 320, height: 780 }, contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ mode: 'parallel' });

const ALL_RULES = {
  rules: {
    // It asks for a `tabindex` on a scrolling <div> of plain text, such as the Terms. A phone's scroll
    // view is a native control that takes keyboard, switch and screen-reader input without one.
    'scrollable-region-focusable': { enabled: false },
    // It scans every element, and its findings are below the impact that fails this test.
    region: { enabled: false },
  },
};
/** A change of theme changes only colours, so the other rules would repeat their results. */
const COLOR_RULES = { runOnly: ['color-contrast', 'link-in-text-block'] };

/** The rule and element of each serious or critical violation, in the open overlay if there is one. */
function findViolations(page, ruleOptions) {
  return page.evaluate(async options => {
    const root = document.querySelector('[aria-modal]') ?? document;
    const { violations } = await window.axe.run(root, {
      ...options,
      preload: false,
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html}`),
    );
  }, ruleOptions);
}

function findSmallControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => control.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(control => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

// The extreme account repeats the premium account's scenes with longer text.
for (const { title, account, scenes } of SCENE_RUNS.filter(run => run.account !== 'extreme')) {
  test(`${title} is accessible in both themes and logs no error`, async ({ page }) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await page.addInitScript(axe.source);
    let colorScheme = 'light';

    for await (const sceneName of playScenes(page, account, scenes)) {
      expect
        .soft(await findViolations(page, ALL_RULES), `${sceneName}, ${colorScheme}`)
        .toEqual([]);

      colorScheme = colorScheme === 'light' ? 'dark' : 'light';
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle(page);
      expect
        .soft(await findViolations(page, COLOR_RULES), `${sceneName}, ${colorScheme}`)
        .toEqual([]);

      const unexpectedErrors = errors
        .splice(0)
        .filter(text => !text.includes(SIMULATED_RENDER_ERROR));
      expect.soft(unexpectedErrors, `${sceneName}, console`).toEqual([]);
      expect.soft(await findSmallControls(page), `${sceneName}, targets`).toEqual([]);
    }
  });
}
