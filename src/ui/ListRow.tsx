import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, sizes, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** A string is set as a note. */
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  /** A control. Give the row no `onPress` then, or VoiceOver cannot reach the control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  style,
  ...props
}: ListRowProps): ReactNode {
  const color = isDestructive ? colors.alert : undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.labels, subtitle === undefined && styles.titleOnly]}>
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Text variant="note">{subtitle}</Text> : subtitle}
        </View>
        {value !== undefined && (
          <Text variant="secondary" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={sizes.smallIcon} />
        </View>
      )}
    </>
  );

  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  // With large text, a value or control that leaves the labels too little room moves below them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  labels: { flexGrow: 1, flexBasis: '60%', paddingVertical: 7 },
  // With `flexShrink`, iOS would give the only flexible child a basis of 0, and never wrap the row.
  titleOnly: { flexBasis: 'auto', maxWidth: '100%' },
  value: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.xs },
});
