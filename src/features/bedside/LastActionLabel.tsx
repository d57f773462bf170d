import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectLastAction } from './bedside-text';
import { listActionLog } from '../../database/repositories/action-log-repository';
import { actionLogTable } from '../../database/schema/recipes';
import { formatPercent } from '../../domain/format/text-format';
import { describeLogEntry } from '../../domain/recipes/describe-log-entry';
import type { ActiveNight } from '../../domain/sleep/night';
import type { Timestamp } from '../../domain/time/timestamp';
import { useDatabaseQuery } from '../../state/use-database-query';
import { useFormatter } from '../../state/use-formatter';
import { usePhoneBattery } from '../../state/use-phone-battery';
import { useSettings } from '../../state/use-settings';
import { ROLE_ICONS } from '../../ui/device-roles';
import type { IconComponent } from '../../ui/Icon';
import { IconLabel } from '../../ui/IconLabel';
import { bedsideColors, layout } from '../../ui/theme';

const LOW_BATTERY_PERCENT = 20;

/** Until a device has acted, it says how to leave the phone. */
export function LastActionLabel({ night, now }: { night: ActiveNight; now: Timestamp }): ReactNode {
  const { icon, text } = useLabelContent(night, now);
  return (
    <View style={styles.container}>
      <IconLabel icon={icon} variant="secondary" color={bedsideColors.text} isCentered>
        {text}
      </IconLabel>
    </View>
  );
}

function useLabelContent(
  night: ActiveNight,
  now: Timestamp,
): { icon: IconComponent; text: string } {
  const formatter = useFormatter();
  const battery = usePhoneBattery();
  const { isBedsideClockHidden } = useSettings();
  const { data: entries = [] } = useDatabaseQuery({
    key: ['bedsideActionLog', night.id, night.automaticEndAt],
    tables: [actionLogTable],
    read: (transaction) => listActionLog(transaction, night.id, night.automaticEndAt),
  });

  const entry = selectLastAction(entries, now);
  if (battery && !battery.isCharging && (!entry || battery.percent <= LOW_BATTERY_PERCENT)) {
    return {
      icon: CircleAlert,
      text: `Plug in your iPhone. It’s at ${formatPercent(battery.percent)}.`,
    };
  }
  if (night.isAway) return { icon: Plane, text: 'Away tonight. Your home is left alone.' };
  if (!entry) return { icon: BatteryCharging, text: 'Leave your iPhone open and charging' };
  const { title } = describeLogEntry(entry, formatter);
  return {
    icon: ROLE_ICONS[entry.deviceRole].icon,
    text: isBedsideClockHidden ? title : `${title} at ${formatter.formatShortTime(entry.at)}`,
  };
}

const styles = StyleSheet.create({
  container: { flexGrow: 2, paddingHorizontal: layout.screenMargin },
});
