import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runDatasetCommand } from './run-dataset-command';
import { createExamplesByInput, trainModels } from './train-models';

const WEIGHTS_PATH = path.join(__dirname, '../../src/domain/staging/shipped-weights.json');
const DECIMAL_COUNT = 4;
const INNERMOST_OBJECT_PATTERN = /\{[^{}]*\}/g;

runDatasetCommand('stages:train', (nights) => {
  const json = JSON.stringify(trainModels(nights.map(createExamplesByInput)), roundNumber, 2);
  // One line per feature makes the file a table that can be read and compared.
  const table = json.replace(INNERMOST_OBJECT_PATTERN, (values) => values.replace(/\s+/g, ' '));
  writeFileSync(WEIGHTS_PATH, `${table}\n`);
  console.log(`Trained on ${nights.length} nights. Wrote ${path.relative('', WEIGHTS_PATH)}.`);
});

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(DECIMAL_COUNT)) : value;
}
