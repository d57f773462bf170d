import type { RecordedStage } from '../domain/sleep/stages';

export const STAGE_LABELS: Record<RecordedStage, string> = {
  awake: 'Awake',
  rem: 'REM',
  core: 'Core',
  deep: 'Deep',
  asleepUnspecified: 'Asleep',
};

export const LONG_STAGE_LABELS: Record<RecordedStage, string> = {
  ...STAGE_LABELS,
  rem: 'REM sleep',
  core: 'Core sleep',
  deep: 'Deep sleep',
};
