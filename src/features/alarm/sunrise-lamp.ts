import type { Device, DeviceStates } from '../../domain/devices/device';
import { convertLevelToPercent } from '../../domain/devices/value-range';
import { formatPercent } from '../../domain/format/text-format';
import type { Recipe } from '../../domain/recipes/recipe';

/** Describes the first lit lamp of a `wake_window` recipe, or returns `null` without one. */
export function describeSunriseLamp(
  recipes: readonly Recipe[],
  devices: readonly Device[],
  states: DeviceStates,
): string | null {
  const deviceIds = recipes
    .filter(({ enabled, triggerStage }) => enabled && triggerStage === 'wake_window')
    .flatMap(({ actions }) => actions.map(({ deviceId }) => deviceId));
  const lamp = devices.find(
    ({ id, role, reachable }) =>
      role === 'light' && reachable && deviceIds.includes(id) && states[id]?.power === 1,
  );
  if (!lamp) return null;

  const level = states[lamp.id]?.brightness;
  if (level === undefined || !lamp.ranges.brightness) return `${lamp.name} is on`;
  return `${lamp.name} is at ${formatPercent(convertLevelToPercent(level, lamp.ranges.brightness))}`;
}
