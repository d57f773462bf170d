import type { DeviceWrite } from '../../dev/fakes/fake-home';
import type { ReplayResult } from '../../dev/replay/run-scenario';
import type { Scenario } from '../../dev/replay/scenario';
import { MINUTE_MS } from '../../src/domain/time/duration';

// The limits repeat docs/recipes.md instead of importing the engine's, so that they check it.
const COOLDOWN_MS = 15 * MINUTE_MS;
const RAMP_LIMITS = [
  { attribute: 'brightness', maxStep: 1, minIntervalMs: 500 },
  { attribute: 'targetTemp', maxStep: 0.5, minIntervalMs: 10_000 },
  { attribute: 'fanSpeed', maxStep: 1, minIntervalMs: 10_000 },
] as const;

/** Describes each write and firing that breaks a ramp or cooldown rule. */
export function findViolations(scenario: Scenario, result: ReplayResult): string[] {
  // The restore at End is one write, not a ramp.
  const nightEndAt = scenario.events.find(({ type }) => type === 'endNight')?.at ?? Infinity;
  const rampWrites = result.deviceWrites.filter(({ at }) => at < nightEndAt);
  return [
    ...findRampViolations(scenario, rampWrites),
    ...findCooldownViolations(scenario, result),
    ...result.errorCodes,
  ];
}

function findRampViolations({ devices }: Scenario, writes: readonly DeviceWrite[]): string[] {
  const violations: string[] = [];
  for (const { attribute, maxStep, minIntervalMs } of RAMP_LIMITS) {
    const initialValue = devices.find((device) => attribute in device)?.[attribute] ?? NaN;
    let previous = { at: -Infinity, value: initialValue };
    for (const write of writes.filter((candidate) => candidate.attribute === attribute)) {
      const step = Math.abs(write.value - previous.value);
      const intervalMs = write.at - previous.at;
      if (write.value === 0 || step === 0 || step > maxStep || intervalMs < minIntervalMs) {
        violations.push(`${attribute} ${previous.value} to ${write.value} after ${intervalMs} ms`);
      }
      previous = write;
    }
  }
  return violations;
}

function findCooldownViolations({ recipes }: Scenario, { actionLog }: ReplayResult): string[] {
  return recipes.flatMap(({ name, actions }) => {
    const firingTimes = actionLog
      .filter(
        ({ recipeName, deviceId }) => recipeName === name && deviceId === actions[0]?.deviceId,
      )
      .map(({ at }) => at);
    return firingTimes
      .map((at, index) => at - (firingTimes[index - 1] ?? -Infinity))
      .filter((intervalMs) => intervalMs < COOLDOWN_MS)
      .map((intervalMs) => `recipe "${name}" fired again after ${intervalMs} ms`);
  });
}
