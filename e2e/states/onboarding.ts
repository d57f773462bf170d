import type { StateSequence } from './screen-state';
import { removeAllDevices } from '../support/home-setup';
import { addHealthHistory } from '../support/night-setup';

export const ONBOARDING_STATES = [
  [
    {
      name: 'onboarding-welcome',
      expectedText: 'Get started',
      isMain: true,
      arrange: (app) => app.open({ isOnboarded: false }),
    },
    {
      name: 'onboarding-health',
      expectedText: 'Next, iOS asks which data',
      isMain: true,
      arrange: (app) => app.pressButton('Get started'),
    },
    {
      name: 'onboarding-health-no-data',
      expectedText: 'No sleep data found',
      arrange: (app) => app.pressButton('Continue'),
    },
    {
      name: 'onboarding-health-connected',
      expectedText: /Your sleep\sis connected/,
      arrange: async (app) => {
        await addHealthHistory(app, 3);
        await app.advanceBy(1000);
      },
    },
    {
      name: 'onboarding-home',
      expectedText: /Connect\syour bedroom/,
      arrange: (app) => app.pressButton('Continue'),
    },
    {
      name: 'onboarding-home-connected',
      expectedText: 'We found 5 devices',
      isMain: true,
      arrange: (app) => app.pressButton('Continue'),
    },
    {
      name: 'onboarding-imported',
      expectedText: 'Imported 3 nights',
      arrange: (app) => app.pressButton('Import past nights'),
    },
    {
      name: 'onboarding-home-empty',
      expectedText: 'No compatible devices found',
      arrange: (app) => removeAllDevices(app),
    },
    {
      name: 'onboarding-home-denied',
      expectedText: 'Home access is off',
      arrange: (app) => app.evaluate(({ phone }) => phone.home.setAccessDenied(true)),
    },
  ],
] satisfies StateSequence[];
