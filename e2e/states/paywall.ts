import type { StateSequence } from './screen-state';

export const PAYWALL_STATES = [
  [
    {
      name: 'paywall-trial',
      expectedText: 'Try free',
      isMain: true,
      arrange: (app) => app.open({ path: '/paywall' }),
    },
    {
      name: 'paywall-privacy',
      expectedText: 'Error reports',
      isMain: true,
      arrange: (app) => app.pressButton('Privacy'),
    },
    {
      name: 'paywall-deferred',
      expectedText: 'Waiting for approval',
      arrange: async (app) => {
        await app.pressButton('Close');
        await app.evaluate(({ phone }) => (phone.billing.purchaseBehavior = 'defer'));
        await app.pressButton('Try free');
      },
    },
    {
      name: 'paywall-confirming',
      expectedText: 'Confirming your purchase',
      arrange: async (app) => {
        await app.evaluate(({ phone }) => {
          phone.billing.purchaseBehavior = 'approve';
          phone.billing.isServerAvailable = false;
        });
        await app.pressButton('Try free');
      },
    },
  ],
  [
    {
      name: 'paywall-offline',
      expectedText: 'The App Store isn’t available',
      arrange: async (app) => {
        await app.open();
        await app.evaluate(({ phone }) => (phone.billing.isStoreAvailable = false));
        await app.openPath('/paywall');
      },
    },
    {
      name: 'paywall-no-trial',
      expectedText: 'Subscribe for',
      arrange: async (app) => {
        await app.evaluate(({ phone }) => {
          phone.billing.isStoreAvailable = true;
          phone.billing.isEligibleForTrial = false;
        });
        await app.pressButton('Try again');
      },
    },
    {
      name: 'paywall-loading',
      expectedText: 'Loading plans',
      arrange: async (app) => {
        await app.pressButton('Close');
        await app.evaluate(({ services }) => {
          services.billing.getPlans = () => new Promise(() => undefined);
        });
        await app.openPath('/paywall');
      },
    },
  ],
  [
    {
      name: 'paywall-refused',
      expectedText: 'The purchase didn’t go through',
      arrange: async (app) => {
        await app.open({ path: '/paywall' });
        await app.evaluate(({ phone }) => (phone.billing.purchaseBehavior = 'refuse'));
        await app.pressButton('Try free');
      },
    },
  ],
] satisfies StateSequence[];
