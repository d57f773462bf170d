import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useStore } from 'zustand';

import { useCurrentMinute } from './use-current-minute';
import { useServices } from './use-services';
import { SOUND_LABELS } from '../domain/sounds/sound-session';
import { MINUTE_MS } from '../domain/time/duration';
import { isSoundActive } from '../services/sounds/sound-player';
import type { IconComponent } from '../ui/Icon';
import { SOUND_ICONS } from '../ui/sound-icons';

interface SoundSummary {
  icon: IconComponent;
  /** "Rain · 45 min" with the time left, "Rain · On" without a timer, or "Play sound". */
  label: string;
  isPlaying: boolean;
}

export function useSoundSummary(): SoundSummary {
  const { store } = useServices().soundPlayer;
  const sound = useStore(store, (state) => state.session.sound);
  const isPlaying = useStore(store, (state) => isSoundActive(state.status));
  const stopAt = useStore(store, (state) => state.stopAt);
  const minuteStartAt = useCurrentMinute();

  const playingText =
    stopAt === null ? 'On' : `${Math.max(1, Math.floor((stopAt - minuteStartAt) / MINUTE_MS))} min`;
  const label = isPlaying ? `${SOUND_LABELS[sound]} · ${playingText}` : 'Play sound';
  return { icon: isPlaying ? SOUND_ICONS[sound] : AudioLines, label, isPlaying };
}
