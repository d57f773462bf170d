import { createQueryStates } from './query-states';
import type { StateSequence } from './screen-state';
import { loadHistory, openAsEstablishedUser } from '../support/established-user';
import { createPastNights, importHealthSamples } from '../support/sleep-history';

export const HISTORY_STATES = [
  [
    {
      name: 'history-7-days',
      expectedText: 'Average score',
      isMain: true,
      arrange: (app) => openAsEstablishedUser(app, { path: '/history', nightCount: 14 }),
    },
    {
      name: 'history-30-days',
      expectedText: 'Average score',
      arrange: async (app) => {
        await loadHistory(app, 90);
        await app.page.getByRole('radio', { name: '30 days' }).click();
      },
    },
    {
      name: 'history-90-days',
      expectedText: 'Average score',
      arrange: (app) => app.page.getByRole('radio', { name: '90 days' }).click(),
    },
    {
      name: 'history-locked',
      expectedText: 'Unlock with Sleep Home Plus',
      arrange: (app) => app.setEntitlement('none'),
    },
  ],
  [
    {
      name: 'history-empty',
      expectedText: /Your nights will\sgather here/,
      arrange: (app) => app.open({ path: '/history', entitlement: 'active' }),
    },
    {
      name: 'history-importing',
      expectedText: /Importing/,
      arrange: (app) =>
        app.evaluate(({ services }) =>
          services.historyImporter.store.setState({ status: 'importing', progress: 0.4 }),
        ),
    },
    {
      name: 'history-import-error',
      expectedText: 'The import stopped early',
      arrange: (app) =>
        app.evaluate(({ services }) =>
          services.historyImporter.store.setState({ status: 'failed' }),
        ),
    },
    {
      name: 'history-one-night',
      expectedText: 'Average score',
      arrange: (app) => importHealthSamples(app, createPastNights(['05:10'])),
    },
  ],
  ...createQueryStates('history', '/history'),
] satisfies StateSequence[];
