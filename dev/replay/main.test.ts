import { spawnSync } from 'node:child_process';
import path from 'node:path';

const EXAMPLE_PATH = path.join(__dirname, 'examples/deep-sleep.json');

function runReplay(...filePaths) {
  const command = ['--import', 'tsx', path.join(__dirname, 'main.ts'), ...filePaths];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

it('prints one line of JSON with ISO times per scenario', () => {
  const { stdout } = runReplay(EXAMPLE_PATH, EXAMPLE_PATH);

  const expected = { alarmFirings: [{ at: '2027-01-11T11:41:00.000Z' }] };
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([expected, expected]);
});

it('exits with 1 and names the field of an invalid scenario', () => {
  const { status, stderr } = runReplay(path.join(__dirname, '../package.json'));

  expect(status).toBe(1);
  expect(stderr).toContain('package.json: timeZone: is required');
});
