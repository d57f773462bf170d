import type { StateSequence } from './screen-state';
import { openAsEstablishedUser } from '../support/established-user';

export const SETTINGS_STATES = [
  [
    {
      name: 'settings-subscribed',
      expectedText: 'Nightly goal',
      isMain: true,
      arrange: (app) => openAsEstablishedUser(app, { path: '/settings' }),
    },
    {
      name: 'settings-night-light-sheet',
      expectedText: 'Bedside lamp',
      arrange: (app) => app.pressButton('Night light'),
    },
    {
      name: 'settings-export-sheet',
      expectedText: /^JSON/,
      arrange: async (app) => {
        await app.pressButton('Close');
        await app.pressButton('Export data');
      },
    },
    {
      name: 'settings-delete-dialog',
      expectedText: 'Delete all your data?',
      arrange: async (app) => {
        await app.pressButton('Close');
        await app.pressButton('Delete data');
      },
    },
  ],
  [
    {
      name: 'settings-free',
      expectedText: 'No data found',
      arrange: (app) => app.open({ path: '/settings' }),
    },
    {
      name: 'settings-notifications-denied',
      expectedText: 'Notifications are off',
      arrange: async (app) => {
        await app.setEntitlement('trial');
        await app.evaluate(({ phone }) => phone.notifier.setPermission('denied'));
        await app.page.getByRole('switch', { name: 'Bedtime reminder' }).click();
      },
    },
    {
      name: 'settings-health-dialog',
      expectedText: /Privacy & Security/,
      arrange: (app) => app.pressButton('Health access'),
    },
  ],
] satisfies StateSequence[];
