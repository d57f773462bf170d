export const SLEEP_STAGES = ['awake', 'rem', 'core', 'deep'] as const;

/** One of the four stages that the watch reports and the estimator predicts. */
export type SleepStage = (typeof SLEEP_STAGES)[number];

/** A stage of a recorded night. Older watches, naps and other apps write `asleepUnspecified`. */
export type RecordedStage = SleepStage | 'asleepUnspecified';

export const RECORDED_STAGES: readonly RecordedStage[] = [...SLEEP_STAGES, 'asleepUnspecified'];

export function isAsleep(stage: RecordedStage): boolean {
  return stage !== 'awake';
}
