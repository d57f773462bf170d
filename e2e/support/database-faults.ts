import type { AppDriver } from './app-driver';

/** Every later read stays pending, so that a screen keeps its loading state. */
export async function stallDatabaseReads(app: AppDriver): Promise<void> {
  await app.evaluate(({ services }) => {
    services.database.read = () => new Promise(() => undefined);
  });
}

export async function failDatabaseReads(app: AppDriver): Promise<void> {
  app.allowConsoleError(/query_failed/);
  await app.evaluate(({ services }) => {
    services.database.read = () => Promise.reject(new Error('disk I/O error'));
  });
}

/** Drops every cached query. History reads at launch, so only this lets it meet a later fault. */
export async function remountScreens(app: AppDriver): Promise<void> {
  await app.evaluate(({ store }) =>
    store.setState(({ launchCount }) => ({ launchCount: launchCount + 1 })),
  );
  await app.waitForAnimations();
  await app.page.getByRole('tab', { name: 'Tonight' }).waitFor();
}
