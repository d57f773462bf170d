import type { StageSegment } from '../../../src/domain/sleep/health-samples';
import { MINUTE_MS } from '../../../src/domain/time/duration';
import { sortByStart } from '../../../src/domain/time/intervals';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import { listHealthSamples } from '../../generators/generate-history';
import { generateNight, type NightOptions } from '../../generators/generate-night';
import type { ScenarioHealth } from '../../replay/scenario';
import { type HealthDelivery, listHealthDeliveries } from '../../replay/schedule-health-samples';

/** A real watch writes its stages a median of 7.5 min after waking. */
const MORNING_BATCH_DELAY_MS = 7.5 * MINUTE_MS;
const FINAL_RAMP_MS = 3 * MINUTE_MS;

export interface PlaybackPlan {
  title: string;
  /** The sleeper's true stages. */
  segments: StageSegment[];
  /** What the health store has yet to receive, in time order. */
  deliveries: HealthDelivery[];
  /** The night whose heart rate and motion the watch sends. */
  signalSource: NightOptions | null;
}

export function planGeneratedNight(options: NightOptions): PlaybackPlan {
  const night = generateNight(options);
  return {
    title: 'The sleeper’s true stages',
    segments: night.segments,
    deliveries: [{ at: night.wakeAt + MORNING_BATCH_DELAY_MS, samples: listHealthSamples(night) }],
    signalSource: options,
  };
}

export function planSampleFile(
  fileName: string,
  sleepSamples: ScenarioHealth['sleepSamples'],
): PlaybackPlan {
  const deliveries = listHealthDeliveries({ sleepSamples });
  // An empty delivery keeps playback running through the ramp that the last sample fires.
  deliveries.push({ at: (deliveries.at(-1)?.at ?? 0) + FINAL_RAMP_MS, samples: [] });
  const segments = sleepSamples.flatMap(({ stage, start, end }) =>
    stage === 'inBed' ? [] : { stage, startAt: start, endAt: end },
  );
  return { title: fileName, segments: sortByStart(segments), deliveries, signalSource: null };
}

/** Drops the sleep after `wakeAt`, and brings the remaining deliveries forward. */
export function truncatePlan(plan: PlaybackPlan, wakeAt: Timestamp): PlaybackPlan {
  const deliveries = plan.deliveries
    .map(({ at, samples }) => ({
      at: Math.min(at, wakeAt + MORNING_BATCH_DELAY_MS),
      samples: samples
        .filter(({ startAt }) => startAt < wakeAt)
        .map((sample) => ({ ...sample, endAt: Math.min(sample.endAt, wakeAt) })),
    }))
    .filter(({ samples }) => samples.length > 0);
  return { ...plan, deliveries, signalSource: null };
}
