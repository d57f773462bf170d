import { parseHealthSample } from './parse-health-sample';

const HEART_RATE = { id: 'A', type: 'heartRate', startAt: 1000, endAt: 1000, value: 54 };
const SLEEP = {
  id: 'B',
  type: 'sleep',
  startAt: 1000,
  endAt: 2000,
  value: 4,
  sourceBundleId: 'com.apple.health.1F2E',
  sourceProductType: 'Watch7,5',
};

it.each([
  [0, 'inBed'],
  [1, 'asleepUnspecified'],
  [2, 'awake'],
  [3, 'core'],
  [4, 'deep'],
  [5, 'rem'],
])('reads sleep value %i as %s', (value, stage) => {
  expect(parseHealthSample({ ...SLEEP, value })).toEqual({
    id: 'B',
    type: 'sleep',
    startAt: 1000,
    endAt: 2000,
    stage,
    source: 'watch',
  });
});

it.each([
  ['com.apple.health.1F2E', 'Watch7,5', 'watch'],
  ['com.apple.health.9C0D', 'iPhone17,1', 'phone'],
  ['com.apple.Health', undefined, 'phone'],
  ['com.example.tracker.watch', 'Watch7,5', 'other'],
  ['com.applesauce.sleep', 'iPhone17,1', 'other'],
])('classifies %s on %s as %s', (sourceBundleId, sourceProductType, source) => {
  expect(parseHealthSample({ ...SLEEP, sourceBundleId, sourceProductType })).toMatchObject({
    source,
  });
});

it('accepts a biometric sample without a duration', () => {
  expect(parseHealthSample(HEART_RATE)).toEqual(HEART_RATE);
});

it.each([
  ['no object', null],
  ['an unknown stage', { ...SLEEP, value: 6 }],
  ['an unknown type', { ...HEART_RATE, type: 'steps' }],
  ['no id', { ...HEART_RATE, id: undefined }],
  ['a non-finite value', { ...HEART_RATE, value: 'NaN' }],
  ['a heart rate of 0', { ...HEART_RATE, value: 0 }],
  ['an end before its start', { ...SLEEP, endAt: 999 }],
])('rejects a payload with %s', (_description, payload) => {
  expect(parseHealthSample(payload)).toBeNull();
});
