// `npm run screenshots` writes screenshots/<variant>/<account>/<scene>.png and docs/images/.
// To filter by variant, sequence or account: npm run screenshots -- -g 'hi-dark.*settings'
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import e2eConfig, { PREVIEW_SERVER } from '../../playwright.config';
import { ROOT_DIRECTORY } from '../server/stack';

const LOCALES = { en: 'en-US', 'pt-BR': 'pt-BR', hi: 'hi-IN' };
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const variants = Object.entries(LOCALES).flatMap(([language, locale]) =>
  COLOR_SCHEMES.flatMap(colorScheme =>
    [LARGE_PHONE, SMALL_PHONE].map(viewport => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      testMatch: 'screenshots.spec.ts',
      use: { locale, colorScheme, viewport },
    })),
  ),
);

/** At 200% text size: the common phone, and the worst case of the longest text in the least room. */
const largeTextVariants = [
  { name: 'large-text-en-390', use: { locale: LOCALES.en, viewport: LARGE_PHONE } },
  { name: 'large-text-hi-390', use: { locale: LOCALES.hi, viewport: LARGE_PHONE } },
  { name: 'large-text-pt-BR-320', use: { locale: LOCALES['pt-BR'], viewport: SMALL_PHONE } },
].map(variant => ({ ...variant, testMatch: 'screenshots.spec.ts', metadata: { fontScale: 2 } }));

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: join(ROOT_DIRECTORY, 'test-results', 'screenshots'),
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  use: { ...e2eConfig.use, actionTimeout: 20_000, contextOptions: { reducedMotion: 'reduce' } },
  webServer: { ...PREVIEW_SERVER, cwd: ROOT_DIRECTORY },
  projects: [
    ...variants,
    ...largeTextVariants,
    {
      name: 'readme',
      testMatch: 'readmeImages.spec.ts',
      use: { colorScheme: 'dark', viewport: LARGE_PHONE },
    },
  ],
});
