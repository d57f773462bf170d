import { Mutex } from 'async-mutex';
import { err, ok } from 'neverthrow';

import type { AudioSession } from './audio-session';
import { SoundGraph } from './sound-graph';
import type { AudioOutput, RealtimeAudioContext } from './web-audio';
import { SOUND_LABELS } from '../../domain/sounds/sound-session';
import type { AudioEvent, AudioPlayer, LoopPlayback } from '../../platform/audio-player';
import type { Clock } from '../../platform/clock';
import type { PlatformResult, Unsubscribe } from '../../platform/platform-result';

interface Dependencies {
  clock: Pick<Clock, 'now'>;
  session: AudioSession;
  /** Called at the first playback, so that launch does not wait for an audio engine. */
  createOutput: () => AudioOutput<RealtimeAudioContext>;
}

interface Engine {
  context: RealtimeAudioContext;
  graph: SoundGraph;
}

/** Runs the audio session and the context exactly while the graph has something to play. */
export class WebAudioPlayer implements AudioPlayer {
  private readonly mutex = new Mutex();
  private engine: Engine | null = null;
  private loopTitle: string | null = null;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.session.subscribe((event) => {
      if (event.type === 'interruption_ended') void this.resumeAlarmTone();
    });
  }

  playLoop({ sound, volume, stopAt }: LoopPlayback): PlatformResult {
    const { clock, session } = this.dependencies;
    return this.runExclusive(async () => {
      const { graph } = await this.startEngine();
      graph.setVolume(volume);
      await graph.playLoop(sound);
      graph.scheduleFade(stopAt === null ? null : Math.max(0, stopAt - clock.now()));
      this.loopTitle = SOUND_LABELS[sound];
      await session.setNowPlaying({ title: this.loopTitle, isPlaying: true });
    });
  }

  setVolume(volume: number): PlatformResult {
    return this.runExclusive(() => {
      // A native parameter queues at most 64 events, and drains them only while it renders.
      if (this.engine?.graph.hasLoop()) this.engine.graph.setVolume(volume);
    });
  }

  pauseLoop(): PlatformResult {
    return this.runExclusive(() => this.silenceLoop());
  }

  stopLoop(): PlatformResult {
    return this.runExclusive(() => {
      this.loopTitle = null;
      return this.silenceLoop();
    });
  }

  startAlarmTone(): PlatformResult {
    return this.runExclusive(async () => {
      const { graph } = await this.startEngine();
      await graph.startAlarmTone();
    });
  }

  stopAlarmTone(): PlatformResult {
    return this.runExclusive(async () => {
      await this.engine?.graph.stopAlarmTone();
      await this.stopIdleEngine();
    });
  }

  subscribe(listener: (event: AudioEvent) => void): Unsubscribe {
    return this.dependencies.session.subscribe(listener);
  }

  private resumeAlarmTone(): PlatformResult {
    return this.runExclusive(async () => {
      if (this.engine?.graph.hasAlarmTone()) await this.startEngine();
    });
  }

  private async silenceLoop(): Promise<void> {
    await this.engine?.graph.stopLoop();
    await this.dependencies.session.setNowPlaying(
      this.loopTitle === null ? null : { title: this.loopTitle, isPlaying: false },
    );
    await this.stopIdleEngine();
  }

  private async startEngine(): Promise<Engine> {
    await this.dependencies.session.setActive(true);
    if (!this.engine) {
      const output = this.dependencies.createOutput();
      this.engine = { context: output.context, graph: new SoundGraph(output) };
    }
    await this.engine.context.resume();
    return this.engine;
  }

  /** A running context would render silence and keep the app awake in the background. */
  private async stopIdleEngine(): Promise<void> {
    if (this.engine?.graph.hasLoop() || this.engine?.graph.hasAlarmTone()) return;
    await this.engine?.context.suspend();
    // A paused loop keeps the session, to which the lock-screen controls belong.
    if (this.loopTitle === null) await this.dependencies.session.setActive(false);
  }

  private runExclusive(operation: () => void | Promise<void>): PlatformResult {
    return this.mutex.runExclusive(operation).then(
      () => ok(),
      () => err({ code: 'failed' }),
    );
  }
}
