import { execFile } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { createRollbarErrorReporter } from './rollbar-error-reporter';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' }, NativeModules: {} }));
// Metro picks this build through a `.native.js` file, which plain Node does not resolve.
jest.mock('rollbar', () => jest.requireActual('rollbar/src/react-native/rollbar'));
jest.mock('rollbar/src/react-native/logger');

const PRIVATE_ERROR = new Error('heart rate 52 in Bedroom');

let server, events, items, isServerAnswering, globalHandler;

function createReporter(accessToken = 'client-token') {
  const endpoint = `http://127.0.0.1:${server.address().port}/api/1/item/`;
  return createRollbarErrorReporter({ accessToken, appVersion: '1.2.3', endpoint });
}

async function waitForCode(code) {
  while (!listCodes().includes(code)) await once(events, 'delivery');
}

function listCodes() {
  return items.map((item) => item.data.body.message.body);
}

beforeEach(async () => {
  events = new EventEmitter();
  items = [];
  isServerAnswering = true;
  server = createServer(async (request, response) => {
    items.push(await json(request));
    events.emit('delivery');
    if (isServerAnswering) response.end('{"err":0}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  globalHandler = (error, isFatal) => events.emit('crash', error, isFatal);
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('sends the code and the app version, and nothing from the cause', async () => {
  createReporter().reportError('health_sync_failed', PRIVATE_ERROR);

  await waitForCode('health_sync_failed');

  expect(items).toEqual([
    {
      access_token: 'client-token',
      data: {
        body: { message: { body: 'health_sync_failed' }, telemetry: [] },
        code_version: '1.2.3',
        context: '',
        environment: 'test',
        framework: 'react-native',
        language: 'javascript',
        level: 'error',
        notifier: {
          name: 'rollbar-react-native',
          version: expect.any(String),
          configured_options: expect.objectContaining({ captureIp: false }),
          diagnostic: { original_arg_types: ['string', 'undefined', 'undefined'] },
        },
        platform: 'ios',
        timestamp: expect.any(Number),
        uuid: expect.any(String),
      },
    },
  ]);
});

it('sends each code once', async () => {
  const reporter = createReporter();

  reporter.reportError('first_code');
  await waitForCode('first_code');
  reporter.reportError('first_code');
  reporter.reportError('second_code');
  await waitForCode('second_code');

  expect(listCodes()).toEqual(['first_code', 'second_code']);
});

it('attaches no earlier event to a report', async () => {
  const reporter = createReporter();

  reporter.reportError('first_code');
  reporter.reportError('second_code');
  await waitForCode('second_code');

  expect(items.flatMap((item) => item.data.body.telemetry)).toEqual([]);
});

it('sends nothing without a token', async () => {
  createReporter('').reportError('unsent_code');
  createReporter().reportError('sent_code');

  await waitForCode('sent_code');

  expect(listCodes()).toEqual(['sent_code']);
});

it('reports a fatal error by code before React Native handles it', async () => {
  createReporter();

  globalHandler(PRIVATE_ERROR, true);
  await once(events, 'crash');

  expect(listCodes()).toEqual(['fatal_javascript_error']);
  expect(JSON.stringify(items)).not.toMatch(/heart rate|\.test\.ts/);
});

it('passes a fatal error on when Rollbar does not answer', async () => {
  isServerAnswering = false;
  createReporter();

  globalHandler(PRIVATE_ERROR, true);

  expect(await once(events, 'crash')).toEqual([PRIVATE_ERROR, true]);
});

it('keeps the native crash reporter out of the iOS build', async () => {
  const command = ['expo-modules-autolinking', 'react-native-config', '--platform=ios', '--json'];

  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...command]);

  const linkedPackages = Object.keys(JSON.parse(stdout).dependencies);
  expect(linkedPackages).toContain('react-native-svg');
  expect(linkedPackages).not.toContain('rollbar-react-native');
});
