import type { Timestamp } from '../time/timestamp';

export const SOUNDS = ['rain', 'brown', 'ocean', 'fan', 'forest', 'fireplace'] as const;

export type Sound = (typeof SOUNDS)[number];

/** Shown in the app and on the lock screen. */
export const SOUND_LABELS: Record<Sound, string> = {
  rain: 'Rain',
  brown: 'Brown noise',
  ocean: 'Ocean',
  fan: 'Fan',
  forest: 'Forest',
  fireplace: 'Fireplace',
};

/** The rate of the bundled files. Resampling a loop would put a click at its boundary. */
export const SAMPLE_RATE_HZ = 44_100;

export const TIMER_OPTIONS_MIN = [15, 30, 45, 60, 90] as const;

export type TimerMin = (typeof TIMER_OPTIONS_MIN)[number];

export interface SoundSession {
  sound: Sound;
  /** The slider's position, from 0 to 1. */
  volume: number;
  /** `null` plays until something stops it. */
  timerMin: TimerMin | null;
  /** The latest Play or timer change, from which the timer counts. `null` before the first. */
  startedAt: Timestamp | null;
}

export const DEFAULT_SOUND_SESSION: SoundSession = {
  sound: 'rain',
  volume: 0.7,
  timerMin: 45,
  startedAt: null,
};
