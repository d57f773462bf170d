import type { PlatformResult, Unsubscribe } from './platform-result';
import type { Sound } from '../domain/sounds/sound-session';
import type { Timestamp } from '../domain/time/timestamp';

export interface LoopPlayback {
  sound: Sound;
  /** From 0 to 1. */
  volume: number;
  /** When the fade reaches silence. `null` schedules no fade. */
  stopAt: Timestamp | null;
}

export type AudioEvent =
  /** A call or another app took the output. The audio clock has stopped. */
  | { type: 'interruption_began' }
  | { type: 'interruption_ended'; shouldResume: boolean }
  /** Headphones or a speaker disconnected. Playback has moved to the phone's speaker. */
  | { type: 'output_disconnected' }
  /** A button on the lock screen or on the headphones. */
  | { type: 'remote_play' }
  | { type: 'remote_pause' };

/** Calls take effect in the order in which they were made. */
export interface AudioPlayer {
  /**
   * Starts the loop, or crossfades to it, and shows the lock-screen controls. A loop that is
   * already playing continues. Each call replaces the fade, which runs on the audio clock.
   */
  playLoop(playback: LoopPlayback): PlatformResult;
  setVolume(volume: number): PlatformResult;
  /** Silences the loop at once and keeps the lock-screen controls. */
  pauseLoop(): PlatformResult;
  /** Silences the loop at once and removes the lock-screen controls. */
  stopLoop(): PlatformResult;
  /** Repeats a rising tone until `stopAlarmTone`. The loop's calls do not affect it. */
  startAlarmTone(): PlatformResult;
  stopAlarmTone(): PlatformResult;
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}
