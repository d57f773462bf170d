import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../src/ui/Icon';
import { Text } from '../../../src/ui/Text';
import { colors, spacing } from '../../../src/ui/theme';
import { useSimulatorFormatter, useSimulatorState } from '../use-simulator';

/** For the phone frame. The bedside screen hides it, as it hides the real one. */
export function SimulatedStatusBar(): ReactNode {
  const minuteAt = useSimulatorState((state) => state.minuteAt);
  const isHidden = useSimulatorState(
    (state) => state.screen === 'app' && state.isBedsideDisplayEnabled,
  );
  const formatter = useSimulatorFormatter();
  if (isHidden) return null;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.side}>
        <Text variant="button">{formatter.formatShortTime(minuteAt)}</Text>
      </View>
      <View style={styles.side}>
        <Icon icon={Wifi} color={colors.primary} size={18} />
        <Icon icon={BatteryFull} color={colors.primary} size={24} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 17,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  side: {
    width: 140,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
