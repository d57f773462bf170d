import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DawnBackdrop } from './DawnBackdrop';
import { RingingClock } from './RingingClock';
import { SunriseLampLabel } from './SunriseLampLabel';
import { SNOOZE_MIN } from '../../domain/alarm/alarm';
import { describeRingReason } from '../../domain/alarm/alarm-firing';
import { useFormatter } from '../../state/use-formatter';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { Artwork } from '../../ui/Artwork';
import { Button } from '../../ui/Button';
import { playHaptic } from '../../ui/haptics';
import { bedsideColors, layout, sizes, spacing } from '../../ui/theme';
import { useScreenInsets } from '../../ui/use-screen-insets';

const BUTTONS_HEIGHT = sizes.largeButton + spacing.sm + sizes.button;

/** Shown while the alarm rings, and dark while it is snoozed. */
export function RingingScreen(): ReactNode {
  const { alarmController } = useServices();
  const { ring, snoozeEndAt } = useStore(alarmController.store);
  const formatter = useFormatter();
  const insets = useScreenInsets();
  const runAction = useRunAction();
  const paddingBottom = insets.bottom + spacing.sm;

  const answerAlarm = (method: 'snoozeAlarm' | 'stopAlarm'): Promise<boolean> => {
    playHaptic('impact');
    return runAction('alarm_response_failed', () => alarmController[method]());
  };
  const message =
    snoozeEndAt === null
      ? `Good morning.\n${ring ? describeRingReason(ring.reason) : ''}`
      : `Snoozing.\nRings again at ${formatter.formatShortTime(snoozeEndAt)}.`;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      <DawnBackdrop
        isVisible={snoozeEndAt === null}
        groundHeight={insets.bottom + BUTTONS_HEIGHT}
      />
      <View style={styles.topSpace} />
      <RingingClock message={message} isDimmed={snoozeEndAt !== null} />
      <View style={styles.controls}>
        {snoozeEndAt !== null && (
          <View style={styles.horizon}>
            <Artwork name="bedside-horizon" />
          </View>
        )}
        {snoozeEndAt === null && (
          <>
            <SunriseLampLabel />
            <Button
              label={`Snooze ${SNOOZE_MIN} min`}
              isLarge
              onPress={() => answerAlarm('snoozeAlarm')}
              style={styles.snooze}
            />
          </>
        )}
        <Button
          label="Stop"
          variant="secondary"
          labelColor={snoozeEndAt === null ? undefined : bedsideColors.buttonText}
          onPress={() => answerAlarm('stopAlarm')}
          style={snoozeEndAt !== null && styles.dimmedStop}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: bedsideColors.background },
  topSpace: { flexGrow: 1 },
  // The basis covers the landscape too, which keeps the clock in the dark part of the sky.
  controls: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 410,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: layout.screenMargin,
  },
  horizon: { flex: 1, justifyContent: 'center', marginHorizontal: -layout.screenMargin },
  snooze: { marginTop: spacing.xs },
  dimmedStop: {
    backgroundColor: bedsideColors.button,
    borderWidth: 1,
    borderColor: bedsideColors.outline,
  },
});
