import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the system's Chromium. Playwright's own download is not used. */
export function findChromium(): string {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    (path) => path !== null,
  );
  if (!executablePath)
    throw new Error(`Chromium not found. Tried: ${EXECUTABLE_NAMES.join(', ')}.`);
  return executablePath;
}
