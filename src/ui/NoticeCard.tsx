import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { Chip, type ChipProps } from './Chip';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, spacing } from './theme';

interface NoticeCardProps {
  title: string;
  /** Text, which may hold `Span` elements. */
  message: ReactNode;
  icon?: IconComponent;
  iconColor?: string;
  actions?: readonly ChipProps[];
  style?: StyleProp<ViewStyle>;
}

/** States a problem, such as denied access, with the actions that resolve it. */
export function NoticeCard({
  title,
  message,
  icon = CircleAlert,
  iconColor = colors.alert,
  actions = [],
  style,
}: NoticeCardProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <Icon icon={icon} color={iconColor} />
        <Text variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Chip key={action.label} style={styles.action} {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  message: { lineHeight: 22 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
