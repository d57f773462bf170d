import type { CheckResult, ReadinessInput } from './readiness';
import { formatCount, formatList } from '../format/text-format';

const MAX_NAMED_DEVICE_COUNT = 4;

type MappedDevices = ReadinessInput['mappedDevices'];

export function checkDevices({ isAway, homeStatus, mappedDevices }: ReadinessInput): CheckResult {
  if (isAway) {
    return {
      status: 'neutral',
      title: 'You’re away tonight',
      detail: 'Sleep Home leaves your home alone.',
      summary: 'away from home',
    };
  }
  if (homeStatus === 'denied') {
    return {
      // Somebody who never mapped a device may have declined on purpose.
      status: mappedDevices.length > 0 ? 'problem' : 'neutral',
      title: 'Home access is off',
      detail: 'No light, thermostat or fan can change. Allow Home access in Settings.',
      fix: 'systemSettings',
    };
  }
  if (mappedDevices.length === 0) {
    return {
      status: 'neutral',
      title: 'No devices chosen',
      detail: 'Choose the lights, thermostat and fan in your bedroom.',
      fix: 'devices',
    };
  }
  if (homeStatus === 'loading') {
    return { status: 'neutral', title: 'Checking your devices', detail: 'This takes a moment.' };
  }
  if (homeStatus === 'failed') {
    return {
      status: 'problem',
      title: 'Your home isn’t responding',
      detail: 'Check that your iPhone is on your home’s Wi-Fi.',
      fix: 'devices',
    };
  }
  return checkReachability(mappedDevices);
}

function checkReachability(devices: MappedDevices): CheckResult {
  const offlineDevices = devices.filter((device) => !device.reachable);
  if (offlineDevices.length === 0) {
    const summary = `${formatCount(devices.length, 'device')} online`;
    return { status: 'ready', title: summary, detail: `${formatNames(devices)}.`, summary };
  }
  const names = formatNames(offlineDevices);
  const isSingle = offlineDevices.length === 1;
  return {
    status: 'problem',
    title: isSingle ? `${names} is offline` : `${offlineDevices.length} devices are offline`,
    detail: `Recipes can’t change ${isSingle ? 'it' : names}. Check the power and the wall switch.`,
    fix: 'devices',
  };
}

function formatNames(devices: MappedDevices): string {
  const names = devices.slice(0, MAX_NAMED_DEVICE_COUNT).map((device) => device.name);
  const omittedCount = devices.length - names.length;
  return formatList(omittedCount > 0 ? [...names, `${omittedCount} more`] : names);
}
