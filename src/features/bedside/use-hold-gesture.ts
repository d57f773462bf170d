import { useEffect, useEffectEvent, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { animateTo } from '../../ui/animation';
import { motion } from '../../ui/theme';

/** The progress tells how long to keep holding, so it also runs with Reduce Motion. */
const PROGRESS_TIMING = {
  duration: motion.holdMs,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldGesture {
  /** 0 to 1. */
  progress: SharedValue<number>;
  onPressIn: () => void;
  onPressOut: () => void;
}

/** Unlike `onLongPress`, it is not cancelled by a thumb that moves 10 pt within the control. */
export function useHoldGesture(onComplete: () => void): HoldGesture {
  const progress = useSharedValue(0);
  const [isPressed, setIsPressed] = useState(false);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isPressed) return;
    progress.set(withTiming(1, PROGRESS_TIMING));
    const timeout = setTimeout(() => handleComplete(), motion.holdMs);
    return () => {
      clearTimeout(timeout);
      progress.set(animateTo(0, motion.selectionMs));
    };
  }, [isPressed, progress]);

  return { progress, onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) };
}
