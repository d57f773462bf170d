import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePlayback } from './status-text';
import { Button, type ButtonProps } from '../../../src/ui/Button';
import { Text } from '../../../src/ui/Text';
import { spacing } from '../../../src/ui/theme';
import { playGeneratedNight } from '../night/night-actions';
import type { PlaybackPhase } from '../night/night-player';
import { setUpApp } from '../set-up-app';
import type { Simulator } from '../simulator';
import { useSimulator, useSimulatorState } from '../use-simulator';

/** Two lines, so that the bedroom stays in place when the text changes. */
const STATUS_MIN_HEIGHT = 36;

type PlaybackAction = ButtonProps & { onPress: () => unknown };

export function PlaybackControl(): ReactNode {
  const simulator = useSimulator();
  const phase = useSimulatorState((state) => state.playbackPhase);
  const isSetUp = useSimulatorState((state) => state.isSetUp);
  const status = useSimulatorState(describePlayback);
  const { onPress, ...buttonProps } = getPlaybackAction(simulator, phase, isSetUp);
  return (
    <View style={styles.control}>
      <Button icon={Play} onPress={() => simulator.runAction(onPress)} {...buttonProps} />
      <Text variant="note" align="center" style={styles.status}>
        {status}
      </Text>
    </View>
  );
}

function getPlaybackAction(
  simulator: Simulator,
  phase: PlaybackPhase,
  isSetUp: boolean,
): PlaybackAction {
  const { player, session } = simulator;
  if (phase === 'paused') return { label: 'Resume', onPress: () => player.resumePlayback() };
  if (phase !== 'idle') {
    return {
      label: 'Pause',
      icon: Pause,
      variant: 'secondary',
      disabled: phase === 'ringing',
      onPress: () => player.pausePlayback(),
    };
  }
  return {
    label: isSetUp ? 'Play a night' : 'Set up and play a night',
    onPress: async () => {
      if (!isSetUp) await setUpApp(session);
      await playGeneratedNight(simulator);
    },
  };
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs },
  status: { minHeight: STATUS_MIN_HEIGHT, paddingHorizontal: spacing.xs },
});
