import { selectNightBiometrics } from './biometrics';
import { createBiometricSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const SPAN = { startAt: parseTime('23:00'), endAt: parseTime('06:00') };

function selectHeartRateTimes(times) {
  const samples = times.map((time) => createBiometricSample('heartRate', time, 55));
  return selectNightBiometrics(samples, SPAN).map(({ at }) => at);
}

it('leaves out heart rate from before and after the session', () => {
  expect(selectHeartRateTimes(['22:59', '01:00', '06:01'])).toEqual([parseTime('01:00')]);
});

it('keeps the first sample of each minute', () => {
  expect(selectHeartRateTimes(['01:00:05', '01:00', '01:01'])).toEqual([
    parseTime('01:00'),
    parseTime('01:01'),
  ]);
});

it('keeps a wrist temperature that begins before the session', () => {
  const sample = { ...createBiometricSample('wristTemperature', '22:30', 35.6), endAt: SPAN.endAt };

  expect(selectNightBiometrics([sample], SPAN)).toMatchObject([{ value: 35.6 }]);
});
