import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BedsideButton } from './BedsideButton';
import { useEndNight } from './use-end-night';
import { useHoldGesture } from './use-hold-gesture';
import { playHaptic } from '../../ui/haptics';
import { bedsideColors } from '../../ui/theme';
import { useSinglePress } from '../../ui/use-single-press';

/** Needs a hold, so that a hand that brushes the phone cannot end the night. */
export function EndNightButton(): ReactNode {
  const { endNight, hasFailed } = useEndNight();
  const { handlePress: handleActivation } = useSinglePress(() => {
    playHaptic('success');
    return endNight();
  });
  const { progress, ...holdHandlers } = useHoldGesture(handleActivation);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <BedsideButton
      label="End night"
      icon={hasFailed ? CircleAlert : undefined}
      caption={hasFailed ? 'Couldn’t save. Check your storage and try again.' : 'Press and hold'}
      // VoiceOver activates it with a double tap, so it omits "Press and hold".
      aria-label={hasFailed ? undefined : 'End night'}
      onAccessibilityTap={handleActivation}
      {...holdHandlers}
    >
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </BedsideButton>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: bedsideColors.outline } });
