import type { ReactNode } from 'react';

import { ActionChips } from './ActionChips';
import { ControlGroup } from './ControlGroup';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/duration';
import { SegmentedControl } from '../../../src/ui/SegmentedControl';
import { skipToBedtime } from '../night/night-actions';
import { useSimulator, useSimulatorState } from '../use-simulator';

const SPEED_OPTIONS = [
  { value: 0, label: 'Hold' },
  ...[1, 10, 60, 600].map((value) => ({ value, label: `${value}×` })),
];

const CLOCK_STEPS = [
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+15 min', durationMs: 15 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

export function ClockControls(): ReactNode {
  const simulator = useSimulator();
  const clockSpeed = useSimulatorState((state) => state.clockSpeed);
  return (
    <ControlGroup title="Clock">
      <SegmentedControl
        label="Clock speed"
        options={SPEED_OPTIONS}
        value={clockSpeed}
        onChange={(speed) => simulator.runAction(() => simulator.player.pausePlayback(speed))}
      />
      <ActionChips
        actions={[
          ...CLOCK_STEPS.map(({ label, durationMs }) => ({
            label,
            onPress: () => simulator.moveClock(simulator.phone.clock.now() + durationMs),
          })),
          { label: 'Skip to the next bedtime', onPress: () => skipToBedtime(simulator) },
        ]}
      />
    </ControlGroup>
  );
}
