import type { Device, DeviceCatalog } from '../../domain/devices/device';
import { formatList } from '../../domain/format/text-format';
import { listInvalidActions } from '../../domain/recipes/action-problems';
import type { Recipe } from '../../domain/recipes/recipe';
import { listRecipeOverrides, type RecipeOverride } from '../../domain/recipes/recipe-overrides';

const MAX_NAMED_DEVICE_COUNT = 2;

export const NO_ALARM_WARNING = 'Won’t run without an alarm';

interface WarningContext {
  catalog: DeviceCatalog;
  /** Among all recipes. */
  overrides: readonly RecipeOverride[];
  isAlarmEnabled: boolean;
}

/** Why `recipe`, or a part of it, will not run. */
export function listRecipeWarnings(
  recipe: Recipe,
  { catalog, overrides, isAlarmEnabled }: WarningContext,
): string[] {
  const ownOverrides = overrides.filter(({ overriddenRecipe }) => overriddenRecipe === recipe);
  const needsAlarm = recipe.enabled && recipe.triggerStage === 'wake_window' && !isAlarmEnabled;
  return [
    ...listDeviceWarnings(recipe, catalog),
    ...groupOverrides(ownOverrides).map(
      (group) => `Overridden by “${group.winningRecipe.name}” for ${formatDevices(group)}`,
    ),
    ...(needsAlarm ? [NO_ALARM_WARNING] : []),
  ];
}

/** The conflicts that saving `editedRecipe` leads to. Its `updatedAt` must be the latest. */
export function listConflictWarnings(
  editedRecipe: Recipe,
  savedRecipes: readonly Recipe[],
  catalog: DeviceCatalog,
): string[] {
  const otherRecipes = savedRecipes.filter(({ id }) => id !== editedRecipe.id);
  const currentWinners = listRecipeOverrides(savedRecipes, catalog)
    .filter(({ overriddenRecipe }) => overriddenRecipe.id === editedRecipe.id)
    .map(({ winningRecipe }) => winningRecipe);

  const groups = groupOverrides(listRecipeOverrides([...otherRecipes, editedRecipe], catalog));
  return groups.flatMap((group) => {
    const { winningRecipe, overriddenRecipe } = group;
    const devices = formatDevices(group);
    if (overriddenRecipe === editedRecipe) {
      return `“${winningRecipe.name}” overrides this recipe: it turns ${devices} off at the same time.`;
    }
    if (winningRecipe !== editedRecipe) return [];
    return currentWinners.includes(overriddenRecipe)
      ? `“${overriddenRecipe.name}” overrides this recipe for ${devices}. Save to let this one win.`
      : `This recipe overrides “${overriddenRecipe.name}” for ${devices}. The one saved last wins.`;
  });
}

function listDeviceWarnings(recipe: Recipe, catalog: DeviceCatalog): string[] {
  // A power-on action and its level are two actions on one device.
  const messagesByDeviceId = new Map(
    listInvalidActions(recipe, catalog).map(({ action, message }) => [action.deviceId, message]),
  );
  return messagesByDeviceId.size > MAX_NAMED_DEVICE_COUNT
    ? [`${messagesByDeviceId.size} of its devices can’t be used`]
    : [...messagesByDeviceId.values()];
}

interface OverrideGroup extends Omit<RecipeOverride, 'device'> {
  devices: Device[];
}

/** One group per pair of recipes. */
function groupOverrides(overrides: readonly RecipeOverride[]): OverrideGroup[] {
  const groups = new Map<string, OverrideGroup>();
  for (const { device, ...pair } of overrides) {
    const key = `${pair.winningRecipe.id}/${pair.overriddenRecipe.id}`;
    groups.set(key, { ...pair, devices: [...(groups.get(key)?.devices ?? []), device] });
  }
  return [...groups.values()];
}

function formatDevices({ devices }: OverrideGroup): string {
  return devices.length > MAX_NAMED_DEVICE_COUNT
    ? `${devices.length} devices`
    : formatList(devices.map((device) => device.name));
}
