import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { BedsideButton } from './BedsideButton';
import { useEndNight } from './use-end-night';
import { animateTo } from '../../ui/animation';
import { playHaptic } from '../../ui/haptics';
import { bedsideColors, motion } from '../../ui/theme';
import { useSinglePress } from '../../ui/use-single-press';

/** The fill tells how long to keep holding, so it also runs with Reduce Motion. */
const FILL_TIMING = {
  duration: motion.holdMs,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Needs a hold, so that a hand that brushes the phone cannot end the night. */
export function EndNightButton(): ReactNode {
  const { endNight, hasFailed } = useEndNight();
  const holdProgress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${holdProgress.get() * 100}%` }));
  const { handlePress: handleActivation } = useSinglePress(() => {
    playHaptic('success');
    return endNight();
  });

  return (
    <BedsideButton
      label="End night"
      icon={hasFailed ? CircleAlert : undefined}
      caption={hasFailed ? 'Couldn’t save. Check your storage and try again.' : 'Press and hold'}
      // VoiceOver activates it with a double tap, so it omits "Press and hold".
      aria-label={hasFailed ? undefined : 'End night'}
      onAccessibilityTap={handleActivation}
      delayLongPress={motion.holdMs}
      onLongPress={handleActivation}
      onPressIn={() => holdProgress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => holdProgress.set(animateTo(0, motion.selectionMs))}
    >
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </BedsideButton>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: bedsideColors.outline } });
