import type { StateSequence } from './screen-state';
import { failDatabaseReads, remountScreens, stallDatabaseReads } from '../support/database-faults';

const QUERY_FAULTS = [
  { suffix: 'loading', expectedText: /^Loading your/, injectFault: stallDatabaseReads },
  { suffix: 'error', expectedText: /didn’t load$/, injectFault: failDatabaseReads },
];

/** The loading and error states of a screen that reads the database. */
export function createQueryStates(screenName: string, path: string): StateSequence[] {
  return QUERY_FAULTS.map(({ suffix, expectedText, injectFault }) => [
    {
      name: `${screenName}-${suffix}`,
      expectedText,
      arrange: async (app) => {
        await app.open({ entitlement: 'active' });
        await injectFault(app);
        if (path === '/history') await remountScreens(app);
        await app.openPath(path);
      },
    },
  ]);
}
