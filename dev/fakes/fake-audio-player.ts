import { createNanoEvents } from 'nanoevents';
import { err, ok } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { VirtualClock } from './virtual-clock';
import { calculateFadeGain } from '../../src/domain/sounds/sleep-timer';
import type { AudioEvent, AudioPlayer, LoopPlayback } from '../../src/platform/audio-player';
import type { PlatformResult } from '../../src/platform/platform-result';

/** The phone's audio output. As on iOS, it neither resumes nor pauses unless the app asks. */
export class FakeAudioPlayer {
  readonly events = createNanoEvents<{ change: () => void }>();
  /** The loop that the lock screen shows, playing or paused. */
  playback: LoopPlayback | null = null;
  isAlarmTonePlaying = false;
  isInterrupted = false;
  /** Makes every attempt to play fail, as a file that cannot be decoded does. */
  isFailing = false;
  private isLoopRunning = false;
  private appProcess: AppProcess | null = null;
  private readonly systemEvents = createNanoEvents<{ event: (event: AudioEvent) => void }>();

  constructor(private readonly clock: VirtualClock) {}

  /** Whether the loop or the alarm tone plays, which keeps JavaScript running. */
  isPlaying(): boolean {
    return this.isLoopRunning || this.isAlarmTonePlaying;
  }

  getPlayingLoop(): LoopPlayback | null {
    return this.isLoopRunning ? this.playback : null;
  }

  /** The sleep timer's factor on the volume. It is 0 while no loop plays. */
  getFadeGain(): number {
    const loop = this.getPlayingLoop();
    return loop ? calculateFadeGain((loop.stopAt ?? Infinity) - this.clock.now()) : 0;
  }

  /** Starts a phone call, during which iOS refuses playback. */
  beginInterruption(): Promise<void> {
    this.isInterrupted = true;
    return this.sendEvent({ type: 'interruption_began' });
  }

  endInterruption({ shouldResume } = { shouldResume: true }): Promise<void> {
    this.isInterrupted = false;
    return this.sendEvent({ type: 'interruption_ended', shouldResume });
  }

  disconnectHeadphones(): Promise<void> {
    return this.sendEvent({ type: 'output_disconnected' });
  }

  async pressLockScreenButton(button: 'play' | 'pause'): Promise<void> {
    if (this.playback) await this.sendEvent({ type: `remote_${button}` });
  }

  /** iOS wakes a suspended app for an audio event, and suspends it again unless it plays. */
  async sendEvent(event: AudioEvent): Promise<void> {
    if (event.type === 'interruption_began') this.isLoopRunning = false;
    const suspendedProcess = this.appProcess?.getState() === 'suspended' ? this.appProcess : null;
    suspendedProcess?.setState('background');
    this.systemEvents.emit('event', event);
    await this.clock.waitForIdle();
    if (!this.isPlaying()) suspendedProcess?.setState('suspended');
    this.events.emit('change');
  }

  connect(appProcess: AppProcess): AudioPlayer {
    this.appProcess = appProcess;
    appProcess.events.on('stateChange', (state) => {
      if (state !== 'terminated') return;
      this.setLoop(null);
      this.isAlarmTonePlaying = false;
      this.events.emit('change');
    });

    const applyChange = (change: () => void, { needsOutput = false } = {}): PlatformResult =>
      appProcess.callNative(() => {
        if (needsOutput && (this.isFailing || this.isInterrupted)) return err({ code: 'failed' });
        change();
        this.events.emit('change');
        return ok();
      });

    return {
      playLoop: (playback) => applyChange(() => this.setLoop(playback), { needsOutput: true }),
      setVolume: (volume) => applyChange(() => (this.playback &&= { ...this.playback, volume })),
      pauseLoop: () => applyChange(() => (this.isLoopRunning = false)),
      stopLoop: () => applyChange(() => this.setLoop(null)),
      startAlarmTone: () =>
        applyChange(() => (this.isAlarmTonePlaying = true), { needsOutput: true }),
      stopAlarmTone: () => applyChange(() => (this.isAlarmTonePlaying = false)),
      subscribe: (listener) =>
        appProcess.subscribe((guarded) => this.systemEvents.on('event', guarded), listener),
    };
  }

  private setLoop(playback: LoopPlayback | null): void {
    this.playback = playback;
    this.isLoopRunning = playback !== null;
  }
}
