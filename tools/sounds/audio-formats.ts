import loadLibFlac from 'libflacjs';
import { Decoder } from 'libflacjs/lib/decoder';
import { Encoder } from 'libflacjs/lib/encoder';
import { encodeWAV, exportFlacData } from 'libflacjs/lib/utils';

import { createStereo, type Signal, type StereoSignal } from './signal';
import { SAMPLE_RATE_HZ } from '../../src/domain/sounds/sound-session';

const BITS_PER_SAMPLE = 16;
const FULL_SCALE = 2 ** (BITS_PER_SAMPLE - 1) - 1;

const libFlac = loadLibFlac();

export async function encodeFlac(signal: StereoSignal): Promise<Uint8Array> {
  const encoder = new Encoder(libFlac, {
    sampleRate: SAMPLE_RATE_HZ,
    channels: signal.length,
    bitsPerSample: BITS_PER_SAMPLE,
    totalSamples: signal[0].length,
    compression: 8,
  });
  const channels = signal.map((channel) => new Int32Array(quantizeSignal(channel)));
  // The call without samples finishes the stream.
  if (!encoder.encode(channels) || !encoder.encode() || !encoder.metadata) {
    throw new Error(`FLAC encoding failed in encoder state ${encoder.getState()}.`);
  }
  const bytes = await exportFlacData(encoder.rawData, encoder.metadata, false);
  encoder.destroy();
  return bytes;
}

export function decodeFlac(bytes: Uint8Array): StereoSignal {
  const decoder = new Decoder(libFlac, { verify: true });
  if (!decoder.decode(new Uint8Array(bytes))) {
    throw new Error(`FLAC decoding failed in decoder state ${decoder.getState()}.`);
  }
  const channels = decoder.getSamples();
  decoder.destroy();
  return createStereo((channelIndex) => {
    const channel = channels[channelIndex];
    if (!channel) throw new Error(`Expected 2 channels, found ${channels.length}.`);
    return new Float32Array(new Int16Array(channel.buffer)).map((sample) => sample / FULL_SCALE);
  });
}

export function encodeMonoWav(signal: Signal): DataView {
  const bytes = new Uint8Array(quantizeSignal(signal).buffer);
  return encodeWAV(bytes, SAMPLE_RATE_HZ, 1, BITS_PER_SAMPLE);
}

function quantizeSignal(signal: Signal): Int16Array<ArrayBuffer> {
  if (signal.some((sample) => Math.abs(sample) > 1)) {
    throw new RangeError('signal has a sample outside [-1, 1] and would clip.');
  }
  return new Int16Array(signal.map((sample) => Math.round(sample * FULL_SCALE)));
}
