import { MIN_TRAINING_NIGHT_COUNT } from '../../domain/staging/training/personal-model';

interface PersonalModelStatus {
  /** 0 while the shipped model applies. */
  nightCount: number;
  usableNightCount: number;
  isTraining: boolean;
}

export function describePersonalModel({
  nightCount,
  usableNightCount,
  isTraining,
}: PersonalModelStatus): string {
  if (isTraining) return 'Learning from your latest nights…';
  if (nightCount > 0) return `Learned from ${nightCount} of your nights`;
  if (usableNightCount >= MIN_TRAINING_NIGHT_COUNT) {
    return 'Your nights show too few stages to learn from';
  }
  return `Learns your sleep after ${MIN_TRAINING_NIGHT_COUNT} nights · ${usableNightCount} so far`;
}
