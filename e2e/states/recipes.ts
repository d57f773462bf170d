import type { StateSequence } from './screen-state';
import { openAsEstablishedUser } from '../support/established-user';
import { mapDevices } from '../support/home-setup';
import { addLargeHome } from '../support/large-home';
import { addHeartRateSample, saveAlarm } from '../support/night-setup';

export const RECIPE_STATES = [
  [
    {
      name: 'recipes-list',
      expectedText: 'Deep breeze',
      isMain: true,
      arrange: (app) => openAsEstablishedUser(app, { path: '/recipes' }),
    },
    {
      name: 'recipes-hub-dialog',
      expectedText: /^Allow$/,
      arrange: (app) => app.page.getByRole('switch', { name: 'Home hub backup' }).click(),
    },
    {
      name: 'recipes-long-names',
      expectedText: 'A very long recipe name',
      arrange: async (app) => {
        await app.pressButton('Allow');
        await addLargeHome(app);
      },
    },
    {
      name: 'recipes-problems',
      expectedText: 'was removed from Home',
      arrange: async (app) => {
        await saveAlarm(app, { enabled: false });
        await app.evaluate(({ phone }) => phone.home.setHome({ hasHub: false }));
        await app.evaluate(({ phone }) => phone.home.removeDevice('fan'));
      },
    },
    {
      name: 'recipes-home-denied',
      expectedText: 'Your recipes can’t run',
      arrange: (app) => app.evaluate(({ phone }) => phone.home.setAccessDenied(true)),
    },
    {
      name: 'recipes-expired',
      expectedText: 'Your recipes are paused',
      arrange: async (app) => {
        await app.evaluate(({ phone }) => phone.home.setAccessDenied(false));
        await app.setEntitlement('expired');
      },
    },
  ],
  [
    {
      name: 'recipes-locked',
      expectedText: 'Sleep Home Plus',
      arrange: async (app) => {
        await app.open({ path: '/recipes' });
        await addHeartRateSample(app);
      },
    },
    {
      name: 'recipes-no-devices',
      expectedText: 'Go to Devices',
      arrange: (app) => app.setEntitlement('active'),
    },
    {
      name: 'recipes-empty',
      expectedText: 'Starter recipes',
      arrange: (app) => mapDevices(app),
    },
  ],
] satisfies StateSequence[];
