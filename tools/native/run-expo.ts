import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** The checks build with these values, so that they need no `.env` file. */
export const EXAMPLE_SETTINGS = {
  APP_BUNDLE_ID: 'com.example.sleephome',
  APPLE_TEAM_ID: 'ABCDE12345',
  EXPO_PUBLIC_ENTITLEMENT_SERVER_URL: 'https://example.com',
  EXPO_PUBLIC_ROLLBAR_TOKEN: '',
};

/** Runs one of Expo's executables without network access, and returns its standard output. */
export function runExpo(
  executable: 'expo' | 'expo-modules-autolinking',
  commandArguments: readonly string[],
  projectDirectory: string,
): string {
  const executablePath = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', executable);
  return execFileSync(executablePath, commandArguments, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...EXAMPLE_SETTINGS,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sleep-home-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
