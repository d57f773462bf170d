import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { TIMER_OPTIONS_MIN } from '../../domain/sounds/sound-session';
import { useFormatter } from '../../state/use-formatter';
import { useServices } from '../../state/use-services';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const OPTIONS = [
  { value: null, label: 'Off' },
  ...TIMER_OPTIONS_MIN.map((value) => ({
    value,
    label: String(value),
    accessibilityLabel: `${value} minutes`,
  })),
];

export function SleepTimerControl(): ReactNode {
  const { soundPlayer } = useServices();
  const formatter = useFormatter();
  const timerMin = useStore(soundPlayer.store, (state) => state.session.timerMin);
  const stopAt = useStore(soundPlayer.store, (state) => state.stopAt);

  return (
    <>
      <SectionHeader title="Sleep timer" variant="rowTitle" detail="Minutes" />
      <SegmentedControl
        label="Sleep timer"
        options={OPTIONS}
        value={timerMin}
        onChange={(value) => soundPlayer.setTimer(value)}
      />
      <Text variant="note" style={styles.note}>
        {describeTimer(timerMin, stopAt === null ? null : formatter.formatTime(stopAt))}
      </Text>
    </>
  );
}

function describeTimer(timerMin: number | null, stopTimeText: string | null): string {
  if (timerMin === null) return 'Plays until your alarm rings or your night ends.';
  const endText = stopTimeText === null ? `after ${timerMin} minutes` : `at ${stopTimeText}`;
  return `Fades over the last minute and stops ${endText}.`;
}

const styles = StyleSheet.create({ note: { marginVertical: spacing.sm } });
