import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, nameFilter = ''] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- DIRECTORY [NAME_PATTERN]');
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'playwright.screenshots.config.ts'],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
      SCREENSHOT_FILTER: nameFilter,
    },
  },
);
process.exitCode = status ?? 1;
