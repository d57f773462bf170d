import { test as base, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Adds `app`, and fails a test that logs a console error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const app = new AppDriver(page);
    await runTest(app);
    expect(app.listUnexpectedErrors(), 'console errors').toEqual([]);
  },
});

export { expect };
