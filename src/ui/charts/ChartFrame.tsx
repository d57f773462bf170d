import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartReveal } from '../ChartReveal';

interface ChartFrameProps {
  /** The spoken summary. */
  label: string;
  /** At 0, before the first layout, the frame only reserves its height. */
  width: number;
  height: number;
  children: ReactNode;
}

/** Presents the layers of a chart as one image, which it reveals from left to right. */
export function ChartFrame({ label, width, height, children }: ChartFrameProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={{ width, height }}>
      {width > 0 && (
        <ChartReveal width={width}>
          <View style={[styles.layers, { height }]}>{children}</View>
        </ChartReveal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layers: { pointerEvents: 'none' } });
