import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../domain/time/duration';
import { useServices } from '../../state/use-services';

/** Long enough to reach the last control with VoiceOver. */
const HIDE_DELAY_MS = 30 * SECOND_MS;

export function useControlsVisibility(): {
  areControlsVisible: boolean;
  toggleControls: () => void;
} {
  const { clock } = useServices();
  const [areControlsVisible, setAreControlsVisible] = useState(false);

  useEffect(() => {
    if (!areControlsVisible) return;
    return clock.scheduleAt(clock.now() + HIDE_DELAY_MS, () => setAreControlsVisible(false));
  }, [areControlsVisible, clock]);

  return { areControlsVisible, toggleControls: () => setAreControlsVisible(!areControlsVisible) };
}
