import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWeekdays } from './alarm-text';
import { DeliveryNotice } from './DeliveryNotice';
import { useSaveAlarm } from './use-save-alarm';
import { getTargetMinuteOfDay } from '../../domain/alarm/alarm';
import { UNLOCK_LABEL } from '../../domain/subscription/subscription-description';
import { useAlarm } from '../../state/use-alarm';
import { useFormatter } from '../../state/use-formatter';
import { openPaywall } from '../../state/use-paywall-gate';
import { Artwork } from '../../ui/Artwork';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Separator } from '../../ui/Separator';
import { Sheet } from '../../ui/Sheet';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';

const BENEFITS = [
  { icon: Sunrise, title: 'The right moment', subtitle: 'In a window of up to 30 minutes' },
  { icon: AlarmClock, title: 'Never late', subtitle: 'By your set time at the latest' },
  { icon: Watch, title: 'Aloud or silent', subtitle: 'A rising tone, or a tap on your wrist' },
];

/** The sheet without a subscription. An alarm that is still enabled can be switched off. */
export function LockedAlarm(): ReactNode {
  const alarm = useAlarm();
  const formatter = useFormatter();
  const saveAlarm = useSaveAlarm();

  return (
    <Sheet
      title="Smart alarm"
      footer={<Button label={UNLOCK_LABEL} onPress={() => openPaywall()} />}
    >
      {alarm.enabled && <DeliveryNotice />}
      {alarm.enabled && (
        <Card style={styles.card}>
          <ListRow
            icon={AlarmClock}
            title={formatter.formatMinuteOfDay(getTargetMinuteOfDay(alarm))}
            subtitle={describeWeekdays(alarm.weekdays, formatter)}
            trailing={
              <Switch
                label="Alarm"
                value
                onChange={() => saveAlarm({ ...alarm, enabled: false })}
              />
            }
          />
          <Separator />
          <Text variant="note" style={styles.note}>
            Your subscription has ended. This alarm still rings on time, but no longer early in
            light sleep.
          </Text>
        </Card>
      )}
      <View style={styles.artwork}>
        <Artwork name="sky-dawn" style={styles.sky} />
      </View>
      <Text variant="summaryTitle" role="heading" style={styles.title}>
        Wake in light sleep
      </Text>
      {BENEFITS.map(({ icon, ...labels }) => (
        <ListRow
          key={labels.title}
          leading={<IconTile icon={icon} color={colors.trendFill} />}
          {...labels}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, marginBottom: spacing.md },
  note: { marginTop: spacing.sm },
  artwork: {
    aspectRatio: 3 / 2,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  // Crops the dark ground in which the artwork ends.
  sky: { marginBottom: '-12%' },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
