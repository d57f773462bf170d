import { createNightExamples, trainPersonalModel } from './personal-model';
import { runToCompletion } from './sliced-computation';
import { generateNight } from '../../../../dev/generators/generate-night';
import {
  calculateAgreementPercent,
  estimateNight,
  generateAtypicalNight,
} from '../../../../dev/testing/staging-fixtures';

const history = [-7, -6, -5, -4, -3, -2, -1].map(generateAtypicalNight);

function trainOnNights(nights) {
  const examplesByNight = nights
    .map((night) => runToCompletion(createNightExamples({ ...night, startTapAt: night.bedtimeAt })))
    .filter((examples) => examples !== null);
  return runToCompletion(trainPersonalModel(examplesByNight));
}

function relabelNight(night, stage) {
  return { ...night, segments: night.segments.map((segment) => ({ ...segment, stage })) };
}

describe('the personal model', () => {
  const model = trainOnNights(history);

  it.each([
    ['heart rate', { ...generateAtypicalNight(0), motion: [] }],
    ['heart rate and motion', generateAtypicalNight(0)],
  ])('beats the shipped model on an atypical sleeper, from %s', (_, night) => {
    expect(calculateAgreementPercent(night, model)).toBeGreaterThan(
      calculateAgreementPercent(night) + 15,
    );
  });

  it('changes no estimate of a night with dense heart rate', () => {
    const night = generateNight({ seed: 1, bedtimeAt: 0, wakeAt: 3_600_000 });

    expect(estimateNight(night, model)).toEqual(estimateNight(night));
  });

  it('also learns from nights of continuous tracking', () => {
    const nights = history.map((_, seed) => generateNight({ seed, bedtimeAt: 0 }));

    expect(trainOnNights(nights)).not.toBeNull();
  });

  it.each([
    ['six nights', history.slice(1)],
    ['one stage', history.map((night) => relabelNight(night, 'core'))],
    ['unstaged sleep', history.map((night) => relabelNight(night, 'asleepUnspecified'))],
    ['no heart rate', history.map((night) => ({ ...night, heartRate: [] }))],
    [
      'an hour of heart rate a night',
      history.map((night) => ({ ...night, heartRate: night.heartRate.slice(0, 12) })),
    ],
  ])('is not trained on a history with %s', (_, nights) => {
    expect(trainOnNights(nights)).toBeNull();
  });
});
