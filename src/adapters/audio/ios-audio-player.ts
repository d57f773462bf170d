import { AudioContext } from 'react-native-audio-api';

import { AUDIO_ASSETS } from './audio-assets';
import { iosAudioSession } from './ios-audio-session';
import { WebAudioPlayer } from './web-audio-player';
import { SAMPLE_RATE_HZ } from '../../domain/sounds/sound-session';
import type { AudioPlayer } from '../../platform/audio-player';
import type { Clock } from '../../platform/clock';

export function createIosAudioPlayer(clock: Pick<Clock, 'now'>): AudioPlayer {
  return new WebAudioPlayer({
    clock,
    session: iosAudioSession,
    createOutput: () => {
      const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      return { context, decodeFile: (name) => context.decodeAudioData(AUDIO_ASSETS[name]) };
    },
  });
}
