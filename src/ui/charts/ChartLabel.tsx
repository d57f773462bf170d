import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { colors } from '../theme';
import {
  getLabelBounds,
  LABEL_HEIGHT,
  LABEL_MAX_FONT_SCALE,
  type PositionedLabel,
} from './label-layout';

/** Wider than any label, so that none is truncated. */
const BOX_WIDTH = 120;

interface ChartLabelProps extends PositionedLabel {
  /** The label's vertical center. */
  y: number;
  color?: string;
}

export function ChartLabel({ y, color = colors.tertiary, ...label }: ChartLabelProps): ReactNode {
  const { left } = getLabelBounds(label, BOX_WIDTH);
  return (
    <View style={[styles.box, { left, top: y - LABEL_HEIGHT / 2 }]}>
      <Text
        variant="caption"
        color={color}
        align={label.align}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      >
        {label.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_WIDTH,
    minHeight: LABEL_HEIGHT,
    justifyContent: 'center',
  },
});
