import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { TestBackend } from '../dev/testing/entitlement-server-fixtures';

let backend, serverProcess;

function spawnServer(changes) {
  const env = { ...backend.variables, PORT: '0', ...changes };
  return spawn(process.execPath, ['--import', 'tsx', require.resolve('./main')], { env });
}

async function waitForUrl() {
  const [line] = await once(createInterface(serverProcess.stdout), 'line');
  return /http:\/\/127\.0\.0\.1:\d+/.exec(line)[0];
}

beforeEach(async () => {
  backend = await TestBackend.start();
});

afterEach(async () => {
  serverProcess.kill('SIGKILL');
  await backend.close();
});

it('exits with 1 and names an invalid variable', async () => {
  serverProcess = spawnServer({ APP_BUNDLE_ID: '' });

  const [output, [exitCode]] = await Promise.all([
    text(serverProcess.stderr),
    once(serverProcess, 'exit'),
  ]);

  expect(output).toContain('"APP_BUNDLE_ID" is required');
  expect(exitCode).toBe(1);
});

it('answers the request in flight and exits with 0 on SIGTERM', async () => {
  serverProcess = spawnServer({});
  backend.url = await waitForUrl();
  backend.api.latencyMs = 300;
  const exit = once(serverProcess, 'exit');
  const response = backend.postTransaction(await backend.signPurchase());
  await once(backend.api.server.server, 'request');

  serverProcess.kill('SIGTERM');

  expect(await response).toMatchObject({ status: 200, body: { entitlement: 'trial' } });
  expect(await exit).toEqual([0, null]);
});
