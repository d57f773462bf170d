import { err, ok } from 'neverthrow';

import { createIosWatchSession } from './ios-watch-session';
import { connectAdapter } from '../../dev/testing/adapter-fixtures';

it('reads the connection', async () => {
  const { adapter, native } = connectAdapter(createIosWatchSession);
  const connection = {
    isPaired: true,
    isAppInstalled: true,
    isComplicationEnabled: false,
    isReachable: false,
  };
  native.setPayload('getWatchConnection', connection);

  expect(await adapter.getConnection()).toEqual(ok(connection));
});

it('returns an entry whose message is malformed, so that it can be removed', async () => {
  const { adapter, native } = connectAdapter(createIosWatchSession);
  const entries = [{ entryId: '1000_A.json', receivedAt: 1000, json: '' }];
  native.setPayload('readWatchInbox', entries);

  expect(await adapter.readInbox(0, 10)).toEqual(ok(entries));
});

it('fails a haptic that did not reach the watch', async () => {
  const { adapter, native } = connectAdapter(createIosWatchSession);
  native.setError('sendWatchHaptic', 'unreachable');

  expect(await adapter.sendHaptic()).toEqual(err({ code: 'unreachable' }));
});

it('forwards both kinds of event', () => {
  const { adapter, native } = connectAdapter(createIosWatchSession);
  const events = [];
  adapter.subscribe((event) => events.push(event));

  native.events.emit('onWatchConnectionChange', {});
  native.events.emit('onWatchInboxChange', {});

  expect(events).toEqual(['connectionChanged', 'inboxChanged']);
});
