import type { ReactNode } from 'react';

import { PlaybackControl } from './PlaybackControl';
import { SleepTimerControl } from './SleepTimerControl';
import { SoundGrid } from './SoundGrid';
import { VolumeControl } from './VolumeControl';
import { Sheet } from '../../ui/Sheet';

export function SoundSheet(): ReactNode {
  return (
    <Sheet title="Sound" footer={<PlaybackControl />}>
      <SoundGrid />
      <VolumeControl />
      <SleepTimerControl />
    </Sheet>
  );
}
