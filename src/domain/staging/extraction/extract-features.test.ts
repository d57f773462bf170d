import fc from 'fast-check';

import { extractFeatures } from './extract-features';
import { generateNight } from '../../../../dev/generators/generate-night';
import { convertToSparseNight, sliceReadings } from '../../../../dev/testing/staging-fixtures';
import { HOUR_MS, MINUTE_MS } from '../../time/duration';
import { NightSignals } from '../night-signals';
import { SHIPPED_MODELS } from '../shipped-models';

const night = generateNight({ seed: 1, bedtimeAt: 0 });
const sparseNight = convertToSparseNight(night);
const FIFTH_HOUR_END_INDEX = 599;

function extractFromReadings(readings, epochIndex = FIFTH_HOUR_END_INDEX) {
  const signals = new NightSignals(0);
  signals.addReadings(readings);
  return extractFeatures(signals, epochIndex);
}

describe('extractFeatures', () => {
  it.each([
    ['denseWithMotion', night],
    ['dense', { ...night, motion: [] }],
    ['sparseWithMotion', sparseNight],
    ['sparse', { ...sparseNight, motion: [] }],
    ['motion', { ...night, heartRate: [] }],
  ])('gives the %s model exactly the features that it was trained on', (inputType, readings) => {
    const epoch = extractFromReadings(readings);

    expect(epoch.inputType).toBe(inputType);
    expect([...epoch.features.keys()]).toEqual(Object.keys(SHIPPED_MODELS[inputType].weights));
  });

  it.each([
    [10, 'sparseWithMotion'],
    [15, 'motion'],
  ])('treats heart rate that lags motion by %d min as %s', (lagMin, expectedInputType) => {
    const { heartRate } = sliceReadings(sparseNight, 0, 5 * HOUR_MS - lagMin * MINUTE_MS);

    expect(extractFromReadings({ ...night, heartRate }).inputType).toBe(expectedInputType);
  });

  it('returns null when every signal is stale', () => {
    expect(extractFromReadings(sliceReadings(night, 0, 4 * HOUR_MS))).toBeNull();
  });

  it('does not depend on signals from long before the epoch', () => {
    const recentReadings = sliceReadings(night, 115 * MINUTE_MS, Infinity);

    expect(extractFromReadings(recentReadings)).toEqual(extractFromReadings(night));
  });

  it('gives finite values for any readings', () => {
    const at = fc.integer({ min: 0, max: 5 * MINUTE_MS });
    const readings = fc.record({
      heartRate: fc.array(fc.record({ at, bpm: fc.integer({ min: 0, max: 300 }) }), {
        size: 'medium',
      }),
      motion: fc.array(fc.record({ at, motionPeakG: fc.double() })),
    });

    fc.assert(
      fc.property(readings, (value) =>
        [...(extractFromReadings(value, 9)?.features.values() ?? [])].every(Number.isFinite),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
