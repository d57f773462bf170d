import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SystemAlarm } from './SystemAlarm';
import { Wallpaper } from './Wallpaper';
import { Button } from '../../../src/ui/Button';
import { Card } from '../../../src/ui/Card';
import { Icon } from '../../../src/ui/Icon';
import { Text } from '../../../src/ui/Text';
import { colors, spacing } from '../../../src/ui/theme';
import { Touchable } from '../../../src/ui/Touchable';
import { useSimulator, useSimulatorFormatter, useSimulatorState } from '../use-simulator';

export function LockScreen(): ReactNode {
  const simulator = useSimulator();
  const minuteAt = useSimulatorState((state) => state.minuteAt);
  const hasAlarm = useSimulatorState((state) => state.systemAlarmState !== null);
  const formatter = useSimulatorFormatter();
  return (
    <Wallpaper label="Lock screen">
      <View style={styles.clock}>
        <Icon icon={Lock} color={colors.primary} />
        <Text variant="button" color={colors.onImage}>
          {formatter.formatDateAt(minuteAt, 'long')}
        </Text>
        <Text variant="button" maxFontSizeMultiplier={1} style={styles.time}>
          {formatter.formatShortTime(minuteAt)}
        </Text>
      </View>
      <LatestNotification />
      {hasAlarm && <SystemAlarm />}
      <Button
        variant="text"
        label="Unlock"
        icon={LockOpen}
        onPress={() => simulator.runAction(() => simulator.phone.unlockPhone())}
      />
    </Wallpaper>
  );
}

function LatestNotification(): ReactNode {
  const simulator = useSimulator();
  const notification = useSimulatorState((state) => state.notification);
  if (!notification) return null;
  const openNotification = async (): Promise<void> => {
    await simulator.session.openApp();
    simulator.phone.notifier.tapLatestDelivery();
  };
  return (
    <Touchable onPress={() => simulator.runAction(openNotification)}>
      <Card>
        <Text variant="rowTitle">{notification.title}</Text>
        <Text variant="secondary">{notification.body}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: { flex: 1, alignItems: 'center', gap: spacing.xs },
  time: { fontSize: 92, lineHeight: 96, letterSpacing: -3 },
});
