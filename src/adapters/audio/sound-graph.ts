import type {
  AudioFileName,
  AudioOutput,
  WebAudioGain,
  WebAudioNode,
  WebAudioSource,
} from './web-audio';
import { calculateFadeGain, FADE_DURATION_MS } from '../../domain/sounds/sleep-timer';
import type { Sound } from '../../domain/sounds/sound-session';
import { SECOND_MS } from '../../domain/time/duration';

const CROSSFADE_MS = 1500;
/** A ramp of this length sounds immediate, without the click of a step. */
const DECLICK_MS = 50;
/** Covers the distance by which the audio thread can lag behind a JavaScript timer. */
const RELEASE_MARGIN_MS = 50;
const ALARM_START_GAIN = 0.1;
const ALARM_RISE_MS = 30 * SECOND_MS;

/** One repeating file with its own gain. */
interface Voice {
  name: AudioFileName;
  source: WebAudioSource;
  gainNode: WebAudioGain;
}

/**
 * The Web Audio nodes. Each concern has its own gain, so a volume change never disturbs a fade.
 *
 *     loop → crossfade → volume → timer fade → destination
 *     alarm tone → rise ─────────────────────→ destination
 */
export class SoundGraph {
  private readonly volumeNode: WebAudioGain;
  private readonly fadeNode: WebAudioGain;
  private loopVoice: Voice | null = null;
  private alarmVoice: Voice | null = null;

  constructor(private readonly output: AudioOutput) {
    this.volumeNode = output.context.createGain();
    this.fadeNode = output.context.createGain();
    this.volumeNode.connect(this.fadeNode);
    this.fadeNode.connect(output.context.destination);
  }

  hasLoop(): boolean {
    return this.loopVoice !== null;
  }

  hasAlarmTone(): boolean {
    return this.alarmVoice !== null;
  }

  async playLoop(sound: Sound): Promise<void> {
    if (this.loopVoice?.name === sound) return;
    const voice = await this.startVoice(sound, this.volumeNode, 0);
    voice.gainNode.gain.linearRampToValueAtTime(1, this.getAudioTimeSec(CROSSFADE_MS));
    if (this.loopVoice) void this.releaseVoice(this.loopVoice, CROSSFADE_MS);
    this.loopVoice = voice;
  }

  async stopLoop(): Promise<void> {
    if (this.loopVoice) await this.releaseVoice(this.loopVoice, DECLICK_MS);
    this.loopVoice = null;
  }

  setVolume(volume: number): void {
    // Squaring spreads the quiet levels, which sleepers use, over more of the slider.
    this.rampGain(this.volumeNode, volume ** 2, DECLICK_MS);
  }

  /** Replaces the fade with one that ends in `remainingMs`. `null` removes it. */
  scheduleFade(remainingMs: number | null): void {
    if (remainingMs === null) {
      this.rampGain(this.fadeNode, 1, CROSSFADE_MS);
      return;
    }
    // A timer that is extended during its fade returns to the new curve gradually.
    const transitionMs = Math.min(CROSSFADE_MS, remainingMs);
    this.rampGain(this.fadeNode, calculateFadeGain(remainingMs - transitionMs), transitionMs);

    const { gain } = this.fadeNode;
    const fadeDelayMs = remainingMs - FADE_DURATION_MS;
    if (fadeDelayMs > transitionMs) gain.setValueAtTime(1, this.getAudioTimeSec(fadeDelayMs));
    gain.linearRampToValueAtTime(0, this.getAudioTimeSec(remainingMs));
  }

  async startAlarmTone(): Promise<void> {
    if (this.alarmVoice) return;
    const voice = await this.startVoice('alarm', this.output.context.destination, ALARM_START_GAIN);
    voice.gainNode.gain.exponentialRampToValueAtTime(1, this.getAudioTimeSec(ALARM_RISE_MS));
    this.alarmVoice = voice;
  }

  async stopAlarmTone(): Promise<void> {
    if (this.alarmVoice) await this.releaseVoice(this.alarmVoice, DECLICK_MS);
    this.alarmVoice = null;
  }

  private async startVoice(
    name: AudioFileName,
    destination: WebAudioNode,
    startGain: number,
  ): Promise<Voice> {
    const buffer = await this.output.decodeFile(name);
    const source = this.output.context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    const gainNode = this.output.context.createGain();
    gainNode.gain.setValueAtTime(startGain, this.getAudioTimeSec());
    source.connect(gainNode);
    gainNode.connect(destination);
    source.start();
    return { name, source, gainNode };
  }

  private async releaseVoice({ source, gainNode }: Voice, fadeOutMs: number): Promise<void> {
    this.rampGain(gainNode, 0, fadeOutMs);
    source.stop(this.getAudioTimeSec(fadeOutMs));
    await new Promise<void>((resolve) => setTimeout(resolve, fadeOutMs + RELEASE_MARGIN_MS));
    gainNode.disconnect();
    // The native node holds its own 17 MB copy of the samples until it is garbage-collected.
    source.buffer = null;
  }

  private rampGain({ gain }: WebAudioGain, value: number, durationMs: number): void {
    const startTimeSec = this.getAudioTimeSec();
    // `cancelScheduledValues` would jump back to the start of a running ramp.
    gain.cancelAndHoldAtTime(startTimeSec);
    // A ramp begins at the previous event, which without this one could be hours old.
    gain.setValueAtTime(gain.value, startTimeSec);
    gain.linearRampToValueAtTime(value, this.getAudioTimeSec(durationMs));
  }

  private getAudioTimeSec(delayMs = 0): number {
    return this.output.context.currentTime + delayMs / SECOND_MS;
  }
}
