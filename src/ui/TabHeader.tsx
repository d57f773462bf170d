import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './theme';

interface TabHeaderProps {
  title: string;
  /** Shown before the Settings button. */
  action?: ReactNode;
}

/** A tab's large title and Settings button. */
export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
      <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
