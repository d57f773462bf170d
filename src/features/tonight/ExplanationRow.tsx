import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const ICON_SIZE = 36;

interface ExplanationRowProps {
  icon: IconComponent;
  color?: string;
  title: string;
  detail: string;
  trailing?: ReactNode;
  /** A control below the text. */
  action?: ReactNode;
}

/** Unlike `ListRow`, it keeps its icons beside the title of a text that has many lines. */
export function ExplanationRow({
  icon,
  color,
  title,
  detail,
  trailing,
  action,
}: ExplanationRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={color} size={ICON_SIZE} isRound />
      <View style={styles.body}>
        <View accessible style={styles.labels}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="note">{detail}</Text>
        </View>
        {action}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  labels: { alignSelf: 'stretch', gap: 2, marginTop: -2 },
  trailing: { height: ICON_SIZE, justifyContent: 'center' },
});
