import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { runDatasetCommand } from './run-dataset-command';
import { createExamplesByInput, trainModels } from './train-models';
import { roundToDecimals } from '../../src/domain/math/statistics';

const WEIGHTS_PATH = path.join(__dirname, '../../src/domain/staging/shipped-weights.json');
const DECIMAL_COUNT = 3;

runDatasetCommand('stages:train', async (nights) => {
  const json = JSON.stringify(trainModels(nights.map(createExamplesByInput)), roundNumber);
  const options = { ...(await resolveConfig(WEIGHTS_PATH)), filepath: WEIGHTS_PATH };
  writeFileSync(WEIGHTS_PATH, await format(json, options));
  console.log(`Trained on ${nights.length} nights. Wrote ${path.relative('', WEIGHTS_PATH)}.`);
});

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? roundToDecimals(value, DECIMAL_COUNT) : value;
}
