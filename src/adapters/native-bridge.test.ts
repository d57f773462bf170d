import Joi from 'joi';
import { err, ok } from 'neverthrow';

import { NativeBridge } from './native-bridge';
import { connectAdapter } from '../../dev/testing/adapter-fixtures';
import { PLATFORM_ERROR_CODES } from '../platform/platform-result';

function createBridge() {
  const fixture = connectAdapter(
    (dependencies) => new NativeBridge(dependencies, 'test_payload_invalid'),
  );
  const runQuery = () =>
    fixture.adapter.runQuery(
      Joi.object({ count: Joi.number() }),
      fixture.native.connect().listAlarms,
    );
  return { ...fixture, runQuery };
}

it('returns a valid payload', async () => {
  const { native, runQuery } = createBridge();
  native.setPayload('listAlarms', { count: 2 });

  expect(await runQuery()).toEqual(ok({ count: 2 }));
});

it.each(PLATFORM_ERROR_CODES)('returns a rejection with code %s as that error', async (code) => {
  const { native, runQuery } = createBridge();
  native.setError('listAlarms', code);

  expect(await runQuery()).toEqual(err({ code }));
});

it('returns a rejection with an unknown code as failed', async () => {
  const { native, runQuery } = createBridge();
  native.setError('listAlarms', 'ERR_ARGUMENT_CAST');

  expect(await runQuery()).toEqual(err({ code: 'failed' }));
});

it.each(['{"count":', '{"count":"2"}', '{}', 'null', ''])(
  'rejects and reports the payload %j',
  async (json) => {
    const { native, runQuery, reportedCodes } = createBridge();
    native.setJson('listAlarms', json);

    expect(await runQuery()).toEqual(err({ code: 'invalid_payload' }));
    expect(reportedCodes).toEqual(['test_payload_invalid']);
  },
);

it('removes all of its listeners together', () => {
  const { adapter, native } = createBridge();
  const payloads = [];
  const recordPayload = (payload) => payloads.push(payload);
  const unsubscribe = adapter.addListeners({
    onAlarmChange: recordPayload,
    onStoreUpdate: recordPayload,
  });

  native.events.emit('onStoreUpdate', 'before');
  unsubscribe();
  native.events.emit('onAlarmChange', 'after');
  native.events.emit('onStoreUpdate', 'after');

  expect(payloads).toEqual(['before']);
});
