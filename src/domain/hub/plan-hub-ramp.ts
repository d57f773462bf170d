import type { DeviceState } from '../devices/device';
import { listActiveCharacteristics } from '../devices/device-state';
import { planRamp } from '../devices/plan-ramp';
import { POWER_OFF, sampleSteps, type RampStep } from '../devices/ramp';
import { listStateValues } from '../devices/restore-point';
import { isWakeAction } from '../recipes/fired-action';
import type { DeviceTask } from '../recipes/select-recipe-actions';
import { MINUTE_MS } from '../time/duration';

/**
 * Turns the live ramp into whole-minute steps that are safe whatever state the device is in when
 * they run, because a scene cannot read it first. `state` is the expected one.
 */
export function planHubRamp(task: DeviceTask, state: DeviceState | null): RampStep[] {
  const isWake = task.actions.some(isWakeAction);
  if (task.device.role === 'light') {
    // A level write could turn a dark lamp on, so a fade becomes a plain switch-off.
    if (task.command.power === 'off') return [POWER_OFF];
    return isWake ? planSunrise(task, state) : [];
  }
  if (!state) return [];

  const steps = sampleSteps(listLiveSteps(task, state), MINUTE_MS);
  const [firstStep] = steps;
  // The restore leaves out the wake window's devices, so their values are set in any case.
  if (!firstStep) return isWake ? listStateSteps(task.device, state) : [];
  const assumesPowerOn = task.command.power === 'on' && state.power === 1;
  return assumesPowerOn ? [{ ...firstStep, characteristic: 'power', value: 1 }, ...steps] : steps;
}

/** What is left of a sunrise that the app began live. Starting it again would dim the lamp. */
export function planRemainingSunrise(task: DeviceTask, state: DeviceState): RampStep[] {
  const steps = planHubRamp(task, state);
  const remainingSteps = steps.filter(
    (step) =>
      step === steps.at(-1) ||
      (step.characteristic === 'brightness' && step.value > (state.brightness ?? 0)),
  );
  const skippedMs = remainingSteps[0]?.offsetMs ?? 0;
  return remainingSteps.map((step) => ({ ...step, offsetMs: step.offsetMs - skippedMs }));
}

/** The writes that put a thermostat or fan into `state` in any order. */
export function listStateSteps(device: DeviceTask['device'], state: DeviceState): RampStep[] {
  const characteristics = listActiveCharacteristics(device, state).filter(
    (characteristic) => device.role !== 'thermostat' || characteristic !== 'power',
  );
  return listStateValues(state)
    .filter(({ characteristic }) => characteristics.includes(characteristic))
    .map((write) => ({ ...write, offsetMs: 0 }));
}

/** The writes of a scene have no order, so the minimum level, power and the rise get one each. */
function planSunrise(task: DeviceTask, state: DeviceState | null): RampStep[] {
  const steps = listLiveSteps(task, { ...state, power: 0 }).map((step, index) => ({
    ...step,
    offsetMs: Math.max(step.offsetMs, Math.min(index, 2) * MINUTE_MS),
  }));
  return sampleSteps(steps, MINUTE_MS);
}

function listLiveSteps({ device, command }: DeviceTask, state: DeviceState): RampStep[] {
  const plan = planRamp(device, state, command);
  return plan.type === 'ramp' ? plan.steps : [];
}
