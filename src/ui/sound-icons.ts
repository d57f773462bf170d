import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Trees from 'lucide-react-native/icons/trees';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';

import type { IconComponent } from './Icon';
import type { Sound } from '../domain/sounds/sound-session';

export const SOUND_ICONS: Record<Sound, IconComponent> = {
  rain: CloudRain,
  brown: AudioWaveform,
  ocean: WavesHorizontal,
  fan: Fan,
  forest: Trees,
  fireplace: Flame,
};
