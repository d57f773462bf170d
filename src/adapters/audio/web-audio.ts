import type { Sound } from '../../domain/sounds/sound-session';

// The part of the Web Audio API that react-native-audio-api and browsers both implement.

export interface WebAudioParam {
  readonly value: number;
  setValueAtTime(value: number, timeSec: number): unknown;
  linearRampToValueAtTime(value: number, endTimeSec: number): unknown;
  exponentialRampToValueAtTime(value: number, endTimeSec: number): unknown;
  cancelAndHoldAtTime(timeSec: number): unknown;
}

export interface WebAudioNode {
  connect(destination: WebAudioNode): unknown;
  disconnect(): void;
}

export interface WebAudioGain extends WebAudioNode {
  readonly gain: WebAudioParam;
}

export interface WebAudioBuffer {
  readonly duration: number;
}

export interface WebAudioSource extends WebAudioNode {
  buffer: WebAudioBuffer | null;
  loop: boolean;
  start(): void;
  stop(timeSec: number): void;
}

export interface WebAudioContext {
  readonly currentTime: number;
  readonly destination: WebAudioNode;
  createGain(): WebAudioGain;
  createBufferSource(): WebAudioSource;
}

export interface RealtimeAudioContext extends WebAudioContext {
  resume(): Promise<void>;
  suspend(): Promise<void>;
}

export type AudioFileName = Sound | 'alarm';

export interface AudioOutput<Context extends WebAudioContext = WebAudioContext> {
  context: Context;
  decodeFile(name: AudioFileName): Promise<WebAudioBuffer>;
}
