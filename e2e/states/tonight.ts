import type { StateSequence } from './screen-state';
import { createRecipe } from '../../dev/testing/home-fixtures';
import { openAsEstablishedUser } from '../support/established-user';
import { saveRecipes } from '../support/home-setup';
import { addLargeHome } from '../support/large-home';
import { addHeartRateSample, endNight, pressStartNight, saveAlarm } from '../support/night-setup';

export const TONIGHT_STATES = [
  [
    {
      name: 'tonight-ready',
      expectedText: /^Ready/,
      isMain: true,
      arrange: async (app) => {
        await openAsEstablishedUser(app);
        await app.evaluate(({ services }) => services.soundPlayer.playSound('rain'));
      },
    },
    {
      name: 'readiness-ready',
      expectedText: 'recipes follow your sleep',
      isMain: true,
      arrange: (app) => app.openPath('/readiness'),
    },
    {
      name: 'readiness-problems',
      expectedText: 'Plug in your iPhone',
      arrange: async (app) => {
        await app.evaluate(({ phone }) =>
          phone.system.setBattery({ percent: 41, isCharging: false }),
        );
        await app.evaluate(({ phone }) => phone.home.setReachable('fan', false));
      },
    },
    {
      name: 'tonight-problem',
      expectedText: 'Plug in your iPhone',
      arrange: (app) => app.pressButton('Close'),
    },
    {
      name: 'tonight-24-hour-fahrenheit',
      expectedText: '06:30–07:00',
      arrange: (app) =>
        app.evaluate(async (session) => {
          session.phone.system.locale.uses24HourClock = true;
          await session.services.settings.updateSettings({ tempUnit: 'F' });
          await session.relaunchApp();
        }),
    },
    {
      name: 'tonight-long-names',
      expectedText: '10:50',
      arrange: async (app) => {
        await addLargeHome(app);
        await saveRecipes(app, [createRecipe('awake', { 'lamp.power': 1, 'lamp.brightness': 5 })]);
        await saveAlarm(app, { targetTime: '10:50' });
      },
    },
    {
      name: 'tonight-away',
      expectedText: 'Your home is left alone',
      arrange: async (app) => {
        await saveAlarm(app, { weekdays: [3] });
        await app.page.getByRole('switch', { name: 'Away tonight' }).click();
      },
    },
    {
      name: 'tonight-expired',
      expectedText: 'Your recipes are paused',
      arrange: async (app) => {
        await app.page.getByRole('switch', { name: 'Away tonight' }).click();
        await saveAlarm(app);
        await app.setEntitlement('expired');
      },
    },
    {
      name: 'tonight-night-active',
      expectedText: 'Back to bedside',
      arrange: async (app) => {
        await app.setEntitlement('active');
        await pressStartNight(app);
        await app.pressButton('Show controls');
        await app.pressButton('Back to the app');
      },
    },
    {
      name: 'tonight-night-processing',
      expectedText: 'Waiting for your watch',
      arrange: async (app) => {
        await endNight(app, '06:00');
        await app.pressButton('Back');
      },
    },
  ],
  [
    {
      name: 'tonight-no-health-data',
      expectedText: 'No sleep data found',
      arrange: (app) => app.open(),
    },
    {
      name: 'tonight-first-evening',
      expectedText: 'While you sleep',
      arrange: (app) => addHeartRateSample(app),
    },
    {
      name: 'readiness-first-evening',
      expectedText: 'Before you sleep',
      arrange: (app) => app.openPath('/readiness'),
    },
  ],
] satisfies StateSequence[];
