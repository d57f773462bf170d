import { STAGE_LABELS } from './stage-labels';
import { colors, stageTextColors } from './theme';
import type { TriggerStage } from '../domain/recipes/recipe';

export const TRIGGER_LABELS: Record<TriggerStage, string> = {
  ...STAGE_LABELS,
  asleep_onset: 'Fall asleep',
  wake_window: 'Wake window',
};

export const TRIGGER_COLORS: Record<TriggerStage, string> = {
  ...stageTextColors,
  asleep_onset: colors.primary,
  wake_window: colors.primary,
};
