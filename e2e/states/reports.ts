import { createQueryStates } from './query-states';
import type { StateSequence } from './screen-state';
import { openAsEstablishedUser } from '../support/established-user';
import { createPastNights, importHealthSamples } from '../support/sleep-history';

export const REPORT_STATES = [
  [
    {
      name: 'report-complete',
      expectedText: 'Three things to try',
      isMain: true,
      arrange: (app) => openAsEstablishedUser(app, { path: '/report/recent', nightCount: 28 }),
    },
    {
      name: 'reports-list',
      expectedText: 'Past weeks',
      isMain: true,
      arrange: (app) => app.pressButton('All reports'),
    },
    {
      name: 'reports-locked',
      expectedText: 'Your week, explained',
      arrange: (app) => app.setEntitlement('none'),
    },
  ],
  [
    {
      name: 'reports-empty',
      expectedText: 'Last 7 nights',
      arrange: (app) => app.open({ path: '/reports', entitlement: 'active' }),
    },
    {
      name: 'report-too-few-nights',
      expectedText: 'Not enough nights yet',
      arrange: async (app) => {
        await importHealthSamples(app, createPastNights(['06:00', '07:00']));
        await app.pressButton('Last 7 nights');
      },
    },
    {
      name: 'report-not-found',
      expectedText: 'This report isn’t here',
      arrange: async (app) => {
        await app.pressButton('Back');
        await app.openPath('/report/unknown');
      },
    },
  ],
  ...createQueryStates('report', '/report/recent'),
  ...createQueryStates('reports', '/reports'),
] satisfies StateSequence[];
