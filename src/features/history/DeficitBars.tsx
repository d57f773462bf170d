import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format/text-format';
import { DEBT_NIGHT_COUNT, type SleepDebt } from '../../domain/scoring/sleep-debt';
import { applyOpacity, colors, radii } from '../../ui/theme';

const BAR_WIDTH = 7;
const TRACK_HEIGHT = 34;

/** Keeps a deficit of a few minutes small when it is the largest. */
const MIN_FULL_HEIGHT_MIN = 90;

/** How far each of the latest nights fell short of the goal, oldest first. */
export function DeficitBars({ deficits }: Pick<SleepDebt, 'deficits'>): ReactNode {
  const deficitsMin = deficits.map(({ deficitMin }) => deficitMin);
  const fullHeightMin = Math.max(MIN_FULL_HEIGHT_MIN, ...deficitsMin);
  const shortCount = deficitsMin.filter((deficitMin) => deficitMin > 0).length;
  const label =
    deficits.length === 0
      ? 'No nights count toward your sleep debt yet.'
      : `${shortCount} of ${formatCount(deficits.length, 'night')} fell short of your goal.`;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {Array.from({ length: DEBT_NIGHT_COUNT }, (_, index) => {
        const deficitMin = deficitsMin.at(index - DEBT_NIGHT_COUNT) ?? 0;
        const height = Math.max(BAR_WIDTH, (TRACK_HEIGHT * deficitMin) / fullHeightMin);
        const isLatest = index === DEBT_NIGHT_COUNT - 1;
        return (
          <View key={index} style={styles.track}>
            {deficitMin > 0 && (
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
