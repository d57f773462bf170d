import type { ActionReason } from './action-log';
import { findActionProblem } from './action-problems';
import type { FiredAction } from './fired-action';
import { isOffAction } from './recipe';
import type { Device, DeviceCatalog } from '../devices/device';
import type { DeviceCommand } from '../devices/ramp';

/** One ramp. It serves two actions when a power-on is paired with a level. */
export interface DeviceTask {
  device: Device;
  command: DeviceCommand;
  actions: FiredAction[];
}

export interface ActionSelection {
  tasks: DeviceTask[];
  skippedActions: (FiredAction & { reason: ActionReason })[];
}

/**
 * Decides which of the actions that fire together run. `findSkipReason` adds the caller's rules. Its
 * `power` is what all of the firing's actions on that device amount to.
 */
export function selectRecipeActions(
  firedActions: readonly FiredAction[],
  catalog: DeviceCatalog,
  findSkipReason: (fired: FiredAction, power: DeviceCommand['power']) => ActionReason | null = () =>
    null,
): ActionSelection {
  const skippedActions: ActionSelection['skippedActions'] = [];
  const skipActions = (
    actions: readonly FiredAction[],
    findReason: (fired: FiredAction) => ActionReason | null,
  ): FiredAction[] =>
    actions.filter((fired) => {
      const reason = findReason(fired);
      if (reason) skippedActions.push({ ...fired, reason });
      return !reason;
    });

  const validActions = skipActions(firedActions, ({ action }) =>
    findActionProblem(action, catalog),
  );
  const conflicts = findConflicts(validActions);
  const winningActions = skipActions(validActions, (fired) =>
    conflicts.has(fired) ? 'overridden' : null,
  );
  const runnableActions = createDeviceTasks(winningActions).flatMap(({ actions, command }) =>
    skipActions(actions, (fired) => findSkipReason(fired, command.power)),
  );
  return { tasks: createDeviceTasks(runnableActions), skippedActions };
}

/** Maps each action that loses a conflict to the action that overrides it. */
export function findConflicts(firedActions: readonly FiredAction[]): Map<FiredAction, FiredAction> {
  const conflicts = new Map<FiredAction, FiredAction>();
  for (const deviceActions of groupByDevice(firedActions)) {
    deviceActions.sort((first, second) => first.recipe.updatedAt - second.recipe.updatedAt);
    const power = deviceActions.findLast(isPowerAction);
    const level = deviceActions.findLast((fired) => !isPowerAction(fired));
    for (const fired of deviceActions) {
      const winner = isPowerAction(fired) ? power : level;
      if (winner && winner !== fired) conflicts.set(fired, winner);
    }
    if (power && level && isOffAction(power.action) !== isOffAction(level.action)) {
      if (doesLevelWin(level, power)) conflicts.set(power, level);
      else conflicts.set(level, power);
    }
  }
  return conflicts;
}

/** Decides between a power action and a level when only one means off. In one recipe, off wins. */
function doesLevelWin(level: FiredAction, power: FiredAction): boolean {
  if (level.recipe === power.recipe) return isOffAction(level.action);
  // A brightness that cannot turn the lamp on cannot keep it on either.
  return getPowerIntent(level) !== 'keep' && level.recipe.updatedAt > power.recipe.updatedAt;
}

/** A speed turns a fan on. A brightness turns a lamp on only in the wake window. */
function getPowerIntent({ action, recipe }: FiredAction): DeviceCommand['power'] {
  if (isOffAction(action)) return 'off';
  if (action.attribute === 'targetTemp') return 'keep';
  return action.attribute !== 'brightness' || recipe.triggerStage === 'wake_window' ? 'on' : 'keep';
}

/** `actions` must be free of conflicts. */
export function createDeviceTasks(actions: readonly FiredAction[]): DeviceTask[] {
  return groupByDevice(actions).map((deviceActions) => {
    const [first] = deviceActions;
    const level = deviceActions.find((fired) => !isPowerAction(fired));
    const command = {
      power: getPowerIntent(deviceActions.find(isPowerAction) ?? first),
      value: level?.action.value ?? null,
      transitionSec: (level ?? first).recipe.transitionSec,
    };
    return { device: first.device, command, actions: deviceActions };
  });
}

function isPowerAction({ action }: FiredAction): boolean {
  return action.attribute === 'power';
}

function groupByDevice(actions: readonly FiredAction[]): [FiredAction, ...FiredAction[]][] {
  const groups = new Map<string, [FiredAction, ...FiredAction[]]>();
  for (const fired of actions) {
    const group = groups.get(fired.device.id);
    if (group) group.push(fired);
    else groups.set(fired.device.id, [fired]);
  }
  return [...groups.values()];
}
