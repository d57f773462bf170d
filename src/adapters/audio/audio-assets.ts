import type { AudioFileName } from './web-audio';
import alarm from '../../../assets/sounds/alarm.wav';
import brown from '../../../assets/sounds/brown.flac';
import fan from '../../../assets/sounds/fan.flac';
import fireplace from '../../../assets/sounds/fireplace.flac';
import forest from '../../../assets/sounds/forest.flac';
import ocean from '../../../assets/sounds/ocean.flac';
import rain from '../../../assets/sounds/rain.flac';

export const AUDIO_ASSETS: Record<AudioFileName, number> = {
  alarm,
  brown,
  fan,
  fireplace,
  forest,
  ocean,
  rain,
};
