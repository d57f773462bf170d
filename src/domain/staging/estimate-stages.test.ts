import fc from 'fast-check';

import { collapseRuns, estimateStages } from './estimate-stages';
import { NightSignals } from './night-signals';
import { SHIPPED_MODELS } from './shipped-models';
import { generateNight } from '../../../dev/generators/generate-night';
import {
  calculateAgreementPercent,
  convertToSparseNight,
  estimateNight,
  sliceReadings,
} from '../../../dev/testing/staging-fixtures';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/duration';

const night = generateNight({ seed: 1, bedtimeAt: 0, wakeAt: 2 * HOUR_MS });
const sparseNight = convertToSparseNight(night);
const NIGHTS_BY_INPUT = [
  ['dense heart rate and motion', night],
  ['dense heart rate', { ...night, motion: [] }],
  ['sparse heart rate and motion', sparseNight],
  ['sparse heart rate', { ...sparseNight, motion: [] }],
  ['motion', { ...night, heartRate: [] }],
];

function estimateAt(now, deliveries, previous = null) {
  const signals = new NightSignals(0);
  for (const readings of deliveries) signals.addReadings(readings);
  const models = { shipped: SHIPPED_MODELS, personal: null };
  return estimateStages({ signals, models, previous, now });
}

describe('estimateStages', () => {
  it.each(NIGHTS_BY_INPUT)('changes no earlier estimate when %s is truncated', (_, readings) => {
    const estimates = estimateNight(readings);

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 239 }), (epochCount) => {
        const endAt = epochCount * 30 * SECOND_MS;
        const truncatedEstimates = estimateAt(endAt, [sliceReadings(readings, -1, endAt)]);
        expect(truncatedEstimates).toEqual(
          estimates.filter(({ observedAt }) => observedAt <= endAt),
        );
      }),
      { seed: 1, numRuns: 4 },
    );
  });

  it('gives the same estimates for reordered and duplicated readings', () => {
    const reversed = {
      heartRate: [...night.heartRate].reverse(),
      motion: [...night.motion].reverse(),
    };

    expect(estimateAt(night.wakeAt, [reversed, night])).toEqual(estimateNight(night));
  });

  it('gives the same estimates for two deliveries as for one', () => {
    const first = estimateAt(HOUR_MS, [sliceReadings(night, -1, HOUR_MS)]);

    const second = estimateAt(night.wakeAt, [night], first.at(-1));

    expect([...first, ...second]).toEqual(estimateNight(night));
  });

  it('does not estimate an epoch again when its heart rate arrives late', () => {
    const previous = estimateNight({ ...night, heartRate: [] }).at(-1);

    expect(estimateAt(night.wakeAt, [night], previous)).toEqual([]);
  });

  it('gives no estimate without a signal', () => {
    expect(estimateAt(HOUR_MS, [])).toEqual([]);
  });

  it('dates an estimate at its newest signal', () => {
    const estimates = estimateAt(HOUR_MS, [{ heartRate: [{ at: 601_000, bpm: 58 }], motion: [] }]);

    expect(estimates).toMatchObject([{ observedAt: 601_000 }]);
  });

  it('estimates a sparse reading before its epoch ends', () => {
    const estimates = estimateAt(601_000, [{ heartRate: [{ at: 601_000, bpm: 58 }], motion: [] }]);

    expect(estimates).toHaveLength(1);
  });

  it('waits for the end of an epoch of dense heart rate', () => {
    const now = HOUR_MS + 10 * SECOND_MS;

    const estimates = estimateAt(now, [{ ...sliceReadings(night, -1, now), motion: [] }]);

    expect(estimates.at(-1).observedAt).toBe(HOUR_MS);
  });

  it('waits for the motion of an epoch whose heart rate arrives first', () => {
    const { heartRate } = sliceReadings(sparseNight, -1, HOUR_MS);
    const { motion } = sliceReadings(sparseNight, -1, HOUR_MS - 1);

    const estimates = estimateAt(HOUR_MS, [{ heartRate, motion }]);

    expect(estimates.at(-1).observedAt).toBe(HOUR_MS - 30 * SECOND_MS);
  });

  it('leaves a reading that is dated in the future for later', () => {
    expect(estimateAt(HOUR_MS, [night]).at(-1).observedAt).toBe(HOUR_MS);
  });

  it('gives the same stages for motion epochs that do not align with the start', () => {
    const motion = night.motion.map((reading) => ({ ...reading, at: reading.at - 13 * SECOND_MS }));

    const estimates = estimateNight({ ...night, motion });

    expect(estimates.map(({ stage }) => stage)).toEqual(
      estimateNight(night).map(({ stage }) => stage),
    );
  });

  it('continues when motion stops and heart rate becomes sparse', () => {
    const firstHour = sliceReadings(night, -1, HOUR_MS);
    const secondHour = { ...sliceReadings(sparseNight, HOUR_MS, Infinity), motion: [] };

    const estimates = estimateAt(night.wakeAt, [firstHour, secondHour]);

    expect(estimates.slice(120).map(({ observedAt }) => observedAt)).toEqual(
      secondHour.heartRate.map(({ at }) => at),
    );
  });

  it('holds a stage from one sparse reading to the next', () => {
    const runs = collapseRuns(estimateNight({ ...sparseNight, motion: [] }));

    const longestRunMs = Math.max(...runs.map((run) => run.observedAt - run.stageStartAt));
    expect(longestRunMs).toBeGreaterThanOrEqual(15 * MINUTE_MS);
  });

  it('does not count a gap in the signals as time that a stage has held', () => {
    const beforeGap = sliceReadings(night, -1, 60 * MINUTE_MS);
    const afterGap = sliceReadings(night, 85 * MINUTE_MS, 85.5 * MINUTE_MS);

    const estimates = estimateAt(night.wakeAt, [beforeGap, afterGap]);

    expect(estimates.at(-1).stageStartAt).toBe(85.5 * MINUTE_MS);
  });

  it('agrees with most of a generated night', () => {
    expect(calculateAgreementPercent(generateNight({ seed: 2, bedtimeAt: 0 }))).toBeGreaterThan(65);
  });
});
