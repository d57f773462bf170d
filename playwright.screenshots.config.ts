import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots/capture-states.ts',
  timeout: 600_000,
  outputDir: 'test-results/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
