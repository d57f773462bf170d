import { createExamplesByInput, trainModels } from './train-models';
import { generateNight } from '../../dev/generators/generate-night';
import { SHIPPED_MODELS } from '../../src/domain/staging/shipped-models';
import { HOUR_MS } from '../../src/domain/time/duration';

function listFeatureNames(models) {
  return Object.values(models).map(({ weights }) => Object.keys(weights));
}

it('trains a weight for every feature of the shipped models', () => {
  const night = generateNight({ seed: 1, bedtimeAt: 0, wakeAt: 2 * HOUR_MS });

  const models = trainModels([createExamplesByInput(night)]);

  expect(listFeatureNames(models)).toEqual(listFeatureNames(SHIPPED_MODELS));
});
