import { MINUTE_MS, SECOND_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

export const EPOCH_MS = 30 * SECOND_MS;
export const EPOCHS_PER_MINUTE = MINUTE_MS / EPOCH_MS;

/** Epochs count from `nightStartAt`. An epoch includes its end, where its motion is reported. */
export function getEpochIndex(nightStartAt: Timestamp, at: Timestamp): number {
  return Math.max(0, Math.ceil((at - nightStartAt) / EPOCH_MS) - 1);
}

export function getEpochEndAt(nightStartAt: Timestamp, epochIndex: number): Timestamp {
  return nightStartAt + (epochIndex + 1) * EPOCH_MS;
}
