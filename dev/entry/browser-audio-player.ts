import { Asset } from 'expo-asset';

import { AUDIO_ASSETS } from '../../src/adapters/audio/audio-assets';
import type { AudioSession } from '../../src/adapters/audio/audio-session';
import { WebAudioPlayer } from '../../src/adapters/audio/web-audio-player';
import { SAMPLE_RATE_HZ } from '../../src/domain/sounds/sound-session';
import type { AudioPlayer } from '../../src/platform/audio-player';
import type { Clock } from '../../src/platform/clock';

/** A page has no audio session to activate, and receives no interruptions. */
const browserAudioSession: AudioSession = {
  setActive: () => Promise.resolve(),
  setNowPlaying: () => Promise.resolve(),
  subscribe: () => () => undefined,
};

export function createBrowserAudioPlayer(clock: Pick<Clock, 'now'>): AudioPlayer {
  return new WebAudioPlayer({
    clock,
    session: browserAudioSession,
    createOutput: () => {
      const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      return {
        context,
        decodeFile: async (name) => {
          const response = await fetch(Asset.fromModule(AUDIO_ASSETS[name]).uri);
          return context.decodeAudioData(await response.arrayBuffer());
        },
      };
    },
  });
}
