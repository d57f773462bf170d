import type { EpochOutcome } from './calculate-kappa';
import type { LabeledNight } from './read-dataset';
import { OBSERVATION_TIMEOUT_MS } from '../../src/domain/sleep/live-stage';
import { EPOCH_MS } from '../../src/domain/staging/epoch';
import { estimateStages, type StageEstimate } from '../../src/domain/staging/estimate-stages';
import { NightSignals, type SignalReadings } from '../../src/domain/staging/night-signals';
import type { StageModels } from '../../src/domain/staging/stage-probabilities';

export interface DeliverySchedule {
  /** A multiple of 30 s, which is also the default. */
  deliveryIntervalMs?: number;
  heartRateDelayMs?: number;
}

/** Delivers `readings` as a phone gets them, and notes the live stage as each scored epoch ends. */
export function simulateNight(
  night: LabeledNight,
  readings: SignalReadings,
  models: StageModels,
  { deliveryIntervalMs = EPOCH_MS, heartRateDelayMs = 0 }: DeliverySchedule = {},
): EpochOutcome[] {
  const signals = new NightSignals(0);
  const queues = { heartRate: [...readings.heartRate], motion: [...readings.motion] };
  const stagesByEndAt = new Map(night.segments.map(({ endAt, stage }) => [endAt, stage]));
  const outcomes: EpochOutcome[] = [];
  let previous: StageEstimate | null = null;
  for (let now = EPOCH_MS; now <= night.durationMs; now += EPOCH_MS) {
    if (now % deliveryIntervalMs === 0) {
      signals.addReadings({
        heartRate: dequeueUntil(queues.heartRate, now - heartRateDelayMs),
        motion: dequeueUntil(queues.motion, now),
      });
      previous = estimateStages({ signals, models, previous, now }).at(-1) ?? previous;
    }
    const live = previous && now - previous.observedAt < OBSERVATION_TIMEOUT_MS ? previous : null;
    const recorded = stagesByEndAt.get(now);
    if (recorded) outcomes.push({ recorded, estimated: live?.stage ?? null });
  }
  return outcomes;
}

function dequeueUntil<Reading extends { at: number }>(queue: Reading[], maxAt: number): Reading[] {
  const laterIndex = queue.findIndex(({ at }) => at > maxAt);
  return queue.splice(0, laterIndex === -1 ? queue.length : laterIndex);
}
