import { buildSessions } from './sessions';
import { createSleepSample, createTrackingPeriod } from '../../../dev/testing/sleep-fixtures';

const FIRST_PART = createSleepSample('core', '23:00', '02:00');
const NIGHT_SAMPLE = createSleepSample('core', '23:00', '06:00');

describe('grouping', () => {
  it.each([
    ['04:00', 1],
    ['04:00:01', 2],
  ])('groups sleep until 02:00 and from %s into %i', (startTime, expectedCount) => {
    const sessions = buildSessions([FIRST_PART, createSleepSample('core', startTime, '07:00')], []);

    expect(sessions).toHaveLength(expectedCount);
  });

  it.each([
    ['awake', 1],
    ['inBed', 2],
  ])('groups sleep around 3 h of %s into %i', (stage, expectedCount) => {
    const samples = [
      FIRST_PART,
      createSleepSample(stage, '02:00', '05:00'),
      createSleepSample('core', '05:00', '07:00'),
    ];

    expect(buildSessions(samples, [])).toHaveLength(expectedCount);
  });

  it.each([
    ['user', 1],
    ['alarm', 1],
    ['automatic', 2],
  ])('groups distant samples before an end by %s into %i', (endReason, expectedCount) => {
    const samples = [NIGHT_SAMPLE, createSleepSample('core', '12:00', '13:10')];

    const sessions = buildSessions(samples, [createTrackingPeriod('22:50', '14:00', endReason)]);

    expect(sessions).toHaveLength(expectedCount);
  });

  it('gives a forgotten End to the main sleep after a short first one', () => {
    const period = createTrackingPeriod('22:50', '14:00', 'automatic');
    const samples = [
      createSleepSample('core', '23:00', '23:30'),
      createSleepSample('core', '02:00', '08:00'),
    ];

    expect(buildSessions(samples, [period])).toMatchObject([
      { periods: [] },
      { periods: [period] },
    ]);
  });

  it('does not give a forgotten End to a longer sleep many hours after Start', () => {
    const period = createTrackingPeriod('18:00', '14:00', 'automatic');
    const samples = [
      createSleepSample('core', '18:10', '19:00'),
      createSleepSample('core', '01:00', '08:00'),
    ];

    expect(buildSessions(samples, [period])).toMatchObject([{ inBedMin: 60 }, { inBedMin: 420 }]);
  });
});

describe('time in bed', () => {
  it('counts inBed time only within 60 min of the session', () => {
    const sessions = buildSessions(
      [NIGHT_SAMPLE, createSleepSample('inBed', '20:00', '11:00')],
      [],
    );

    expect(sessions).toMatchObject([{ inBedMin: 540 }]);
  });

  it('does not count the gap between inBed time and the session', () => {
    const sessions = buildSessions(
      [NIGHT_SAMPLE, createSleepSample('inBed', '22:10', '22:30')],
      [],
    );

    expect(sessions).toMatchObject([{ inBedMin: 440 }]);
  });

  it.each([
    ['07:00', 600],
    ['07:01', 540],
  ])('counts a Start at 21:00 and an End at %s as %i min', (endTime, inBedMin) => {
    const sessions = buildSessions([NIGHT_SAMPLE], [createTrackingPeriod('21:00', endTime)]);

    expect(sessions).toMatchObject([{ inBedMin }]);
  });
});
