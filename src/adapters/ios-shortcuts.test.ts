import { ok } from 'neverthrow';

import { createIosShortcuts } from './ios-shortcuts';
import { connectAdapter } from '../../dev/testing/adapter-fixtures';

it.each([1000, null])('takes the request time %j from Swift', async (requestedAt) => {
  const { adapter, native } = connectAdapter(createIosShortcuts);
  native.setPayload('takeStartNightRequest', requestedAt);

  expect(await adapter.takeStartNightRequest()).toEqual(ok(requestedAt));
});
