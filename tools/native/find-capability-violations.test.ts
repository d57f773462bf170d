import { findCapabilityViolations } from './find-capability-violations';

function findViolations(swiftSource, target = {}) {
  const emptyTarget = { entitlements: {}, infoPlist: {}, filePaths: [] };
  return findCapabilityViolations({ ...emptyTarget, ...target }, swiftSource, 'group.app');
}

it('requires nothing of code that uses no protected API', () => {
  expect(findViolations('let count = 1')).toEqual([]);
});

it('names the entitlement and the usage description that an API needs', () => {
  expect(findViolations('let manager = HMHomeManager()')).toEqual([
    'entitlements lacks com.apple.developer.homekit',
    'infoPlist lacks NSHomeKitUsageDescription',
  ]);
});

it('names a background mode that is missing from an existing list', () => {
  const target = { infoPlist: { WKBackgroundModes: ['alarm'] } };

  expect(findViolations('WKExtendedRuntimeSession(); HKWorkoutSession()', target)).toEqual([
    'infoPlist lacks WKBackgroundModes with "workout-processing"',
  ]);
});

it('names the fonts and sounds that the target does not bundle', () => {
  const target = { infoPlist: { UIAppFonts: ['A.ttf', 'B.ttf'] }, filePaths: ['Fonts/A.ttf'] };

  expect(findViolations('let tone = "alarm.wav"', target)).toEqual([
    'the bundle lacks B.ttf',
    'the bundle lacks alarm.wav',
  ]);
});
