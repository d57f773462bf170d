import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeOverlaps } from './firing-preview';
import type { DeviceRole } from '../../../domain/devices/device';
import { formatList } from '../../../domain/format/text-format';
import type { TriggerStage } from '../../../domain/recipes/recipe';
import { getNightInterval } from '../../../domain/sleep/night';
import { SLEEP_STAGES } from '../../../domain/sleep/stages';
import type { Timestamp } from '../../../domain/time/timestamp';
import { useFormatter } from '../../../state/use-formatter';
import type { LastNight } from '../../../state/use-last-night';
import { ROLE_ICONS } from '../../../ui/device-roles';
import { Hypnogram } from '../../../ui/Hypnogram';
import { getHypnogramHeight, getStageCenterY } from '../../../ui/hypnogram-layout';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/theme';
import { useLayoutWidth } from '../../../ui/use-layout-width';

const MARKER_SIZE = 24;
const MARKER_TOP = getHypnogramHeight('medium') + spacing.xs;
const LABEL_TOP = MARKER_TOP + MARKER_SIZE + spacing.xxs;
const LABEL_WIDTH = 44;
const END_LABEL_WIDTH = 68;
const MAX_FONT_SCALE = 1.3;

interface FiringChartProps extends LastNight {
  trigger: TriggerStage;
  firingTimes: readonly Timestamp[];
  /** Chooses the markers' icon. */
  role: DeviceRole;
}

/** A hypnogram with a line at each firing, and a marker and a time wherever they fit. */
export function FiringChart({
  night,
  segments,
  trigger,
  firingTimes,
  role,
}: FiringChartProps): ReactNode {
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { startAt, endUtcOffsetMin: utcOffsetMin } = night;
  // The wake window can open after the sleeper got up.
  const endAt = Math.max(getNightInterval(night).endAt, ...firingTimes);

  const firings = firingTimes.map((at) => {
    const stage = segments.findLast((segment) => segment.startAt <= at)?.stage ?? 'awake';
    return {
      at,
      x: ((at - startAt) / (endAt - startAt)) * width,
      y: getStageCenterY(stage, 'medium'),
    };
  });
  const markers = removeOverlaps(firings, MARKER_SIZE);
  const labels = removeOverlaps(markers, LABEL_WIDTH);
  const isEndLabelCovered = labels.some(({ x }) => x + LABEL_WIDTH / 2 > width - END_LABEL_WIDTH);
  const timesText = formatList(firingTimes.map((at) => formatter.formatTime(at, utcOffsetMin)));

  return (
    <View
      accessible
      role="img"
      aria-label={
        timesText
          ? `Sleep stages, with the recipe running at ${timesText}`
          : 'Sleep stages, with no run of the recipe'
      }
      onLayout={onLayout}
      style={[styles.chart, width === 0 && styles.unmeasured]}
    >
      {firings.map((firing) => {
        const bottom = markers.includes(firing) ? MARKER_TOP : MARKER_TOP - spacing.xxs;
        const lineStyle = {
          left: firing.x,
          top: firing.y,
          height: bottom - firing.y,
          backgroundColor: ROLE_ICONS[role].color,
        };
        return <View key={firing.at} style={[styles.line, lineStyle]} />;
      })}
      <Hypnogram
        variant="medium"
        segments={segments}
        interval={{ startAt, endAt }}
        focusedStages={SLEEP_STAGES.filter((stage) => stage === trigger)}
      />
      {markers.map(({ at, x }) => (
        <View key={at} style={[styles.marker, { left: x - MARKER_SIZE / 2 }]}>
          <IconTile isRound size={MARKER_SIZE} {...ROLE_ICONS[role]} />
        </View>
      ))}
      {labels.map(({ at, x }) => (
        <Text
          key={at}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.label, { left: x - LABEL_WIDTH / 2 }]}
        >
          {formatter.formatShortTime(at, utcOffsetMin)}
        </Text>
      ))}
      {!isEndLabelCovered && (
        <Text
          variant="caption"
          color={colors.tertiary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.endLabel}
        >
          {formatter.formatTime(endAt, utcOffsetMin)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: LABEL_TOP + spacing.md, marginTop: spacing.xs },
  unmeasured: { opacity: 0 },
  line: { position: 'absolute', width: 1, opacity: 0.8 },
  marker: { position: 'absolute', top: MARKER_TOP },
  label: { position: 'absolute', top: LABEL_TOP, width: LABEL_WIDTH },
  endLabel: { position: 'absolute', top: LABEL_TOP, right: 0 },
});
