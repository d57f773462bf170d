import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from './e2e/support/app-driver';
import { findChromium } from './tools/find-chromium';

const HOST = '127.0.0.1';
const PORT = 8090;

/** A running `npm run dev`. Without it, the tests export the dev entry and serve that. */
const devServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: devServerUrl ?? `http://${HOST}:${PORT}`,
    actionTimeout: 20_000,
    // iOS does not hint fonts. Hinting on Linux would change the width of text.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    screenshot: 'only-on-failure',
  },
  webServer: devServerUrl
    ? undefined
    : {
        command: `npm run export:web --workspace dev && sirv dev/dist --single --quiet --host ${HOST} --port ${PORT}`,
        url: `http://${HOST}:${PORT}`,
        timeout: 600_000,
      },
});
