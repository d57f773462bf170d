import { listChecks } from './list-checks';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createReadinessInput } from '../../../dev/testing/readiness-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const OFFLINE_LAMP = { name: 'Reading lamp', reachable: false };

function runChecks(overrides) {
  return listChecks(createReadinessInput(overrides), createFormatter());
}

function listProblemTitles(overrides) {
  return runChecks(overrides)
    .filter(({ status }) => status === 'problem')
    .map(({ title }) => title);
}

function findCheck(subject, overrides) {
  return runChecks(overrides).find((check) => check.subject === subject);
}

it.each([
  ['Plug in your iPhone', { phoneBattery: { percent: 95, isCharging: false } }],
  ['Health has no sleep data', { hasHealthData: false }],
  ['No Apple Watch is paired', { watch: { isPaired: false, isComplicationEnabled: false } }],
  ['Sleep Home isn’t on your watch', { watch: { isAppInstalled: false, batteryPercent: 5 } }],
  ['Add Sleep Home to your watch face', { watch: { isComplicationEnabled: false } }],
  ['Your watch is down to 29%', { watch: { batteryPercent: 29 } }],
  ['The alarm couldn’t be set', { alarm: { delivery: 'failed' } }],
  ['A muted iPhone silences your alarm', { alarm: { delivery: 'notification' } }],
  ['Your watch hasn’t confirmed the alarm', { alarm: { hapticOnly: true } }],
  ['Home access is off', { homeStatus: 'denied' }],
  ['Your home isn’t responding', { homeStatus: 'failed' }],
  ['Reading lamp is offline', { mappedDevices: [OFFLINE_LAMP] }],
])('reports "%s" as the only problem', (expectedTitle, overrides) => {
  expect(listProblemTitles(overrides)).toEqual([expectedTitle]);
});

it.each([
  ['a night without an alarm', { alarm: null }],
  ['a confirmed silent alarm', { alarm: { hapticOnly: true, isWatchConfirmed: true } }],
  ['a watch battery of 30 percent', { watch: { batteryPercent: 30 } }],
  ['an unknown phone battery', { phoneBattery: null }],
  [
    'continuous tracking without a complication',
    { watch: { isComplicationEnabled: false, isContinuousTracking: true } },
  ],
  ['an offline device while away', { isAway: true, mappedDevices: [OFFLINE_LAMP] }],
  [
    'a stored offline device while the home loads',
    { homeStatus: 'loading', mappedDevices: [OFFLINE_LAMP] },
  ],
  ['denied Home access without a mapped device', { homeStatus: 'denied', mappedDevices: [] }],
])('reports no problem for %s', (_description, overrides) => {
  expect(listProblemTitles(overrides)).toEqual([]);
});

it('treats a watch battery level older than 2 h as unknown', () => {
  const check = findCheck('watchBattery', { watch: { statusAt: parseTime('19:59') } });

  expect(check).toMatchObject({ status: 'neutral', title: 'Watch battery unknown' });
});

it('does not report the alarm as set before it is read back', () => {
  expect(findCheck('alarm', { alarm: { delivery: 'unknown' } }).status).toBe('neutral');
});

it('names the backup time of an unconfirmed silent alarm', () => {
  expect(findCheck('alarm', { alarm: { hapticOnly: true } }).detail).toContain(
    'rings aloud at 7:02',
  );
});

it('names at most four devices', () => {
  const mappedDevices = Array.from({ length: 40 }, (_, index) => ({
    name: `Lamp ${index + 1}`,
    reachable: true,
  }));

  expect(findCheck('devices', { mappedDevices }).detail).toBe(
    'Lamp 1, Lamp 2, Lamp 3, Lamp 4 and 36 more.',
  );
});
