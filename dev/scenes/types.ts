import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

export interface StepContext {
  page: Page;
  /** The app's translations, in the language that the page shows. */
  translations: i18n;
}

export type Step = (context: StepContext) => Promise<unknown>;

/** Scenes that share one page. The steps of each scene continue from the scene before it. */
export interface SceneSequence {
  name: string;
  /** Keys of `SANDBOX_ACCOUNTS`, or `signedOut`. The sequence runs once for each. */
  accounts: readonly string[];
  scenes: Record<string, readonly Step[]>;
}
