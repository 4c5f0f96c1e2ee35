import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import type { CollectionName } from '../../src/modules/records/types';
import type { TabRoutes } from '../../src/navigation/routes';
import type { MemoryEnvironment } from '../fakes/memoryEnvironment';
import { waitUntilIdle } from './playScenes';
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

/** Uses the dialog that stands in for the system date picker, whose labels are not translated. */
export function pickDate(date: string): Step[] {
  return [tapControl('common.today'), fillField(/YYYY-MM-DD/, date), tapControl(/^Set date$/)];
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
    await waitUntilIdle(page);
    const sandbox = await page.evaluateHandle(() => window.sandbox);
    const [uid = ''] = await sandbox.evaluate(({ accountStorages }) => [...accountStorages.keys()]);
    await sandbox.evaluate(change, uid);
  };
}

/** Deletes a record on the server, as another device would, and starts a sync. */
export function deleteRemoteRecord(collection: CollectionName, id: string): Step {
  return async ({ page }) => {
    await waitUntilIdle(page);
    await page.evaluate(
      target => {
        const { accountStorages, server, billing } = window.sandbox;
        const [uid = ''] = accountStorages.keys();
        const documents = server.listDocuments(uid, target.collection);
        const timestamp = Date.parse('2030-01-01');
        server.putDocument(uid, target.collection, target.id, {
          ...Object(documents.find(document => document.id === target.id)?.data),
          updatedAt: timestamp,
          deletedAt: timestamp,
        });
        return billing.emitUpdate();
      },
      { collection, id },
    );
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
export const grantPremium = changeSandbox(({ server, billing }, uid) => {
  server.setPremium(uid, true);
  return billing.emitUpdate();
});
export const saveExpense = [
  tapControl('app.addEntry'),
  fillField('common.amount', '12'),
  tapControl('entry.save.expense'),
];
