import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { animateTo } from './animation';
import { motion } from './theme';
import { type PressHandler, useSinglePress } from './use-single-press';

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: the button role, press feedback and double-tap protection. */
export function Touchable({
  onPress,
  onPressIn,
  onPressOut,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const { handlePress } = useSinglePress(onPress);
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={(event) => {
        pressProgress.set(animateTo(1, motion.pressMs));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(animateTo(0, motion.pressMs));
        onPressOut?.(event);
      }}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
