import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWrite } from './device-text';
import { useDevice } from './use-device';
import { formatCount } from '../../../src/domain/format/text-format';
import { Card } from '../../../src/ui/Card';
import { Text } from '../../../src/ui/Text';
import { colors, spacing } from '../../../src/ui/theme';
import type { DeviceActivity } from '../device-activity';
import { useSimulatorFormatter, useSimulatorState } from '../use-simulator';

/** What the devices really received, whatever the app's own log says. */
export function ActivityCard(): ReactNode {
  const activities = useSimulatorState((state) => state.deviceActivities);
  return (
    <Card role="group" aria-label="Device activity" style={styles.card}>
      <Text variant="rowTitle" role="heading">
        Device activity
      </Text>
      {activities.length === 0 && (
        <Text variant="note">
          Nothing yet. Play a night: the starter recipes dim the lamp as the sleeper drifts off,
          cool the room in deep sleep and bring up a sunrise before the alarm.
        </Text>
      )}
      {activities.map((activity, index) => (
        <ActivityRow key={index} {...activity} />
      ))}
    </Card>
  );
}

function ActivityRow({ startAt, writeCount, lastWrite }: DeviceActivity): ReactNode {
  const device = useDevice(lastWrite.deviceId);
  const formatter = useSimulatorFormatter();
  if (!device) return null;
  const stepNoun = lastWrite.origin === 'hub' ? 'hub step' : 'step';
  return (
    <View accessible style={styles.row}>
      <Text variant="note" color={colors.tertiary} style={styles.time}>
        {formatter.formatShortTime(startAt)}
      </Text>
      <Text variant="note" color={colors.primary} style={styles.description}>
        {describeWrite(device, lastWrite, formatter)}
      </Text>
      <Text variant="note">
        {formatCount(writeCount, lastWrite.accepted ? stepNoun : 'attempt')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  time: { minWidth: 36 },
  description: { flex: 1 },
});
