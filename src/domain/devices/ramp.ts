import type { Characteristic, DeviceState } from './device';
import type { ActionReason, ActionResult } from '../recipes/action-log';
import { SECOND_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

/** Thermostats and fans are written only at multiples of this interval from a ramp's start. */
const CLIMATE_GRID_MS = 10 * SECOND_MS;

/** What the actions that fire together ask of one device. */
export interface DeviceCommand {
  /** `keep` leaves a lamp that is off as it is. */
  power: 'on' | 'off' | 'keep';
  /** Percent or °C. With `null`, a device that is turned on returns to its stored level. */
  value: number | null;
  transitionSec: number;
}

export interface RampStep {
  /** From the start of the ramp. Steps with equal offsets are written in order. */
  offsetMs: number;
  characteristic: Characteristic;
  /** In the device's own units. */
  value: number;
}

export const POWER_ON: RampStep = { offsetMs: 0, characteristic: 'power', value: 1 };
export const POWER_OFF: RampStep = { offsetMs: 0, characteristic: 'power', value: 0 };

export type RampPlan =
  { type: 'ramp'; steps: RampStep[] } | { type: 'skipped'; reason: ActionReason };

export interface RampOutcome {
  result: Exclude<ActionResult, 'scheduled'>;
  reason: ActionReason | null;
  /** Both are `null` when the device was never read. */
  startState: DeviceState | null;
  endState: DeviceState | null;
  /** Of the last write that may have taken effect, or `null` without one. */
  lastWriteAt: Timestamp | null;
}

export function countGridSlots(transitionSec: number): number {
  return Math.floor((transitionSec * SECOND_MS) / CLIMATE_GRID_MS);
}

/** Spreads `stepCount` steps over the transition's grid, and past its end if they do not fit. */
export function getGridOffsetMs(index: number, stepCount: number, transitionSec: number): number {
  const slotCount = Math.max(stepCount, countGridSlots(transitionSec));
  return Math.floor(((index + 1) * slotCount) / stepCount) * CLIMATE_GRID_MS;
}

/** Moves each step to the next multiple of `intervalMs`, keeping a characteristic's last one there. */
export function sampleSteps(steps: readonly RampStep[], intervalMs: number): RampStep[] {
  const sampledSteps = new Map<string, RampStep>();
  for (const step of steps) {
    const offsetMs = Math.ceil(step.offsetMs / intervalMs) * intervalMs;
    sampledSteps.set(`${offsetMs}:${step.characteristic}`, { ...step, offsetMs });
  }
  return [...sampledSteps.values()];
}

/** Compresses a ramp into `maxDurationMs`, at one write a second. Its steps grow accordingly. */
export function shortenRamp(plan: RampPlan, maxDurationMs: number): RampPlan {
  if (plan.type === 'skipped') return plan;
  const durationMs = Math.max(maxDurationMs, plan.steps.at(-1)?.offsetMs ?? 0);
  const steps = plan.steps.map((step) => ({
    ...step,
    offsetMs: (step.offsetMs * maxDurationMs) / durationMs,
  }));
  return { type: 'ramp', steps: sampleSteps(steps, SECOND_MS) };
}

export function applySteps(state: DeviceState, steps: readonly RampStep[]): DeviceState {
  return {
    ...state,
    ...Object.fromEntries(steps.map((step) => [step.characteristic, step.value])),
  };
}
