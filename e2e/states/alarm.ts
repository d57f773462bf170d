import type { StateSequence } from './screen-state';
import { parseTime } from '../../dev/testing/test-phone';
import { motion } from '../../src/ui/theme';
import { openAsEstablishedUser } from '../support/established-user';
import { observeStage, pressStartNight, saveAlarm } from '../support/night-setup';

export const ALARM_STATES = [
  [
    {
      name: 'alarm-set',
      expectedText: 'Set on your watch',
      isMain: true,
      arrange: (app) => openAsEstablishedUser(app, { path: '/alarm' }),
    },
    {
      name: 'ringing',
      expectedText: 'Snooze 9 min',
      isMain: true,
      arrange: async (app) => {
        await app.pressButton('Close');
        await saveAlarm(app);
        await pressStartNight(app);
        await observeStage(app, 'deep', '01:00');
        await observeStage(app, 'core', '06:41');
        await app.page.waitForTimeout(motion.ringingMs);
      },
    },
    {
      name: 'ringing-snoozed',
      expectedText: 'Rings again at 6:50',
      arrange: async (app) => {
        await app.pressButton('Snooze 9 min');
        await app.page.waitForTimeout(motion.ringingMs);
      },
    },
    {
      name: 'ringing-after-snooze',
      expectedText: 'Your snooze is over',
      arrange: async (app) => {
        await app.advanceTo(parseTime('06:50'));
        await app.page.waitForTimeout(motion.ringingMs);
      },
    },
  ],
  [
    {
      name: 'alarm-new',
      expectedText: 'Save alarm',
      arrange: (app) => app.open({ path: '/alarm', entitlement: 'active' }),
    },
    {
      name: 'alarm-off',
      expectedText: 'Save alarm',
      arrange: (app) => app.page.getByRole('switch', { name: 'Alarm', exact: true }).click(),
    },
    {
      name: 'alarm-discard-dialog',
      expectedText: 'Keep editing',
      arrange: async (app) => {
        await app.page.getByRole('radio', { name: '10 minutes' }).click();
        await app.pressButton('Close');
      },
    },
    {
      name: 'alarm-invalid',
      expectedText: 'Choose at least one day',
      arrange: async (app) => {
        await app.pressButton('Discard');
        await app.page.waitForURL('/');
        await saveAlarm(app, { weekdays: [1] });
        await app.openPath('/alarm');
        await app.page.getByRole('checkbox', { name: 'Monday' }).click();
      },
    },
    {
      name: 'alarm-denied',
      expectedText: 'Alarms aren’t allowed',
      arrange: async (app) => {
        await app.evaluate(({ phone }) => phone.alarms.setPermission('denied'));
        await app.page.getByRole('checkbox', { name: 'Tuesday' }).click();
        await app.pressButton('Save alarm');
        const toast = app.page.getByText('Saved as a notification');
        await toast.waitFor();
        await toast.waitFor({ state: 'hidden' });
      },
    },
    {
      name: 'alarm-expired',
      expectedText: 'This alarm still rings on time',
      arrange: async (app) => {
        await app.evaluate(({ phone }) => phone.alarms.setPermission('granted'));
        await saveAlarm(app);
        await app.setEntitlement('expired');
      },
    },
  ],
  [
    {
      name: 'alarm-locked',
      expectedText: 'Unlock with Sleep Home Plus',
      arrange: (app) => app.open({ path: '/alarm' }),
    },
  ],
] satisfies StateSequence[];
