import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { reportViolations } from './report-violations';
import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runExpo } from './run-expo';

const MAX_PRODUCTION_SIZE_MB = 7;
const BYTES_PER_MB = 1_000_000;
const NON_PRODUCTION_PATH_PATTERN = /^\/?(dev|e2e|tools)\//;

interface Bundle {
  sizeMb: number;
  /** Relative to the repository. */
  sourcePaths: string[];
}

/** Exports the entry in `projectDirectory` as a Release build does: bytecode with a source map. */
function exportBundle(projectDirectory: string): Bundle {
  const outputDirectory = createTemporaryDirectory();
  runExpo(
    'expo',
    ['export', '--platform', 'ios', '--source-maps', '--output-dir', outputDirectory],
    projectDirectory,
  );
  const readJson = (relativePath: string): unknown =>
    JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  const metadata = readJson('metadata.json') as { fileMetadata: { ios: { bundle: string } } };
  const bundlePath = metadata.fileMetadata.ios.bundle;
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  return {
    sizeMb: statSync(path.join(outputDirectory, bundlePath)).size / BYTES_PER_MB,
    sourcePaths: sources,
  };
}

function listNonProductionPaths({ sourcePaths }: Bundle): string[] {
  return sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATH_PATTERN.test(sourcePath));
}

const productionBundle = exportBundle(REPOSITORY_DIRECTORY);
const devBundle = exportBundle(path.join(REPOSITORY_DIRECTORY, 'dev'));
const sizeSummary = `The production bundle is ${productionBundle.sizeMb.toFixed(2)} MB (limit ${MAX_PRODUCTION_SIZE_MB} MB).`;

const violations = listNonProductionPaths(productionBundle).map(
  (sourcePath) => `The production bundle contains ${sourcePath}.`,
);
if (productionBundle.sizeMb > MAX_PRODUCTION_SIZE_MB) violations.push(sizeSummary);
if (listNonProductionPaths(devBundle).length === 0) {
  violations.push(
    'NON_PRODUCTION_PATH_PATTERN matches nothing in the dev bundle, so it proves nothing.',
  );
}
reportViolations(violations, `${sizeSummary} It contains nothing from dev/.`);
