import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../../src/ui/Card';
import { IconLabel } from '../../../src/ui/IconLabel';
import { bedsideColors, colors, spacing } from '../../../src/ui/theme';
import { ActionChips } from '../panel/ActionChips';
import { useSimulator, useSimulatorState } from '../use-simulator';

/** AlarmKit's alert. As on an iPhone, Stop opens the app and Snooze does not. */
export function SystemAlarm({ isBanner = false }: { isBanner?: boolean }): ReactNode {
  const { phone, session } = useSimulator();
  const isSnoozed = useSimulatorState((state) => state.systemAlarmState === 'snoozed');
  const { top } = useSafeAreaInsets();
  const stopAlarm = (): Promise<void> => {
    phone.alarms.stopRinging();
    return session.openApp();
  };
  return (
    <Card
      role="group"
      aria-label="System alarm"
      style={[styles.card, isBanner && [styles.banner, { top }]]}
    >
      <IconLabel
        icon={AlarmClock}
        iconColor={colors.accent}
        color={colors.primary}
        variant="rowTitle"
      >
        {isSnoozed ? 'Sleep Home alarm snoozed' : 'Sleep Home alarm'}
      </IconLabel>
      <ActionChips
        actions={[
          { label: 'Snooze', disabled: isSnoozed, onPress: () => phone.alarms.snoozeRinging() },
          { label: 'Stop', variant: 'prominent', onPress: stopAlarm },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: bedsideColors.background,
  },
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
