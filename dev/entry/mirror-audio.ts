import { Platform } from 'react-native';

import { createBrowserAudioPlayer } from './browser-audio-player';
import { createIosAudioPlayer } from '../../src/adapters/audio/ios-audio-player';
import type { SimulatedPhone } from '../fakes/simulated-phone';

/** Plays whatever the simulated phone plays through the real speaker. */
export function mirrorAudio({ audio, clock, errorReporter }: SimulatedPhone): void {
  const player =
    Platform.OS === 'web' ? createBrowserAudioPlayer(clock) : createIosAudioPlayer(clock);

  const updatePlayer = async (): Promise<void> => {
    const loop = audio.getPlayingLoop();
    const silenceMethod = audio.playback ? 'pauseLoop' : 'stopLoop';
    const results = await Promise.all([
      loop ? player.playLoop(loop) : player[silenceMethod](),
      audio.isAlarmTonePlaying ? player.startAlarmTone() : player.stopAlarmTone(),
    ]);
    if (results.some((result) => result.isErr())) errorReporter.reportError('audio_mirror_failed');
  };

  audio.events.on('change', () => void updatePlayer());
  player.subscribe((event) => void audio.sendEvent(event));
}
