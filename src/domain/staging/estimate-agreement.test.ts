import { calculateEstimateAgreement } from './estimate-agreement';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

function createRun(stage, startTime, observedTime) {
  return { stage, stageStartAt: parseTime(startTime), observedAt: parseTime(observedTime) };
}

describe('calculateEstimateAgreement', () => {
  const recorded = [createSleepSample('core', '23:00', '03:00')];

  it('counts each run until the next one begins', () => {
    const runs = [createRun('core', '23:00', '00:25'), createRun('deep', '00:30', '01:00')];

    expect(calculateEstimateAgreement(runs, recorded)).toEqual({
      agreementPercent: 75,
      comparedMin: 120,
    });
  });

  it('leaves out a gap in the signals', () => {
    const runs = [createRun('core', '23:00', '00:00'), createRun('deep', '02:00', '03:00')];

    expect(calculateEstimateAgreement(runs, recorded)).toEqual({
      agreementPercent: 50,
      comparedMin: 120,
    });
  });

  it('returns null for less than an hour of estimates', () => {
    expect(calculateEstimateAgreement([createRun('core', '23:00', '23:59')], recorded)).toBeNull();
  });

  it('returns null for a night without stages', () => {
    const unstaged = [createSleepSample('asleepUnspecified', '23:00', '03:00')];

    expect(calculateEstimateAgreement([createRun('core', '23:00', '03:00')], unstaged)).toBeNull();
  });
});
