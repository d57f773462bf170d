import { TestBackend } from '../dev/testing/entitlement-server-fixtures';

const FIRST_CLIENT = { 'x-forwarded-for': '192.0.2.1' };
const SECOND_CLIENT = { 'x-forwarded-for': '192.0.2.2' };

let backend;

function createBody(byteCount) {
  return JSON.stringify({ deviceId: 'device', signedTransaction: 'invalid' }).padEnd(byteCount);
}

afterEach(() => backend.close());

describe('requests', () => {
  beforeEach(async () => {
    backend = await TestBackend.start();
  });

  it('reports its health without asking Apple', async () => {
    const response = await fetch(`${backend.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
    expect(backend.api.requestCount).toBe(0);
  });

  it('answers an unknown path with an error code', async () => {
    const response = await fetch(`${backend.url}/v2/entitlement`);

    expect([response.status, await response.json()]).toEqual([404, { error: 'not_found' }]);
  });

  it.each([
    ['an empty body', ''],
    ['invalid JSON', '{"deviceId":'],
    ['an array', '[]'],
    ['a missing deviceId', '{"signedTransaction":"a"}'],
    ['a missing signedTransaction', '{"deviceId":"a"}'],
    ['a numeric signedTransaction', '{"deviceId":"a","signedTransaction":1}'],
  ])('refuses %s with 400', async (_name, body) => {
    expect(await backend.postBody(body)).toEqual({
      status: 400,
      body: { error: 'invalid_request' },
    });
  });

  it('refuses a form body with 415', async () => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };

    expect(await backend.postBody('deviceId=a', headers)).toEqual({
      status: 415,
      body: { error: 'unsupported_media_type' },
    });
  });

  it('reads a body of 64 KB', async () => {
    const response = await backend.postBody(createBody(65_536));

    expect(response.body).toEqual({ error: 'invalid_signature' });
  });

  it('refuses a body over 64 KB with 413', async () => {
    expect(await backend.postBody(createBody(65_537))).toEqual({
      status: 413,
      body: { error: 'body_too_large' },
    });
  });
});

describe('rate limit', () => {
  it('refuses a client’s requests over the limit with 429', async () => {
    backend = await TestBackend.start({ RATE_LIMIT_PER_MINUTE: '1' });
    await backend.postTransaction('invalid');

    expect(await backend.postTransaction('invalid')).toEqual({
      status: 429,
      body: { error: 'rate_limited' },
    });
  });

  it('counts each client behind a trusted proxy separately', async () => {
    backend = await TestBackend.start({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
    await backend.postTransaction('invalid', FIRST_CLIENT);

    expect((await backend.postTransaction('invalid', SECOND_CLIENT)).status).toBe(422);
  });

  it('counts the addresses of one IPv6 /64 network as one client', async () => {
    backend = await TestBackend.start({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
    await backend.postTransaction('invalid', { 'x-forwarded-for': '2001:db8::1' });

    const response = await backend.postTransaction('invalid', { 'x-forwarded-for': '2001:db8::2' });

    expect(response.status).toBe(429);
  });

  it('ignores X-Forwarded-For by default', async () => {
    backend = await TestBackend.start({ RATE_LIMIT_PER_MINUTE: '1' });
    await backend.postTransaction('invalid', FIRST_CLIENT);

    expect((await backend.postTransaction('invalid', SECOND_CLIENT)).status).toBe(429);
  });

  it('does not apply to the health check', async () => {
    backend = await TestBackend.start({ RATE_LIMIT_PER_MINUTE: '1' });
    await fetch(`${backend.url}/health`);

    expect((await fetch(`${backend.url}/health`)).status).toBe(200);
  });
});

describe('logs', () => {
  let signedTransaction;

  beforeEach(async () => {
    backend = await TestBackend.start({ TRUSTED_PROXIES: '127.0.0.1' });
    signedTransaction = await backend.signPurchase();
    backend.logLines.length = 0;
  });

  it('hold the status and the reason of a failure', async () => {
    backend.api.failureStatusCode = 401;

    await backend.postTransaction(signedTransaction);

    expect(backend.logLines.map((line) => JSON.parse(line))).toMatchObject([
      { code: 'app_store_unavailable', reason: 'http_401' },
      { route: '/v1/entitlement', statusCode: 503 },
    ]);
  });

  it('hold no device id, transaction or address', async () => {
    await backend.postTransaction(signedTransaction, FIRST_CLIENT);
    await backend.postTransaction(`${signedTransaction}A`);
    await backend.postBody(`{"deviceId": ${backend.deviceId}`);
    await fetch(`${backend.url}/${backend.deviceId}`);
    await fetch(`${backend.url}/%E0${backend.deviceId}`);
    await backend.api.server.close();
    await backend.postTransaction(signedTransaction);

    const log = backend.logLines.join('');
    const privateValues = [
      backend.deviceId,
      backend.appStore.transactions[0].transactionId,
      ...signedTransaction.split('.').map((part) => part.slice(0, 20)),
      '127.0.0.1',
      '192.0.2.1',
    ];
    expect(backend.logLines.length).toBeGreaterThanOrEqual(6);
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });
});
