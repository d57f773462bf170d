import { type DeviceCatalog, type DeviceRole, MAPPED_ROLES } from '../../domain/devices/device';
import type { DeviceCommand } from '../../domain/devices/ramp';
import type { Formatter } from '../../domain/format/formatter';
import { capitalizeText, formatCount, formatPercent } from '../../domain/format/text-format';
import { listFiredActions } from '../../domain/recipes/fired-action';
import { type Recipe, TRIGGER_STAGES, type TriggerStage } from '../../domain/recipes/recipe';
import { type DeviceTask, selectRecipeActions } from '../../domain/recipes/select-recipe-actions';

/** What all recipes with one trigger do. */
export interface RecipeStep {
  triggerStage: TriggerStage;
  /** The first role that `text` names. */
  role: DeviceRole;
  /** `Lamp off, 18°` */
  text: string;
}

/** Lists one step per trigger, in the order of a night. */
export function listRecipeSteps(
  activeRecipes: readonly Recipe[],
  catalog: DeviceCatalog,
  formatter: Formatter,
): RecipeStep[] {
  return TRIGGER_STAGES.flatMap((triggerStage) => {
    const recipes = activeRecipes.filter((recipe) => recipe.triggerStage === triggerStage);
    const { tasks } = selectRecipeActions(listFiredActions(recipes, catalog), catalog);
    const groups = MAPPED_ROLES.map((role) => ({
      role,
      tasks: tasks.filter(({ device }) => device.role === role),
    })).filter((group) => group.tasks.length > 0);

    const text = groups
      .map((group, index) => describeGroup(group, index === 0, formatter))
      .join(', ');
    return groups[0] ? [{ triggerStage, role: groups[0].role, text: capitalizeText(text) }] : [];
  });
}

function describeGroup(
  { role, tasks }: { role: DeviceRole; tasks: readonly DeviceTask[] },
  isFirst: boolean,
  formatter: Formatter,
): string {
  const [target, ...otherTargets] = new Set(
    tasks.map(({ command }) => formatTarget(command, role, formatter)),
  );
  if (target === undefined || otherTargets.length > 0) return formatCount(tasks.length, role);
  if (role === 'thermostat') return isFirst ? `room ${target}` : target;
  if (tasks.length > 1) return `${role}s ${target}`;
  const isLamp = role === 'light' && tasks.some(({ device }) => /lamp/i.test(device.name));
  return `${isLamp ? 'lamp' : role} ${target}`;
}

function formatTarget(
  { power, value }: DeviceCommand,
  role: DeviceRole,
  formatter: Formatter,
): string {
  if (power === 'off') return 'off';
  if (value === null) return 'on';
  return role === 'thermostat' ? formatter.formatDegrees(value) : formatPercent(value);
}
