import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format/text-format';
import {
  calculateDeficitFractions,
  DEBT_NIGHT_COUNT,
  type SleepDebt,
} from '../../domain/scoring/sleep-debt';
import { applyOpacity, colors, radii } from '../../ui/theme';

const BAR_WIDTH = 7;
const TRACK_HEIGHT = 34;

/** How far each of the latest nights fell short of the goal, oldest first. */
export function DeficitBars({ deficits }: Pick<SleepDebt, 'deficits'>): ReactNode {
  const shortCount = deficits.filter(({ deficitMin }) => deficitMin > 0).length;
  const label =
    deficits.length === 0
      ? 'No nights count toward your sleep debt yet.'
      : `${shortCount} of ${formatCount(deficits.length, 'night')} fell short of your goal.`;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {calculateDeficitFractions(deficits).map((fraction, index) => {
        const height = Math.max(BAR_WIDTH, TRACK_HEIGHT * fraction);
        const isLatest = index === DEBT_NIGHT_COUNT - 1;
        return (
          <View key={index} style={styles.track}>
            {fraction > 0 && (
              <View style={[styles.bar, isLatest && styles.latestBar, { height }]} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'space-between' },
  track: {
    width: BAR_WIDTH,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.capsule,
    backgroundColor: colors.highlight,
  },
  bar: { borderRadius: radii.capsule, backgroundColor: applyOpacity(colors.trendFill, 0.85) },
  latestBar: { backgroundColor: colors.primary },
});
