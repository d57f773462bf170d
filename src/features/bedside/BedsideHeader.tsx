import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '../../domain/time/timestamp';
import { useFormatter } from '../../state/use-formatter';
import { useNextWakeWindow } from '../../state/use-next-wake-window';
import { Icon } from '../../ui/Icon';
import { IconLabel } from '../../ui/IconLabel';
import { bedsideColors, layout, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface BedsideHeaderProps {
  now: Timestamp;
  areControlsVisible: boolean;
  onToggleControls: () => void;
}

export function BedsideHeader({
  now,
  areControlsVisible,
  onToggleControls,
}: BedsideHeaderProps): ReactNode {
  const formatter = useFormatter();
  const { nextWindow, isTonight } = useNextWakeWindow(now);
  const wakeWindow = isTonight ? nextWindow : null;

  return (
    <View style={styles.header}>
      <IconLabel
        icon={wakeWindow ? AlarmClock : AlarmClockOff}
        variant="secondary"
        color={bedsideColors.text}
        isCentered
        style={styles.alarm}
      >
        {wakeWindow
          ? formatter.formatShortTimeRange({
              startAt: wakeWindow.startAt,
              endAt: wakeWindow.targetAt,
            })
          : 'No alarm'}
      </IconLabel>
      <Touchable
        aria-label={areControlsVisible ? 'Hide controls' : 'Show controls'}
        onPress={onToggleControls}
        style={styles.toggle}
      >
        <Icon icon={areControlsVisible ? X : Ellipsis} color={bedsideColors.text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: layout.screenMargin,
  },
  alarm: { flex: 1, marginLeft: sizes.touchTarget },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
