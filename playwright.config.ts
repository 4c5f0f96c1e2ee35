import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { LOOPBACK_HOST } from './dev/ports';
import { findChromium } from './dev/server/prerequisites';
import { getStack } from './dev/server/stack';

const { ports, portOffset, workingDirectory } = getStack();
const previewUrl = `http://${LOOPBACK_HOST}:${ports.preview}`;
const viteOptions = `--config dev/preview/vite.config.mts --outDir "${join(workingDirectory, 'preview')}"`;

export const PREVIEW_SERVER = {
  command: [
    `vite build ${viteOptions} --emptyOutDir --logLevel error`,
    `vite preview ${viteOptions} --host ${LOOPBACK_HOST} --port ${ports.preview} --strictPort`,
  ].join(' && '),
  url: previewUrl,
  env: { VITE_PORT_OFFSET: String(portOffset) },
  // Lets `npx playwright test` use the preview of a running `npm run dev`.
  reuseExistingServer: true,
  timeout: 180_000,
};

export default defineConfig({
  testDir: '__tests__/e2e',
  testMatch: '*.spec.ts',
  outputDir: join('test-results', `stack-${portOffset}`),
  forbidOnly: Boolean(process.env.CI),
  // The default on two cores is one worker, which leaves a core idle while it waits for frames.
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
  webServer: PREVIEW_SERVER,
});
