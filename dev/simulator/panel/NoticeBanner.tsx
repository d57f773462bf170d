import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../src/ui/Icon';
import { IconButton } from '../../../src/ui/IconButton';
import { Text } from '../../../src/ui/Text';
import { colors, radii, spacing } from '../../../src/ui/theme';
import { useSimulator } from '../use-simulator';

export function NoticeBanner(): ReactNode {
  const simulator = useSimulator();
  const { notice } = useStore(simulator.noticeStore);
  if (!notice) return null;
  return (
    <View style={styles.banner}>
      <Icon
        icon={notice.isError ? CircleAlert : CircleCheck}
        color={notice.isError ? colors.alert : colors.climate}
      />
      <Text role="alert" variant="label" numberOfLines={6} style={styles.message}>
        {notice.message}
      </Text>
      <IconButton icon={X} label="Dismiss" onPress={() => simulator.showNotice(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tabSelected,
  },
  message: { flex: 1 },
});
