import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { describeWatchStatus } from './alarm-text';
import {
  type Alarm,
  getTargetMinuteOfDay,
  HAPTIC_BACKUP_DELAY_MIN,
} from '../../domain/alarm/alarm';
import { MINUTE_MS } from '../../domain/time/duration';
import { useFormatter } from '../../state/use-formatter';
import { useServices } from '../../state/use-services';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Separator } from '../../ui/Separator';
import { Switch } from '../../ui/Switch';
import { Span, Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

interface HapticOnlyCardProps {
  alarm: Alarm;
  isSaved: boolean;
  onChange: (hapticOnly: boolean) => void;
}

export function HapticOnlyCard({ alarm, isSaved, onChange }: HapticOnlyCardProps): ReactNode {
  const { alarmController, watchLink } = useServices();
  const { connection, batteryPercent } = useStore(watchLink.store);
  const isConfirmed = useStore(alarmController.store, (state) => state.isWatchConfirmed);
  const backupMinuteOfDay = getTargetMinuteOfDay(alarm) + HAPTIC_BACKUP_DELAY_MIN;
  const backupTime = useFormatter().formatShortTime(backupMinuteOfDay * MINUTE_MS, 0);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={Watch}
        title="Haptic only"
        subtitle={
          alarm.hapticOnly
            ? describeWatchStatus({ connection, batteryPercent, isSaved, isConfirmed })
            : 'Wakes you and nobody else'
        }
        trailing={<Switch label="Haptic only" value={alarm.hapticOnly} onChange={onChange} />}
      />
      <Separator />
      <Text variant="note" style={styles.explanation}>
        {alarm.hapticOnly
          ? 'Your watch taps your wrist silently.'
          : 'When on, only your watch taps you.'}{' '}
        If you haven’t stopped it by{' '}
        <Span color={colors.primary} font="medium">
          {backupTime}
        </Span>
        , your iPhone rings as a backup, even if the watch has run out of battery.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 14 },
  explanation: { marginTop: spacing.sm },
});
