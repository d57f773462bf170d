import type { StateSequence } from './screen-state';
import { parseTime } from '../../dev/testing/test-phone';
import { motion } from '../../src/ui/theme';
import { openAsEstablishedUser } from '../support/established-user';
import { mapDevices } from '../support/home-setup';
import {
  addHeartRateSample,
  holdEndNight,
  observeStage,
  pressStartNight,
} from '../support/night-setup';

export const BEDSIDE_STATES = [
  [
    {
      name: 'bedside-stage-unknown',
      expectedText: 'Stage unknown',
      arrange: async (app) => {
        await openAsEstablishedUser(app);
        await pressStartNight(app);
        await app.page.waitForTimeout(motion.startNightMs);
      },
    },
    {
      name: 'bedside-deep-sleep',
      expectedText: 'Deep sleep',
      isMain: true,
      arrange: async (app) => {
        await observeStage(app, 'core', '23:00');
        await observeStage(app, 'deep', '02:45');
        await app.advanceTo(parseTime('02:47:30'));
      },
    },
    {
      name: 'bedside-controls',
      expectedText: /^Clock$/,
      isMain: true,
      arrange: (app) => app.pressButton('Show controls'),
    },
    {
      name: 'bedside-clock-hidden',
      expectedText: /^Clock$/,
      arrange: (app) => app.pressButton('Hide clock'),
    },
    {
      name: 'bedside-night-light',
      expectedText: 'Night light on',
      arrange: async (app) => {
        await app.pressButton('Show clock');
        await app.page.getByRole('switch', { name: 'Night light' }).click();
        await app.advanceTo(parseTime('02:49'));
      },
    },
    {
      name: 'bedside-end-dialog',
      expectedText: 'Keep sleeping',
      arrange: (app) => holdEndNight(app),
    },
  ],
  [
    {
      name: 'bedside-no-health-data',
      expectedText: 'Open Settings',
      arrange: async (app) => {
        await app.open({ entitlement: 'active' });
        await mapDevices(app, ['lamp', 'ceiling-light']);
        await pressStartNight(app);
        await app.page.waitForTimeout(motion.startNightMs);
      },
    },
    {
      name: 'bedside-night-light-picker',
      expectedText: 'Ceiling light',
      arrange: async (app) => {
        await addHeartRateSample(app);
        await app.page.getByRole('switch', { name: 'Night light' }).click();
      },
    },
    {
      name: 'bedside-night-light-unreachable',
      expectedText: 'didn’t respond',
      arrange: async (app) => {
        await app.evaluate(({ phone }) => phone.home.setReachable('lamp', false));
        await app.pressButton('Bedside lamp');
      },
    },
  ],
] satisfies StateSequence[];
