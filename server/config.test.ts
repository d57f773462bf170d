import { readFileSync } from 'node:fs';

import { loadConfig } from './config';
import { TestBackend } from '../dev/testing/entitlement-server-fixtures';

let backend, variables;

beforeAll(async () => {
  backend = await TestBackend.start();
  variables = backend.variables;
});

afterAll(() => backend.close());

it('listens on loopback and trusts no proxy by default', () => {
  expect(loadConfig(variables)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ ...variables, PORT: '', TRUSTED_PROXIES: '' })).toEqual(
    loadConfig(variables),
  );
});

it('ignores spaces around values and list entries', () => {
  const changes = { APP_STORE_KEY_ID: ' ABC123\n', TRUSTED_PROXIES: '10.0.0.0/8, ::1' };

  expect(loadConfig({ ...variables, ...changes })).toMatchObject({
    trustedProxies: ['10.0.0.0/8', '::1'],
    appStore: { keyId: 'ABC123' },
  });
});

it('names every missing variable at once', () => {
  expect(() => loadConfig({})).toThrow(/APP_BUNDLE_ID.*APPLE_ROOT_CERTIFICATE_FILES/s);
});

it.each([
  ['PORT', '70000'],
  ['LOG_LEVEL', 'trace'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['APP_APPLE_ID', 'id123'],
  ['APP_STORE_PRIVATE_KEY_FILE', 'missing.p8'],
  ['APP_STORE_PRIVATE_KEY_FILE', 'package.json'],
  ['APPLE_ROOT_CERTIFICATE_FILES', 'package.json'],
  ['APP_STORE_SANDBOX_URL', 'sandbox'],
  ['APP_STORE_PRODUCTION_URL', 'http://store.example'],
])('names %s when it is %s', (name, value) => {
  expect(() => loadConfig({ ...variables, [name]: value })).toThrow(name);
});

it('does not print a private key that was given instead of its path', () => {
  const privateKey = readFileSync(variables.APP_STORE_PRIVATE_KEY_FILE, 'utf8');

  expect(() => loadConfig({ ...variables, APP_STORE_PRIVATE_KEY_FILE: privateKey })).toThrow(
    /^"APP_STORE_PRIVATE_KEY_FILE" [a-z ]+ instead of a file path$/,
  );
});
