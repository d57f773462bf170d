import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { layout, spacing } from './theme';
import type { PressHandler } from './use-single-press';

interface SheetHeaderProps {
  title: string;
  titleVariant?: 'sheetTitle' | 'summaryTitle';
  /** Shown before the Close button. */
  accessory?: ReactNode;
  onClose: PressHandler;
}

export function SheetHeader({
  title,
  titleVariant = 'sheetTitle',
  accessory,
  onClose,
}: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant={titleVariant} role="heading" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      {accessory}
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxs,
  },
  title: { flex: 1 },
});
