import { SAMPLE_RATE_HZ } from '../../src/domain/sounds/sound-session';

/** A power of two, so that one inverse FFT yields a whole loop. */
export const LOOP_FRAME_COUNT = 2 ** 21;
export const LOOP_DURATION_SEC = LOOP_FRAME_COUNT / SAMPLE_RATE_HZ;

export type Signal = Float32Array;
export type StereoSignal = readonly [left: Signal, right: Signal];

interface Layer {
  signal: StereoSignal;
  /** The layer's RMS level in the mix. */
  levelDb: number;
}

interface Placement {
  startSec: number;
  gainDb: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function countFrames(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function createSignal(durationSec: number, getSample: (timeSec: number) => number): Signal {
  return new Float32Array(countFrames(durationSec)).map((_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

export function createStereo(createChannel: (channelIndex: 0 | 1) => Signal): StereoSignal {
  return [createChannel(0), createChannel(1)];
}

export function createSilentLoop(): StereoSignal {
  return createStereo(() => new Float32Array(LOOP_FRAME_COUNT));
}

export function calculateSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** Returns the nearest frequency that completes a whole number of cycles in one loop. */
export function roundToLoopFrequency(frequencyHz: number): number {
  return Math.round(frequencyHz * LOOP_DURATION_SEC) / LOOP_DURATION_SEC;
}

export function calculateRms(channels: readonly Signal[]): number {
  let meanSquare = 0;
  for (const channel of channels) {
    meanSquare += channel.reduce((sum, sample) => sum + sample * sample, 0) / channel.length;
  }
  return Math.sqrt(meanSquare / channels.length);
}

export function calculatePeak(channels: readonly Signal[]): number {
  return Math.max(
    ...channels.map((channel) =>
      channel.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    ),
  );
}

export function scaleSignal(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

export function multiplySignals(first: Signal, second: Signal): Signal {
  return first.map((sample, index) => sample * (second[index] ?? 0));
}

/** Adds `source` to `target` in place. Whatever passes the end continues at the start. */
export function addWrapped(target: Signal, source: Signal, startSec: number, gain: number): void {
  const startIndex = countFrames(startSec) + target.length;
  source.forEach((sample, sourceIndex) => {
    const index = (startIndex + sourceIndex) % target.length;
    target[index] = (target[index] ?? 0) + sample * gain;
  });
}

/** Adds a mono `event` to `loop` in place, with constant-power panning. */
export function addEvent(loop: StereoSignal, event: Signal, placement: Placement): void {
  const gain = convertDbToGain(placement.gainDb);
  const angle = ((placement.pan + 1) * Math.PI) / 4;
  addWrapped(loop[0], event, placement.startSec, gain * Math.cos(angle));
  addWrapped(loop[1], event, placement.startSec, gain * Math.sin(angle));
}

export function mixLayers(layers: readonly Layer[]): StereoSignal {
  const mix = createSilentLoop();
  for (const { signal, levelDb } of layers) {
    const gain = convertDbToGain(levelDb) / calculateRms(signal);
    addWrapped(mix[0], signal[0], 0, gain);
    addWrapped(mix[1], signal[1], 0, gain);
  }
  return mix;
}

/** Varies the level by `depthDb` for each unit of `modulator`. */
export function modulateLevel(
  signal: StereoSignal,
  modulator: Signal,
  depthDb: number,
): StereoSignal {
  const envelope = modulator.map((value) => convertDbToGain(value * depthDb));
  return createStereo((channelIndex) => multiplySignals(signal[channelIndex], envelope));
}

/** Saturates peaks smoothly toward `ceilingDb` above the RMS level of `signal`. */
export function limitPeaks(signal: StereoSignal, ceilingDb: number): StereoSignal {
  const ceiling = calculateRms(signal) * convertDbToGain(ceilingDb);
  return createStereo((channelIndex) =>
    signal[channelIndex].map((sample) => ceiling * Math.tanh(sample / ceiling)),
  );
}
