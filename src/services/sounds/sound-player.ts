import { createStore } from 'zustand/vanilla';

import {
  findSoundSession,
  saveSoundSession,
} from '../../database/repositories/sound-session-repository';
import { clamp } from '../../domain/math/statistics';
import { calculateStopAt } from '../../domain/sounds/sleep-timer';
import {
  DEFAULT_SOUND_SESSION,
  type Sound,
  type SoundSession,
  type TimerMin,
} from '../../domain/sounds/sound-session';
import type { Timestamp } from '../../domain/time/timestamp';
import type { AudioEvent } from '../../platform/audio-player';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

/** A drag of the volume slider is saved once, after it rests for this long. */
const VOLUME_SAVE_DELAY_MS = 500;

/** `interrupted` resumes by itself. `paused` waits for the sleeper. */
export type SoundStatus = 'loading' | 'playing' | 'interrupted' | 'paused' | 'stopped' | 'failed';

interface SoundPlayerState {
  session: SoundSession;
  status: SoundStatus;
  /** The deadline of the running sleep timer. */
  stopAt: Timestamp | null;
}

type Dependencies = Pick<
  ServiceContext,
  'audioPlayer' | 'clock' | 'database' | 'errorReporter' | 'tasks'
>;

export function isSoundActive(status: SoundStatus): boolean {
  return status === 'loading' || status === 'playing';
}

/** Plays the chosen sound, runs its sleep timer and remembers the choice. No method rejects. */
export class SoundPlayer {
  readonly store = createStore<SoundPlayerState>(() => ({
    session: DEFAULT_SOUND_SESSION,
    status: 'stopped',
    stopAt: null,
  }));
  private readonly stopTimer: DeadlineTimer;
  private readonly saveTimer: DeadlineTimer;
  private latestRequestId = 0;

  constructor(private readonly dependencies: Dependencies) {
    const { tasks } = dependencies;
    this.stopTimer = tasks.createTimer('sound_timer_failed', () => this.stopSound());
    this.saveTimer = tasks.createTimer('sound_save_failed', () => this.saveSession());
  }

  async start(): Promise<void> {
    const { audioPlayer, database, tasks } = this.dependencies;
    const session = await database.read(findSoundSession);
    if (session) this.store.setState({ session });
    tasks.addSubscription(
      audioPlayer.subscribe((event) =>
        tasks.runInBackground('audio_event_failed', () => this.handleAudioEvent(event)),
      ),
    );
  }

  /** Plays `sound`, by default the last one. A change of sound keeps the running timer. */
  async playSound(sound: Sound = this.store.getState().session.sound): Promise<void> {
    const now = this.dependencies.clock.now();
    this.updateSession(this.isActive() ? { sound } : { sound, startedAt: now });
    await Promise.all([this.startPlayback(), this.saveSession()]);
  }

  /** Cancels the timer too: the next Play gets its whole duration. */
  async pauseSound(): Promise<void> {
    if (this.isActive() || this.hasStatus('interrupted')) await this.endPlayback('paused');
  }

  async stopSound(): Promise<void> {
    if (!this.hasStatus('stopped')) await this.endPlayback('stopped');
  }

  /** Restarts the countdown of a sound that is playing. */
  async setTimer(timerMin: TimerMin | null): Promise<void> {
    this.updateSession({ timerMin, startedAt: this.dependencies.clock.now() });
    if (this.isActive()) await this.sendPlayback();
    await this.saveSession();
  }

  async setVolume(requestedVolume: number): Promise<void> {
    const { audioPlayer, clock, errorReporter } = this.dependencies;
    const volume = clamp(requestedVolume, 0, 1);
    this.updateSession({ volume });
    this.saveTimer.setDeadline(clock.now() + VOLUME_SAVE_DELAY_MS);
    if (!this.isActive()) return;
    const result = await audioPlayer.setVolume(volume);
    if (result.isErr()) errorReporter.reportError('sound_volume_failed', result.error);
  }

  removeExternalData(): Promise<void> {
    return this.stopSound();
  }

  private async handleAudioEvent(event: AudioEvent): Promise<void> {
    switch (event.type) {
      case 'interruption_began':
        if (this.isActive()) await this.endPlayback('interrupted');
        return;
      case 'interruption_ended':
        if (this.hasStatus('interrupted')) await this.endInterruption(event.shouldResume);
        return;
      case 'remote_play':
        // Headphones send Play when they are put on, which must not revive a stopped sound.
        if (this.hasStatus('paused') || this.hasStatus('interrupted')) await this.playSound();
        return;
      case 'remote_pause':
      case 'output_disconnected':
        await this.pauseSound();
    }
  }

  private endInterruption(shouldResume: boolean): Promise<void> {
    const { stopAt } = this.store.getState();
    // The app may have been suspended, so this event can arrive before the overdue timer.
    if (stopAt !== null && stopAt <= this.dependencies.clock.now()) return this.stopSound();
    return shouldResume ? this.startPlayback() : this.pauseSound();
  }

  private startPlayback(): Promise<void> {
    this.setStatus('loading');
    return this.sendPlayback();
  }

  private async sendPlayback(): Promise<void> {
    const { audioPlayer, errorReporter } = this.dependencies;
    const { session, stopAt } = this.store.getState();
    const { sound, volume } = session;
    const requestId = ++this.latestRequestId;
    const result = await audioPlayer.playLoop({ sound, volume, stopAt });
    if (requestId !== this.latestRequestId || !this.isActive()) return;

    if (result.isOk()) {
      this.setStatus('playing');
    } else {
      errorReporter.reportError('sound_play_failed', result.error);
      await this.endPlayback('failed');
    }
  }

  private async endPlayback(status: Exclude<SoundStatus, 'loading' | 'playing'>): Promise<void> {
    const { audioPlayer, errorReporter } = this.dependencies;
    this.setStatus(status);
    const isResumable = status === 'paused' || status === 'interrupted';
    const result = await (isResumable ? audioPlayer.pauseLoop() : audioPlayer.stopLoop());
    if (result.isErr()) errorReporter.reportError('sound_stop_failed', result.error);
  }

  private setStatus(status: SoundStatus): void {
    this.publishState(this.store.getState().session, status);
  }

  private updateSession(changes: Partial<SoundSession>): void {
    const { session, status } = this.store.getState();
    this.publishState({ ...session, ...changes }, status);
  }

  private publishState(session: SoundSession, status: SoundStatus): void {
    const isTimerRunning = isSoundActive(status) || status === 'interrupted';
    const stopAt = isTimerRunning ? calculateStopAt(session) : null;
    this.stopTimer.setDeadline(stopAt);
    this.store.setState({ session, status, stopAt });
  }

  /** A failed save must not affect playback. */
  private saveSession(): Promise<void> {
    const { database, tasks } = this.dependencies;
    return tasks.runGuarded('sound_save_failed', () =>
      database.write((transaction) => saveSoundSession(transaction, this.store.getState().session)),
    );
  }

  private hasStatus(status: SoundStatus): boolean {
    return this.store.getState().status === status;
  }

  private isActive(): boolean {
    return isSoundActive(this.store.getState().status);
  }
}
