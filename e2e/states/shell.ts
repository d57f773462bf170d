import type { StateSequence } from './screen-state';

export const SHELL_STATES = [
  [
    {
      name: 'shell-not-found',
      expectedText: 'Go to Tonight',
      arrange: (app) => app.open({ path: '/unknown' }),
    },
    {
      name: 'shell-error-boundary',
      expectedText: 'Something went wrong',
      arrange: async (app) => {
        app.allowConsoleError(/render_failed|Injected render failure/);
        await app.pressButton('Go to Tonight');
        await app.evaluate(({ services }) => {
          services.personalModel.store.getState = () => {
            throw new Error('Injected render failure');
          };
        });
        await app.openPath('/settings');
      },
    },
    {
      name: 'shell-launch-failure',
      expectedText: 'Sleep Home couldn’t open',
      arrange: (app) =>
        app.evaluate(({ store }) =>
          store.getState().runtime.store.setState({ status: 'failed', isDiskFull: false }, true),
        ),
    },
    {
      name: 'shell-launch-disk-full',
      expectedText: 'Your iPhone’s storage is full',
      arrange: (app) =>
        app.evaluate(({ store }) =>
          store.getState().runtime.store.setState({ status: 'failed', isDiskFull: true }, true),
        ),
    },
  ],
  [
    {
      name: 'shell-save-failure',
      expectedText: 'Couldn’t save',
      arrange: async (app) => {
        await app.open({ path: '/settings' });
        app.allowConsoleError(/disk is full|storage_full/);
        await app.evaluate(({ phone }) => (phone.storage.isDiskFull = true));
        await app.pressButton('Increase goal');
      },
    },
  ],
] satisfies StateSequence[];
