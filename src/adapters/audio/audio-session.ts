import type { AudioEvent } from '../../platform/audio-player';
import type { Unsubscribe } from '../../platform/platform-result';

export interface NowPlaying {
  title: string;
  isPlaying: boolean;
}

/** The operating system's side of playback. A method rejects when the system refuses. */
export interface AudioSession {
  setActive(isActive: boolean): Promise<void>;
  /** `null` removes the lock-screen controls. */
  setNowPlaying(nowPlaying: NowPlaying | null): Promise<void>;
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}
