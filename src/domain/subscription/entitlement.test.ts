import { ENTITLEMENTS, getCurrentEntitlement, isFeatureUnlocked } from './entitlement';

function listUnlockingEntitlements(feature) {
  return ENTITLEMENTS.filter((entitlement) => isFeatureUnlocked(entitlement, feature));
}

it.each(['recipes', 'smartAlarm', 'history', 'scoreBreakdown', 'weeklyReports', 'widgets'])(
  'unlocks %s for a trial or an active subscription only',
  (feature) => {
    expect(listUnlockingEntitlements(feature)).toEqual(['trial', 'active']);
  },
);

it.each(['devices', 'sounds', 'lastNight', 'sleepDebt', 'dataExport'])(
  'unlocks %s for every entitlement',
  (feature) => {
    expect(listUnlockingEntitlements(feature)).toEqual(ENTITLEMENTS);
  },
);

it('expires a cached entitlement exactly at expiresAt', () => {
  expect(getCurrentEntitlement('trial', 1000, 999)).toBe('trial');
  expect(getCurrentEntitlement('trial', 1000, 1000)).toBe('expired');
});
