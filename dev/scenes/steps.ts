import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import type { TabRoutes } from '../../src/navigation/routes';
import type { MemoryEnvironment } from '../fakes/memoryEnvironment';
import type { Step, StepContext } from './types';

/** A translation key, or a pattern for text that is not translated, such as a stream's name. */
type Label = ParseKeys | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Matches the whole translation, with any text in the position of each placeholder. */
function createPattern({ translations }: StepContext, label: Label): RegExp {
  if (label instanceof RegExp) return label;
  const literals = translations
    .t(label)
    .split(/\{\{.*?\}\}/)
    .map(literal => literal.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+')}$`);
}

/** Taps the last control with this label or with this line of text. An overlay's controls come last. */
export function tapControl(label: Label, role: Role = 'button'): Step {
  return context => {
    const { page } = context;
    const name = createPattern(context, label);
    const rows = page.getByRole(role).filter({ has: page.getByText(name) });
    return page.getByRole(role, { name }).or(rows).last().click();
  };
}

export function selectOption(label: Label): Step {
  return tapControl(label, 'radio');
}

export function openTab(name: keyof TabRoutes): Step {
  return tapControl(`app.tabs.${name}`, 'tab');
}

export function fillField(label: Label, text: string): Step {
  return context =>
    context.page.getByRole('textbox', { name: createPattern(context, label) }).fill(text);
}

export function waitForText(label: Label): Step {
  return context =>
    context.page
      .getByText(createPattern(context, label))
      .filter({ visible: true })
      .last()
      .waitFor();
}

/** Runs `change` in the browser, so it cannot use variables of the calling module. */
export function changeSandbox(change: (sandbox: MemoryEnvironment, uid: string) => unknown): Step {
  return async ({ page }) => {
    const sandbox = await page.evaluateHandle(() => window.sandbox);
    const [uid = ''] = await sandbox.evaluate(({ accountStorages }) => [...accountStorages.keys()]);
    await sandbox.evaluate(change, uid);
  };
}

export const goBack = tapControl('common.back');
export const closeScreen = tapControl('common.close');
export const cancelDialog = tapControl('common.cancel');
export const discardForm = [closeScreen, tapControl('common.discardDialog.confirm')];
export const openSettings = tapControl('home.settings');
/** Runway's lower cards render after its first frame. */
export const openRunway = [openTab('Runway'), waitForText('runway.forecast.title')];
export const goOffline = changeSandbox(({ device }) => device.network.setOnline(false));
export const goOnline = changeSandbox(({ device }) => device.network.setOnline(true));
export const saveExpense = [
  tapControl('app.addEntry'),
  fillField('common.amount', '12'),
  tapControl('entry.save.expense'),
];
