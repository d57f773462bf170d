import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'tools/benchmarks',
  testMatch: 'tabs.benchmark.ts',
  timeout: 600_000,
  outputDir: 'test-results/benchmark',
});
