import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isProblemEntry } from './log-preview';
import type { Formatter } from '../../domain/format/formatter';
import type { ActionLogEntry, ActionResult } from '../../domain/recipes/action-log';
import { describeLogEntry } from '../../domain/recipes/describe-log-entry';
import { ROLE_ICONS } from '../../ui/device-roles';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';

const RESULT_ICONS: Record<ActionResult, IconComponent> = {
  ok: Check,
  unreachable: WifiOff,
  failed: CircleAlert,
  skipped: Minus,
  cancelled: CircleStop,
  scheduled: Clock,
};

interface DeviceLogRowProps {
  entry: ActionLogEntry;
  formatter: Formatter;
}

export function DeviceLogRow({ entry, formatter }: DeviceLogRowProps): ReactNode {
  const { title, reason } = describeLogEntry(entry, formatter);
  const { icon, color } = ROLE_ICONS[entry.deviceRole];
  return (
    <View accessible role="listitem" style={styles.row}>
      <Text
        variant="note"
        maxFontSizeMultiplier={1.2}
        aria-label={formatter.formatTime(entry.at)}
        style={styles.time}
      >
        {formatter.formatShortTime(entry.at)}
      </Text>
      <Icon icon={icon} color={entry.result === 'ok' ? color : colors.tertiary} />
      <View style={styles.labels}>
        <Text variant="secondary" font="medium" color={colors.primary}>
          {title}
        </Text>
        <Text variant="note">
          {reason === null ? entry.recipeName : `${entry.recipeName} · ${reason}`}
        </Text>
      </View>
      <Icon
        icon={RESULT_ICONS[entry.result]}
        size={sizes.smallIcon}
        color={isProblemEntry(entry) ? colors.alert : colors.secondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', paddingVertical: 9 },
  time: { minWidth: 48 },
  labels: { flex: 1, marginHorizontal: spacing.sm },
});
