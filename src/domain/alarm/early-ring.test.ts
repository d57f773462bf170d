import { findEarlyRingReason, getSignalStartAt } from './early-ring';
import { createAlarm, createOccurrence } from '../../../dev/testing/alarm-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const NIGHT = { startAt: parseTime('23:00'), entitlement: 'active' };
const CONDITIONS = { alarm: createAlarm(), night: NIGHT, entitlement: 'active', sunriseSec: 0 };
const WATCH_RING = { at: parseTime('06:35'), source: 'watch', reason: 'motion', isInApp: false };

function findReason({
  stage = 'core',
  source = 'health',
  time = '06:41',
  deliveryTime = time,
  occurrence = {},
  ...conditions
}) {
  return findEarlyRingReason(
    createOccurrence(occurrence),
    { stage, source, observedAt: parseTime(time) },
    { ...CONDITIONS, ...conditions },
    parseTime(deliveryTime),
  );
}

describe('findEarlyRingReason', () => {
  it.each([
    ['core', 'light_sleep'],
    ['awake', 'awake'],
    ['deep', null],
    ['rem', null],
    ['asleepUnspecified', null],
  ])('maps %s inside the window to %s', (stage, expected) => {
    expect(findReason({ stage })).toBe(expected);
  });

  it('rings at the first instant of the window', () => {
    expect(findReason({ time: '06:30' })).toBe('light_sleep');
  });

  it('ignores an observation from before the window that is delivered inside it', () => {
    expect(findReason({ time: '06:29:59', deliveryTime: '06:31' })).toBeNull();
  });

  it('leaves the target to the system alarm', () => {
    expect(findReason({ time: '07:00' })).toBeNull();
  });

  it('does not ring without a night', () => {
    expect(findReason({ night: null })).toBeNull();
  });

  it('does not ring in a night that started inside the window', () => {
    expect(findReason({ night: { ...NIGHT, startAt: parseTime('06:35') } })).toBeNull();
  });

  it('does not ring an alarm that was saved inside its window', () => {
    expect(findReason({ occurrence: { armedAt: parseTime('06:35') } })).toBeNull();
  });

  it('does not ring in a night that started after a lapse', () => {
    expect(findReason({ night: { ...NIGHT, entitlement: 'expired' } })).toBeNull();
  });

  it('ignores an estimate during the sunrise', () => {
    expect(findReason({ source: 'estimate', time: '06:39:59', sunriseSec: 600 })).toBeNull();
  });

  it('counts an estimate when the sunrise ends', () => {
    expect(findReason({ source: 'estimate', time: '06:40', sunriseSec: 600 })).toBe('light_sleep');
  });

  it('counts a health sample during the sunrise', () => {
    expect(findReason({ time: '06:31', sunriseSec: 600 })).toBe('light_sleep');
  });

  it('rings the phone of an audible alarm while only the watch rings', () => {
    expect(findReason({ occurrence: { ring: WATCH_RING } })).toBe('light_sleep');
  });

  it('does not ring a haptic-only alarm while the watch rings', () => {
    const alarm = createAlarm({ hapticOnly: true });

    expect(findReason({ alarm, occurrence: { ring: WATCH_RING } })).toBeNull();
  });
});

describe('getSignalStartAt', () => {
  it('waits for at most half of the window', () => {
    const wakeWindow = { startAt: parseTime('06:50'), targetAt: parseTime('07:00') };

    const startAt = getSignalStartAt(createOccurrence({ wakeWindow }), {
      ...CONDITIONS,
      sunriseSec: 900,
    });

    expect(startAt).toBe(parseTime('06:55'));
  });

  it('allows watch motion in the whole window without a night', () => {
    const conditions = { ...CONDITIONS, night: null, sunriseSec: 600 };

    expect(getSignalStartAt(createOccurrence(), conditions)).toBe(parseTime('06:30'));
  });

  it('is the target after a lapse', () => {
    const conditions = { ...CONDITIONS, night: null, entitlement: 'expired' };

    expect(getSignalStartAt(createOccurrence(), conditions)).toBe(parseTime('07:00'));
  });
});
