import { HUB_TRIGGERS, type HubTrigger, type PlannedScene } from './hub-scene';
import type { HubTiming } from './hub-timing';
import { planHubRamp, planRemainingSunrise } from './plan-hub-ramp';
import { findNightSkipReason, type NightProgress } from '../automation/automation-state';
import type { DeviceCatalog, DeviceState, DeviceStates } from '../devices/device';
import { getDeviceValue } from '../devices/device-state';
import { applySteps, type RampStep } from '../devices/ramp';
import type { ActionLogEntry } from '../recipes/action-log';
import { createLogEntry, listFiredActions } from '../recipes/fired-action';
import type { Recipe } from '../recipes/recipe';
import {
  createDeviceTasks,
  type DeviceTask,
  selectRecipeActions,
} from '../recipes/select-recipe-actions';
import type { Timestamp } from '../time/timestamp';

export interface RecipeSceneInput {
  /** The enabled ones. */
  recipes: readonly Recipe[];
  catalog: DeviceCatalog;
  states: DeviceStates;
  progress: NightProgress;
  timing: HubTiming;
  runningActions: readonly Pick<ActionLogEntry, 'recipeId' | 'deviceId'>[];
  now: Timestamp;
}

interface TriggerRun {
  trigger: HubTrigger;
  startAt: Timestamp;
  tasks: DeviceTask[];
}

interface HubRamp extends DeviceTask {
  priorState: DeviceState | null;
  steps: RampStep[];
}

/** Plans a scene per minute for the actions that have run neither live nor on the hub. */
export function planRecipeScenes(input: RecipeSceneInput): PlannedScene[] {
  const runs = listTriggerRuns(input);
  const states = { ...input.states };
  return runs.flatMap((run, index) => {
    const ramps = run.tasks.flatMap((task): HubRamp[] => {
      const priorState = states[task.device.id] ?? null;
      const nextRun = runs
        .slice(index + 1)
        .find(({ tasks }) => tasks.some(({ device }) => device === task.device));
      // As in a live night, a later firing cancels the ramp.
      const steps = planSteps(task, priorState, input.progress).filter(
        (step) => run.startAt + step.offsetMs < (nextRun?.startAt ?? Infinity),
      );
      return steps.length > 0 ? [{ ...task, priorState, steps }] : [];
    });
    const scenes = createScenes(run, ramps, input.progress.nightId);
    if (scenes.some((scene) => scene.fireAt <= input.now)) return [];
    for (const { device, priorState, steps } of ramps)
      states[device.id] = applySteps(priorState ?? {}, steps);
    return scenes;
  });
}

function planSteps(
  task: DeviceTask,
  state: DeviceState | null,
  { wakeDeviceIds }: NightProgress,
): RampStep[] {
  const hasSunriseBegun = task.device.role === 'light' && wakeDeviceIds.includes(task.device.id);
  return hasSunriseBegun && state?.power === 1
    ? planRemainingSunrise(task, state)
    : planHubRamp(task, state);
}

function listTriggerRuns(input: RecipeSceneInput): TriggerRun[] {
  const { progress, timing } = input;
  return HUB_TRIGGERS.flatMap((trigger) => {
    const startAt = timing.startTimes[trigger];
    if (startAt === undefined || progress.hubStartedGroups.includes(trigger)) return [];
    return [{ trigger, startAt, tasks: listTasks(trigger, input) }];
  }).sort((first, second) => first.startAt - second.startAt);
}

function listTasks(trigger: HubTrigger, input: RecipeSceneInput): DeviceTask[] {
  const { catalog, progress, runningActions } = input;
  const { startTimes } = input.timing;
  const simultaneousRecipes = input.recipes.filter(
    ({ triggerStage }) =>
      triggerStage !== 'awake' && startTimes[triggerStage] === startTimes[trigger],
  );
  const unfinishedActions = listFiredActions(simultaneousRecipes, catalog).filter(
    ({ key }) => !progress.finishedActionKeys.includes(key),
  );
  const actions = selectRecipeActions(unfinishedActions, catalog, (fired) =>
    findNightSkipReason(progress, fired),
  )
    .tasks.flatMap((task) => task.actions)
    .filter(({ recipe }) => recipe.triggerStage === trigger);

  return createDeviceTasks(actions).map((task) => {
    const isRunningLive = runningActions.some(
      ({ recipeId, deviceId }) =>
        deviceId === task.device.id && task.actions.some(({ recipe }) => recipe.id === recipeId),
    );
    // Wherever the live ramp stops, the hub must not move the device back to the ramp's start.
    const isImmediate = isRunningLive && task.device.role !== 'light';
    return isImmediate ? { ...task, command: { ...task.command, transitionSec: 0 } } : task;
  });
}

function createScenes(run: TriggerRun, ramps: readonly HubRamp[], nightId: string): PlannedScene[] {
  const offsetsMs = [...new Set(ramps.flatMap(({ steps }) => steps.map((step) => step.offsetMs)))];
  return offsetsMs
    .sort((first, second) => first - second)
    .map((offsetMs, index) => {
      const fireAt = run.startAt + offsetMs;
      const startingRamps = index === 0 ? ramps : [];
      return {
        nightId,
        group: run.trigger,
        fireAt,
        writes: ramps.flatMap(({ device, steps }) =>
          steps
            .filter((step) => step.offsetMs === offsetMs)
            .map(({ characteristic, value }) => ({ deviceId: device.id, characteristic, value })),
        ),
        logEntries: startingRamps.flatMap((ramp) =>
          listLogEntries(ramp, run.startAt, { nightId, at: fireAt }),
        ),
        priorStates: Object.fromEntries(
          startingRamps.flatMap(({ device, priorState }) =>
            priorState && device.role !== 'light' ? [[device.id, priorState]] : [],
          ),
        ),
      };
    });
}

function listLogEntries(
  { device, actions, priorState, steps }: HubRamp,
  rampStartAt: Timestamp,
  fields: Pick<ActionLogEntry, 'nightId' | 'at'>,
): ActionLogEntry[] {
  return actions.map((fired) =>
    createLogEntry(fired, {
      ...fields,
      id: `${fields.nightId}/${fired.recipe.triggerStage}/${fired.key}`,
      endAt: rampStartAt + (steps.at(-1)?.offsetMs ?? 0),
      startValue: priorState && getDeviceValue(device, priorState),
      endValue: getDeviceValue(device, applySteps(priorState ?? {}, steps)),
      result: 'scheduled',
      detail: 'hub',
    }),
  );
}
