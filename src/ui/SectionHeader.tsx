import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

interface SectionAction {
  label: string;
  onPress: PressHandler;
  /** With an icon the action is a command; without one it is a link with a chevron. */
  icon?: IconComponent;
}

interface SectionHeaderProps {
  title: string;
  /** `rowTitle` labels a form control. */
  variant?: 'sectionTitle' | 'rowTitle';
  subtitle?: string;
  detail?: string;
  action?: SectionAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  variant = 'sectionTitle',
  subtitle,
  detail,
  action,
  style,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        <Text variant={variant} role="heading">
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="note">{subtitle}</Text>}
      </View>
      {detail !== undefined && <Text variant="note">{detail}</Text>}
      {action && <SectionActionButton {...action} />}
    </View>
  );
}

function SectionActionButton({ label, icon, onPress }: SectionAction): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      {icon && <Icon icon={icon} color={colors.primary} size={sizes.smallIcon} />}
      <Text variant={icon ? 'label' : 'note'}>{label}</Text>
      {!icon && <Icon icon={ChevronRight} size={sizes.smallIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1 },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
