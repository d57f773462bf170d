import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentMinute } from '../../state/use-current-minute';
import { useFormatter } from '../../state/use-formatter';
import { FittedText } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { bedsideColors, colors, spacing } from '../../ui/theme';

/** Larger text would reach the bright horizon of a small phone, where it loses its contrast. */
const MAX_FONT_SCALE = 1.15;

interface RingingClockProps {
  message: string;
  isDimmed: boolean;
}

export function RingingClock({ message, isDimmed }: RingingClockProps): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();

  return (
    <View style={styles.container}>
      <Text
        align="center"
        color={isDimmed ? bedsideColors.text : colors.onImage}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatter.formatDateAt(now, 'long')}
      </Text>
      <FittedText
        variant="ringingClock"
        align="center"
        color={isDimmed ? bedsideColors.clock : colors.primary}
        aria-label={formatter.formatTime(now)}

        style={styles.clock}
      >
        {formatter.formatShortTime(now)}
      </FittedText>
      <Text
        variant="summaryTitle"
        role="heading"
        align="center"
        color={isDimmed ? bedsideColors.text : colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.sm },
  clock: { fontVariant: ['proportional-nums'] },
});
