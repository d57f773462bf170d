import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { describeElapsedTime, describeObservationSource } from './bedside-text';
import type { ActiveNight } from '../../domain/sleep/night';
import type { Timestamp } from '../../domain/time/timestamp';
import { useFormatter } from '../../state/use-formatter';
import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';
import { attachUnits } from '../../ui/attach-units';
import { FittedText } from '../../ui/FittedText';
import { LONG_STAGE_LABELS } from '../../ui/stage-labels';
import { Span, Text } from '../../ui/Text';
import { bedsideColors, spacing } from '../../ui/theme';

/** Below this display height, the full-size clock would push the last action out of view. */
const MIN_FULL_SIZE_HEIGHT = 760;
/** Larger text would push the controls out of view. */
const MAX_FONT_SCALE = 1.5;
/** The height with the clock shown. Hiding it must not move the controls under the finger. */
const CONTENT_HEIGHTS = { regular: 216, compact: 174 };

/** The time, the live stage and the elapsed time. */
export function BedsideClock({ night, now }: { night: ActiveNight; now: Timestamp }): ReactNode {
  const formatter = useFormatter();
  const { isBedsideClockHidden } = useSettings();
  const isCompact = useSafeAreaFrame().height < MIN_FULL_SIZE_HEIGHT;

  // The elapsed time is hidden too, because it tells the time.
  if (isBedsideClockHidden) {
    const flexBasis = CONTENT_HEIGHTS[isCompact ? 'compact' : 'regular'];
    return (
      <View style={[styles.container, { flexBasis }]}>
        <Text
          variant="displayMedium"
          role="heading"
          align="center"
          color={bedsideColors.text}
          style={styles.greeting}
        >
          Sleep well
        </Text>
        <StageLabel now={now} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <FittedText
        variant="clock"
        role="heading"
        align="center"
        color={bedsideColors.clock}
        aria-label={formatter.formatTime(now)}

        style={isCompact && styles.compactClock}
      >
        {formatter.formatShortTime(now)}
      </FittedText>
      <StageLabel now={now} />
      <Text
        variant="secondary"
        align="center"
        color={bedsideColors.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.elapsed}
      >
        {describeElapsedTime(night.startAt, now)}
      </Text>
    </View>
  );
}

function StageLabel({ now }: { now: Timestamp }): ReactNode {
  const { store } = useServices().stageTracker;
  // Selecting the text skips the render for an estimate that reads the same as the last.
  const stage = useStore(store, ({ observation }) =>
    observation ? LONG_STAGE_LABELS[observation.stage] : 'Stage unknown',
  );
  const source = useStore(store, ({ observation }) =>
    observation ? describeObservationSource(observation, now) : 'waiting for your watch',
  );
  return (
    <Text
      align="center"
      color={bedsideColors.text}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.stage}
    >
      <Span font="medium" color={bedsideColors.clock}>
        {stage}
      </Span>{' '}
      · {attachUnits(source)}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 4, justifyContent: 'center', paddingHorizontal: spacing.xs },
  compactClock: { fontSize: 112, lineHeight: 124 },
  greeting: { marginBottom: spacing.sm },
  stage: { marginHorizontal: spacing.sm },
  elapsed: { marginTop: 6, marginHorizontal: spacing.sm },
});
