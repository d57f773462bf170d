import type { ActionLogEntry, ActionReason } from './action-log';
import type { Formatter } from '../format/formatter';
import { formatPercent } from '../format/text-format';
import { SECOND_MS } from '../time/duration';

/** A shorter action was one write and its latency. */
const MIN_FADE_MS = 5 * SECOND_MS;

const REASON_PHRASES: Record<ActionReason, string | null> = {
  already_set: null,
  device_deleted: 'no longer in your home',
  device_unmapped: 'set to Ignore in Devices',
  other_home: 'in another home',
  unsupported: 'it no longer has this setting',
  light_off: 'dimming never turns a light on',
  thermostat_off: 'recipes never switch a thermostat on',
  overridden: 'a newer recipe set it instead',
  wake_window: 'your wake-up recipe had taken over',
  unreachable_earlier: 'unreachable earlier in the night',
  manual_change: 'changed by hand',
  night_light: 'in use as your night light',
  superseded: 'the next recipe took over',
  night_ended: 'the night ended',
  interrupted: 'Sleep Home was closed',
  no_response: 'tried twice',
  background: 'your iPhone was locked or in another app',
  access_denied: 'Home access was off',
  device_error: 'it refused the change',
  hub: 'left to your home hub',
};

interface LogEntryDescription {
  /** `Ceiling fan eased to 40%` */
  title: string;
  /** A lowercase phrase, such as `tried twice`. `null` for an action that succeeded. */
  reason: string | null;
}

export function describeLogEntry(entry: ActionLogEntry, formatter: Formatter): LogEntryDescription {
  return {
    title: `${entry.deviceName} ${describeResult(entry, formatter)}`,
    reason: entry.detail && REASON_PHRASES[entry.detail],
  };
}

/** `18°`, `40%`, `off`, or `on` for a device without a level. */
export function formatLogValue(
  value: number,
  attribute: ActionLogEntry['attribute'],
  formatter: Formatter,
): string {
  if (attribute === 'targetTemp') return formatter.formatDegrees(value);
  if (value === 0) return 'off';
  return attribute === 'power' && value === 100 ? 'on' : formatPercent(value);
}

/** Turning a device on at a level logs a power row and a level row. This keeps the level row. */
export function mergePowerEntries(entries: readonly ActionLogEntry[]): ActionLogEntry[] {
  const getKey = ({ at, deviceId, recipeId, result }: ActionLogEntry): string =>
    [at, deviceId, recipeId, result].join('/');
  const levelKeys = new Set(entries.filter(({ attribute }) => attribute !== 'power').map(getKey));
  return entries.filter((entry) => entry.attribute !== 'power' || !levelKeys.has(getKey(entry)));
}

function describeResult(entry: ActionLogEntry, formatter: Formatter): string {
  const { result, detail, attribute, startValue, endValue } = entry;
  const valueText = endValue === null ? null : formatLogValue(endValue, attribute, formatter);
  const isLevel = valueText !== null && valueText !== 'on' && valueText !== 'off';
  switch (result) {
    case 'ok':
      if (valueText === null) return 'was adjusted';
      if (detail === 'already_set') return `was already ${isLevel ? 'at ' : ''}${valueText}`;
      if (isLevel) return `${selectLevelVerb(entry)} ${valueText}`;
      return `${isLightRamp(entry) && endValue === 0 ? 'faded' : 'turned'} ${valueText}`;
    case 'scheduled':
      if (valueText === null) return 'was due to change';
      return `was due to ${isLevel ? 'go to' : 'turn'} ${valueText}`;
    case 'cancelled':
      return isLevel && endValue !== startValue ? `stopped at ${valueText}` : 'was interrupted';
    case 'skipped':
      return detail === 'light_off' || detail === 'thermostat_off'
        ? 'stayed off'
        : 'was left alone';
    case 'unreachable':
      return 'was unreachable';
    case 'failed':
      return 'couldn’t be changed';
  }
}

function selectLevelVerb({ deviceRole, startValue, endValue }: ActionLogEntry): string {
  if (startValue === 0) return 'came on at';
  const isRising = startValue !== null && endValue !== null && endValue > startValue;
  if (deviceRole === 'light') return isRising ? 'brightened to' : 'dimmed to';
  return isRising ? 'rose to' : 'eased to';
}

function isLightRamp({ deviceRole, at, endAt }: ActionLogEntry): boolean {
  return deviceRole === 'light' && endAt - at >= MIN_FADE_MS;
}
