import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { SectionProps } from './section-props';
import { getNightInterval } from '../../domain/sleep/night';
import { attachUnits } from '../../ui/attach-units';
import { DurationValue } from '../../ui/DisplayValue';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

/** The sky scales with the screen's width. Its landscape ends at this fraction of that width. */
const LANDSCAPE_BOTTOM_RATIO = 0.985;

/** The part of the sky that lies behind the status bar and the toolbar. */
const COVERED_SKY_HEIGHT = 112;

/** Larger text would reach the bright clouds, and lose its contrast. */
const MAX_FONT_SCALE = 1.4;

/** The night's one large value in the sky, and its sentence below the landscape. */
export function NightHero({ summary, formatter }: Omit<SectionProps, 'axis'>): ReactNode {
  const { night, sentence } = summary;
  const minHeight = useSafeAreaFrame().width * LANDSCAPE_BOTTOM_RATIO - COVERED_SKY_HEIGHT;
  const hasSleep = night.asleepMin > 0;
  return (
    <View>
      <View accessible style={[styles.sky, { minHeight }]}>
        <Text variant="secondary" color={colors.onImage} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {hasSleep ? 'Time asleep' : 'Time in bed'}
        </Text>
        <DurationValue durationMin={hasSleep ? night.asleepMin : night.inBedMin} />
        <Text variant="note" color={colors.onImage} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatter.formatTimeRange(getNightInterval(night))}
        </Text>
      </View>
      <Text variant="sectionTitle">{attachUnits(sentence)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ sky: { paddingTop: spacing.sm } });
