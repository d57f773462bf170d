import { runToCompletion } from './sliced-computation';
import { calculateLogits, calculateSoftmax } from '../stage-model';
import { trainStageModel } from './train-stage-model';

function createExamples(stage, count, features) {
  return Array.from({ length: count }, () => ({
    stage,
    features: new Map(Object.entries(features)),
  }));
}

function trainAndPredict(examples, features) {
  const model = runToCompletion(trainStageModel(examples, Object.keys(features)));
  return calculateSoftmax(calculateLogits(model, new Map(Object.entries(features))));
}

describe('trainStageModel', () => {
  it('separates stages by features of very different scales', () => {
    const examples = [
      ...createExamples('awake', 50, { large: 2000, small: 0.2 }),
      ...createExamples('rem', 50, { large: 2000, small: 0.1 }),
      ...createExamples('core', 50, { large: 1000, small: 0.2 }),
      ...createExamples('deep', 50, { large: 1000, small: 0.1 }),
    ];

    expect(trainAndPredict(examples, { large: 2000, small: 0.1 }).rem).toBeGreaterThan(0.9);
  });

  it('predicts the square roots of the stage shares from a constant feature', () => {
    const features = { constant: 7 };
    const examples = Object.entries({ awake: 10, rem: 40, core: 160, deep: 90 }).flatMap(
      ([stage, count]) => createExamples(stage, count, features),
    );

    expect(trainAndPredict(examples, features)).toEqual({
      awake: expect.closeTo(0.1),
      rem: expect.closeTo(0.2),
      core: expect.closeTo(0.4),
      deep: expect.closeTo(0.3),
    });
  });

  it('does not predict a stage without examples', () => {
    const examples = [
      ...createExamples('core', 500, { value: 0 }),
      ...createExamples('rem', 500, { value: 1 }),
    ];

    expect(trainAndPredict(examples, { value: 0.5 }).deep).toBeLessThan(0.01);
  });
});
