import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parseScenario } from './parse-scenario';
import { runScenario } from './run-scenario';
import type { Scenario } from './scenario';

const TIMESTAMP_KEY_PATTERN = /^at$|At$/;

async function readScenario(filePath: string): Promise<Scenario> {
  // npm runs scripts in the package's directory, and passes the caller's as INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const scenario = parseScenario(new TextDecoder().decode(bytes));
  if (scenario.isErr()) throw new Error(`${filePath}: ${scenario.error}`);
  return scenario.value;
}

function formatTimestamps(key: string, value: unknown): unknown {
  const isTimestamp = typeof value === 'number' && TIMESTAMP_KEY_PATTERN.test(key);
  return isTimestamp ? new Date(value).toISOString() : value;
}

async function replayFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('Usage: npm run --silent replay -- SCENARIO.json...');
  for (const filePath of filePaths) {
    const result = await runScenario(await readScenario(filePath));
    console.log(JSON.stringify(result, formatTimestamps));
  }
}

replayFiles(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
