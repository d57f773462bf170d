import type { StateSequence } from './screen-state';
import { mapDevices, removeAllDevices } from '../support/home-setup';
import { addLargeHome } from '../support/large-home';

export const DEVICE_STATES = [
  [
    {
      name: 'devices-unmapped',
      expectedText: 'Use as light',
      arrange: (app) => app.open({ path: '/devices', entitlement: 'active' }),
    },
    {
      name: 'devices-mapped',
      expectedText: '3 ready',
      isMain: true,
      arrange: (app) => mapDevices(app, ['lamp', 'thermostat', 'fan', 'reading-lamp']),
    },
    {
      name: 'devices-role-sheet',
      expectedText: 'Smart plug',
      isMain: true,
      arrange: (app) => app.pressButton('Smart plug'),
    },
    {
      name: 'devices-40-long-names',
      expectedText: 'Underfloor heating',
      arrange: async (app) => {
        await app.pressButton('Close');
        await addLargeHome(app);
      },
    },
    {
      name: 'devices-home-sheet',
      expectedText: 'cottage by the lake',
      arrange: (app) => app.pressButton('Home:'),
    },
    {
      name: 'devices-offline',
      expectedText: 'This list may be out of date',
      arrange: async (app) => {
        await app.pressButton('Close');
        await app.evaluate(({ services }) =>
          services.deviceRegistry.store.setState({ status: 'failed' }),
        );
      },
    },
    {
      name: 'devices-empty',
      expectedText: 'No compatible devices found',
      arrange: (app) => removeAllDevices(app),
    },
    {
      name: 'devices-loading',
      expectedText: 'Looking for your devices',
      arrange: (app) =>
        app.evaluate(({ services }) =>
          services.deviceRegistry.store.setState({ status: 'loading' }),
        ),
    },
    {
      name: 'devices-error',
      expectedText: 'Check your Wi-Fi connection',
      arrange: (app) =>
        app.evaluate(({ services }) =>
          services.deviceRegistry.store.setState({ status: 'failed' }),
        ),
    },
    {
      name: 'devices-denied',
      expectedText: 'Home access is off',
      arrange: (app) => app.evaluate(({ phone }) => phone.home.setAccessDenied(true)),
    },
  ],
] satisfies StateSequence[];
