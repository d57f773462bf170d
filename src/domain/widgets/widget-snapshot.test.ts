import { createSnapshots } from './create-snapshots';
import { parseTime } from '../../../dev/testing/test-phone';
import { createAlarmInput, createSnapshotInput } from '../../../dev/testing/widget-fixtures';
import emptyFixture from '../../../swift-tests/fixtures/widgets/snapshot-empty.json';
import lockedFixture from '../../../swift-tests/fixtures/widgets/snapshot-locked.json';
import staleFixture from '../../../swift-tests/fixtures/widgets/snapshot-stale.json';
import trialFixture from '../../../swift-tests/fixtures/widgets/snapshot-trial.json';

const TRIAL = {
  subscription: { entitlement: 'trial', expiresAt: parseTime('12:00', 2), willRenew: false },
  ...createAlarmInput(parseTime('09:00'), { weekdays: [2, 5] }),
};
const EMPTY = { lastNight: null, completeNights: [], nextWindow: null };
const LOCKED = { subscription: { entitlement: 'none', expiresAt: null, willRenew: null } };

it.each([
  ['trial', TRIAL, 'current', trialFixture],
  ['stale', TRIAL, 'stale', staleFixture],
  ['empty', EMPTY, 'current', emptyFixture],
  ['locked', LOCKED, 'current', lockedFixture],
])('produces the %s fixture of the Swift tests', (_, overrides, variant, fixture) => {
  expect(createSnapshots(createSnapshotInput(overrides))[variant]).toEqual(fixture);
});
