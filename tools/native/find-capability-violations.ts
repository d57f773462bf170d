import path from 'node:path';

import type { XcodeTarget } from './xcode-project-reader';

interface Capability {
  /** Swift code that needs the capability. */
  pattern: RegExp;
  file: 'entitlements' | 'infoPlist';
  key: string;
  /** An item that the key's list must hold. Without it, the value must be `true` or text. */
  item?: string;
}

function listCapabilities(appGroupId: string): Capability[] {
  const createEntitlement = (pattern: RegExp, key: string, item?: string): Capability => ({
    pattern,
    file: 'entitlements',
    key,
    item,
  });
  const createInfoKey = (pattern: RegExp, key: string, item?: string): Capability => ({
    pattern,
    file: 'infoPlist',
    key,
    item,
  });
  return [
    createEntitlement(/HKHealthStore\(/, 'com.apple.developer.healthkit'),
    createEntitlement(
      /enableBackgroundDelivery/,
      'com.apple.developer.healthkit.background-delivery',
    ),
    createEntitlement(/HMHomeManager\(/, 'com.apple.developer.homekit'),
    createEntitlement(
      /forSecurityApplicationGroupIdentifier/,
      'com.apple.security.application-groups',
      appGroupId,
    ),
    // The notification that replaces a system alarm must pass a Sleep Focus.
    createEntitlement(
      /AlarmManager\.shared/,
      'com.apple.developer.usernotifications.time-sensitive',
    ),
    createInfoKey(/HKHealthStore\(/, 'NSHealthShareUsageDescription'),
    createInfoKey(/HKHealthStore\(/, 'NSHealthUpdateUsageDescription'),
    createInfoKey(/HMHomeManager\(/, 'NSHomeKitUsageDescription'),
    createInfoKey(/AlarmManager\.shared/, 'NSAlarmKitUsageDescription'),
    createInfoKey(/Alarm\.CountdownDuration/, 'NSSupportsLiveActivities'),
    createInfoKey(/CMSensorRecorder|CMMotionManager/, 'NSMotionUsageDescription'),
    createInfoKey(/WKExtendedRuntimeSession/, 'WKBackgroundModes', 'alarm'),
    createInfoKey(/HKWorkoutSession/, 'WKBackgroundModes', 'workout-processing'),
    // The target that runs JavaScript plays the sounds.
    createInfoKey(/ExpoReactNativeFactory/, 'UIBackgroundModes', 'audio'),
    createInfoKey(/ExpoReactNativeFactory/, 'NSMicrophoneUsageDescription'),
    createInfoKey(/ExpoReactNativeFactory/, 'UIApplicationSceneManifest'),
  ];
}

/** Returns what `swiftSource`, the target's Swift code, needs and the target lacks. */
export function findCapabilityViolations(
  target: Pick<XcodeTarget, 'entitlements' | 'infoPlist' | 'filePaths'>,
  swiftSource: string,
  appGroupId: string,
): string[] {
  const missingCapabilities = listCapabilities(appGroupId).filter(
    ({ pattern, file, key, item }) => {
      const value = target[file][key];
      const isPresent = item ? Array.isArray(value) && value.includes(item) : Boolean(value);
      return pattern.test(swiftSource) && !isPresent;
    },
  );
  const fileNames = target.filePaths.map((filePath) => path.basename(filePath));
  const fontNames = (target.infoPlist.UIAppFonts ?? []) as string[];
  const soundNames = swiftSource.match(/(?<=")\w+\.wav(?=")/g) ?? [];
  return [
    ...missingCapabilities.map(
      ({ file, key, item }) => `${file} lacks ${key}${item ? ` with "${item}"` : ''}`,
    ),
    ...[...fontNames, ...soundNames]
      .filter((name) => !fileNames.includes(name))
      .map((name) => `the bundle lacks ${name}`),
  ];
}
