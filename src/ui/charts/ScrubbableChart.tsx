import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '../../domain/math/statistics';
import { playHaptic } from '../haptics';
import { colors, radii } from '../theme';

const HOLD_DELAY_MS = 180;
const DRAG_THRESHOLD = 8;
const MARKER_SIZE = 9;

export interface ScrubSelection {
  /** A haptic plays whenever it changes. */
  key: string | number;
  x: number;
  markerYs: number[];
  readout: ReactNode;
}

interface ScrubbableChartProps {
  header: ReactNode;
  /** The part of the chart that responds to touch, and that the cursor spans. */
  plot: { left: number; width: number; height: number };
  /** `x` is in the chart's coordinates. */
  getSelection: (x: number) => ScrubSelection | null;
  /** The chart. Scrubbing renders neither it nor the parent again. */
  children: ReactNode;
}

/** Shows a cursor under the finger, and its readout in place of the header. */
export function ScrubbableChart({
  header,
  plot,
  getSelection,
  children,
}: ScrubbableChartProps): ReactNode {
  const [touchX, setTouchX] = useState<number | null>(null);
  const gesture = useMemo(() => createScrubGesture(setTouchX), []);
  const selection = touchX === null ? null : getSelection(plot.left + clamp(touchX, 0, plot.width));
  const selectionKey = selection?.key;

  useEffect(() => {
    if (selectionKey !== undefined) playHaptic('selection');
  }, [selectionKey]);

  return (
    <View>
      <View>
        {/* The header keeps its space, so that the chart does not move under the finger. */}
        <View style={selection && styles.hidden}>{header}</View>
        {selection && (
          <View style={[StyleSheet.absoluteFill, styles.readout]}>{selection.readout}</View>
        )}
      </View>
      <View>
        {children}
        {selection && (
          <View
            style={[
              styles.cursor,
              { height: plot.height, transform: [{ translateX: selection.x }] },
            ]}
          >
            {selection.markerYs.map((y, index) => (
              <View key={index} style={[styles.marker, { top: y - MARKER_SIZE / 2 }]} />
            ))}
          </View>
        )}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.touchArea, plot]} />
        </GestureDetector>
      </View>
    </View>
  );
}

/** A hold or a horizontal drag scrubs. A vertical drag is left to the scroll view. */
function createScrubGesture(setTouchX: (x: number | null) => void): ComposedGesture {
  const dragRange: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
  const gestures = [
    Gesture.Pan().activeOffsetX(dragRange).failOffsetY(dragRange).withTestId('scrub'),
    Gesture.Pan().activateAfterLongPress(HOLD_DELAY_MS),
  ];
  return Gesture.Race(
    ...gestures.map((gesture) =>
      gesture
        .runOnJS(true)
        .onStart(({ x }) => setTouchX(x))
        .onUpdate(({ x }) => setTouchX(x))
        .onEnd(() => setTouchX(null)),
    ),
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  readout: { justifyContent: 'center' },
  touchArea: { position: 'absolute', top: 0 },
  cursor: {
    position: 'absolute',
    top: 0,
    left: -0.5,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.primary,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
});
