import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Night } from '../../domain/sleep/night';
import { getStageMinutes } from '../../domain/sleep/stage-minutes';
import { stageColors } from '../../ui/theme';

const STAGE_ORDER = ['deep', 'core', 'asleepUnspecified', 'rem', 'awake'] as const;

/** The time in bed at which the bar fills its column. */
const FULL_WIDTH_MIN = 570;

/** A night's stage totals as one bar, whose length is proportional to the time in bed. */
export function StageBar({ night }: { night: Night }): ReactNode {
  const stageMinutes = getStageMinutes(night);
  const widthPercent = Math.min(100, (100 * night.inBedMin) / FULL_WIDTH_MIN);
  return (
    <View style={styles.column}>
      <View style={[styles.bar, { width: `${widthPercent}%` }]}>
        {STAGE_ORDER.filter((stage) => stageMinutes[stage] > 0).map((stage) => (
          <View
            key={stage}
            style={[
              styles.segment,
              { flexGrow: stageMinutes[stage], backgroundColor: stageColors[stage] },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 150 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flexBasis: 0, minWidth: 3, height: 6, borderRadius: 2.5 },
});
