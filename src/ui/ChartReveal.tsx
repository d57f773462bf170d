import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from './animation';
import { motion } from './theme';

/** Uncovers a chart of `width` points from left to right, once. */
export function ChartReveal({
  width,
  children,
}: {
  width: number;
  children: ReactNode;
}): ReactNode {
  const progress = useTransitionValue(1, motion.revealMs, 0);
  const clipStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));
  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <View style={{ width }}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
