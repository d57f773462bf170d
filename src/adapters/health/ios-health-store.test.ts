import { err, ok } from 'neverthrow';

import { createIosHealthStore } from './ios-health-store';
import { connectAdapter } from '../../../dev/testing/adapter-fixtures';

const INTERVAL = { startAt: 1000, endAt: 2000 };
const SAMPLE = { id: 'A', type: 'hrv', ...INTERVAL, value: 48 };

it('passes a missing limit as null', async () => {
  const { adapter, native } = connectAdapter(createIosHealthStore);

  await adapter.querySamples(INTERVAL, ['hrv']);

  expect(native.calls).toEqual([['querySamples', 1000, 2000, ['hrv'], null]]);
});

it('drops malformed samples, keeps the others and reports once', async () => {
  const { adapter, native, reportedCodes } = connectAdapter(createIosHealthStore);
  native.setPayload('querySamples', [{ ...SAMPLE, value: 'NaN' }, SAMPLE, null]);

  expect(await adapter.querySamples(INTERVAL, ['hrv'])).toEqual(ok([SAMPLE]));
  expect(reportedCodes).toEqual(['health_payload_invalid']);
});

it('advances the anchor past a malformed sample', async () => {
  const { adapter, native } = connectAdapter(createIosHealthStore);
  const page = { deletedIds: ['B'], anchor: 'next', hasMore: true };
  native.setPayload('querySampleChanges', { ...page, samples: [SAMPLE, {}] });

  expect(await adapter.queryChanges('hrv', 'previous', 0)).toEqual(
    ok({ ...page, samples: [SAMPLE] }),
  );
});

it('fails with locked, not with an empty page, while the phone is locked', async () => {
  const { adapter, native } = connectAdapter(createIosHealthStore);
  native.setError('querySampleChanges', 'locked');

  expect(await adapter.queryChanges('sleep', null, 0)).toEqual(err({ code: 'locked' }));
});

it('starts the observers for a subscriber', () => {
  const { adapter, native } = connectAdapter(createIosHealthStore);

  adapter.subscribe(() => undefined);

  expect(native.calls).toEqual([['observeSleepSamples']]);
});

it('forwards only the changes of known types', () => {
  const { adapter, native } = connectAdapter(createIosHealthStore);
  const types = [];
  adapter.subscribe((type) => types.push(type));

  native.events.emit('onHealthChange', { type: 'steps' });
  native.events.emit('onHealthChange', { type: 'sleep' });

  expect(types).toEqual(['sleep']);
});
