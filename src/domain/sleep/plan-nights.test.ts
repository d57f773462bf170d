import fc from 'fast-check';

import { planNights } from './plan-nights';
import { createSleepSample, createTrackingPeriod } from '../../../dev/testing/sleep-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../../dev/testing/test-phone';
import { DAY_MS, HOUR_MS } from '../time/duration';

const FIRST_AT = parseTime('18:00');

function computeNights(samples, periods = []) {
  const { nights } = planNights(
    { samples, periods, storedNights: [], deletedIntervals: [], recordingStartAt: FIRST_AT },
    { startAt: FIRST_AT, endAt: FIRST_AT + 3 * DAY_MS },
    { goalMin: 480, timeZone: TEST_TIME_ZONE, createId: () => 'night' },
  );
  return nights
    .map(({ night, session }) => ({ ...night, segments: session?.segments }))
    .sort((first, second) => first.startAt - second.startAt);
}

it('dates a session across midnight by its end', () => {
  const nights = computeNights([
    createSleepSample('core', '21:00', '00:00'),
    createSleepSample('rem', '00:00', '00:30'),
  ]);

  expect(nights).toMatchObject([{ wakeDate: '2027-01-11', asleepMin: 210 }]);
});

it('dates a started night by its last sample, not by its End', () => {
  const nights = computeNights(
    [createSleepSample('core', '19:00', '23:50')],
    [createTrackingPeriod('18:50', '00:10')],
  );

  expect(nights).toMatchObject([{ wakeDate: '2027-01-10' }]);
});

it('makes every session of a wake date but the longest a nap, even a started one', () => {
  const nights = computeNights(
    [createSleepSample('core', '23:00', '03:00'), createSleepSample('core', '09:00', '14:00')],
    [createTrackingPeriod('23:00', '03:00')],
  );

  expect(nights).toMatchObject([{ state: 'nap' }, { state: 'complete' }]);
});

it.each([
  ['02:59', 'nap'],
  ['03:00', 'complete'],
])('gives unstarted sleep from 00:00 to %s the state %s', (endTime, state) => {
  expect(computeNights([createSleepSample('core', '00:00', endTime)])).toMatchObject([{ state }]);
});

it.each([
  ['00:59', 'incomplete'],
  ['01:00', 'complete'],
])('gives started sleep from 00:00 to %s the state %s', (endTime, state) => {
  const nights = computeNights(
    [createSleepSample('core', '00:00', endTime)],
    [createTrackingPeriod('23:00', '07:00')],
  );

  expect(nights).toMatchObject([{ state }]);
});

it.each(['inBed', 'awake'])('makes no night from %s samples alone', (stage) => {
  expect(computeNights([createSleepSample(stage, '23:00', '07:00')])).toEqual([]);
});

describe('any samples', () => {
  const sampleArbitrary = fc
    .record({
      stage: fc.constantFrom('inBed', 'asleepUnspecified', 'awake', 'core', 'deep', 'rem'),
      source: fc.constantFrom('watch', 'phone', 'other'),
      startAt: fc.nat(200).map((index) => FIRST_AT + (index * HOUR_MS) / 4),
      durationMs: fc.integer({ min: 2, max: 5 * HOUR_MS }),
      /** The random input of each transformation. */
      choice: fc.nat(),
    })
    .map((sample) => ({ ...sample, type: 'sleep', endAt: sample.startAt + sample.durationMs }));
  const periodsArbitrary = fc.constantFrom(
    [],
    [createTrackingPeriod('23:00', '07:00')],
    [createTrackingPeriod('23:00', '14:00', 'automatic')],
    [createTrackingPeriod('23:00', '03:00'), createTrackingPeriod('03:05', '07:00')],
  );

  const reorderSamples = (samples) =>
    [...samples].sort((first, second) => first.choice - second.choice);
  const duplicateSamples = (samples) => [
    ...samples,
    ...samples.filter(({ choice }) => choice % 2 === 0),
  ];
  const splitSamples = (samples) =>
    samples.flatMap((sample) => {
      const splitAt = sample.startAt + 1 + (sample.choice % (sample.durationMs - 1));
      return [
        { ...sample, endAt: splitAt },
        { ...sample, startAt: splitAt },
      ];
    });

  it.each([
    ['reordered', reorderSamples],
    ['duplicated', duplicateSamples],
    ['split', splitSamples],
  ])('give the same nights when they are %s', (_name, transformSamples) => {
    const samplesArbitrary = fc.array(sampleArbitrary, {
      minLength: 3,
      maxLength: 30,
      size: 'max',
    });

    const property = fc.property(samplesArbitrary, periodsArbitrary, (samples, periods) => {
      expect(computeNights(transformSamples(samples), periods)).toEqual(
        computeNights(samples, periods),
      );
    });

    fc.assert(property, { seed: 20270111, numRuns: 200 });
  });
});
