import { createQueryStates } from './query-states';
import type { StateSequence } from './screen-state';
import { createSleepSample } from '../../dev/testing/sleep-fixtures';
import { parseTime } from '../../dev/testing/test-phone';
import { openAsEstablishedUser } from '../support/established-user';
import { addHeartRateSample, endNight, pressStartNight } from '../support/night-setup';
import { importHealthSamples } from '../support/sleep-history';

export const NIGHT_SUMMARY_STATES = [
  [
    {
      name: 'night-complete',
      expectedText: 'Device log',
      isMain: true,
      arrange: (app) => openAsEstablishedUser(app, { path: '/last-night', nightCount: 21 }),
    },
    {
      name: 'night-chart-touched',
      expectedText: /^Lamp off · Room/,
      arrange: async ({ page }) => {
        const chart = page.getByRole('img', { name: /Your night from/ });
        await chart.scrollIntoViewIfNeeded();
        // The gesture surface covers the chart.
        await chart.hover({ force: true });
        await page.mouse.down();
      },
    },
    {
      name: 'night-menu',
      expectedText: 'Delete night',
      arrange: async (app) => {
        await app.page.mouse.up();
        await app.pressButton('More');
      },
    },
    {
      name: 'night-delete-dialog',
      expectedText: 'Delete this night?',
      arrange: (app) => app.pressButton('Delete night'),
    },
    {
      name: 'night-free',
      expectedText: 'See what made your score',
      arrange: async (app) => {
        await app.pressButton('Cancel');
        await app.page.getByText('Time asleep').scrollIntoViewIfNeeded();
        await app.setEntitlement('none');
      },
    },
    {
      name: 'night-locked',
      expectedText: 'This night is saved',
      arrange: async (app) => {
        await app.setEntitlement('active');
        await app.pressButton('Back');
        await app.openPath('/history');
        await app.pressButton(/Friday, January 8/);
        await app.setEntitlement('none');
      },
    },
  ],
  [
    {
      name: 'night-unstaged',
      expectedText: 'Recorded without sleep stages',
      arrange: async (app) => {
        await app.open({ path: '/history', entitlement: 'active' });
        await importHealthSamples(app, [
          createSleepSample('asleepUnspecified', '23:00', '03:00', { dayOffset: -1 }),
          createSleepSample('asleepUnspecified', '03:20', '06:10', { dayOffset: -1 }),
          createSleepSample('asleepUnspecified', '14:00', '15:10', { dayOffset: -1 }),
        ]);
        await app.pressButton(/6 hours 50 minutes asleep/);
      },
    },
    {
      name: 'night-nap',
      expectedText: /Nap/,
      arrange: async (app) => {
        await app.pressButton('Back');
        await app.pressButton(/asleep, Nap/);
      },
    },
  ],
  [
    {
      name: 'night-too-short',
      expectedText: 'This night ended within an hour',
      arrange: async (app) => {
        await app.open({ entitlement: 'active' });
        await addHeartRateSample(app);
        await pressStartNight(app);
        await endNight(app, '22:30');
      },
    },
    {
      name: 'night-processing',
      expectedText: 'Your stages are on their way',
      arrange: async (app) => {
        await app.pressButton('Back');
        await pressStartNight(app);
        await endNight(app, '06:40');
      },
    },
    {
      name: 'night-incomplete',
      expectedText: 'Was your watch on and charged?',
      arrange: (app) => app.advanceTo(parseTime('13:00')),
    },
    {
      name: 'night-not-found',
      expectedText: 'This night isn’t here',
      arrange: async (app) => {
        await app.pressButton('Back');
        await app.openPath('/night/unknown');
      },
    },
  ],
  ...createQueryStates('night', '/night/unknown'),
] satisfies StateSequence[];
