import type { SoundSession } from './sound-session';
import { clamp } from '../math/statistics';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

export const FADE_DURATION_MS = MINUTE_MS;

/** Returns `null` when the timer is off or has never started. */
export function calculateStopAt({ startedAt, timerMin }: SoundSession): Timestamp | null {
  return startedAt === null || timerMin === null ? null : startedAt + timerMin * MINUTE_MS;
}

/** Returns 1 until the timer's last minute, and then falls linearly to 0. */
export function calculateFadeGain(remainingMs: number): number {
  return clamp(remainingMs / FADE_DURATION_MS, 0, 1);
}
