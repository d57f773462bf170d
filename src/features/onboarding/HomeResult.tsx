import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { countSuggestedRoles } from './found-devices';
import { formatCount } from '../../domain/format/text-format';
import { useAccessNotice } from '../../state/use-access-notice';
import { useServices } from '../../state/use-services';
import { AccessNotice } from '../../ui/AccessNotice';
import { ROLE_ICONS } from '../../ui/device-roles';
import { IconLabel } from '../../ui/IconLabel';
import { NoticeCard } from '../../ui/NoticeCard';
import { colors, spacing } from '../../ui/theme';

const LOAD_FAILURE_NOTICE = {
  title: 'Your home isn’t responding',
  message: 'Check that your iPhone is on your home’s Wi-Fi.',
};

const NO_DEVICES_NOTICE = {
  icon: Info,
  iconColor: colors.secondary,
  title: 'No compatible devices found',
  message: 'Add them in the Home app.',
};

/** What the request for Home access found. */
export function HomeResult(): ReactNode {
  const { deviceRegistry } = useServices();
  const accessNotice = useAccessNotice('home');
  const { access, status, devices } = useStore(deviceRegistry.store);

  if (access === 'denied') {
    return (
      <AccessNotice
        {...accessNotice}

        style={styles.notice}
      />
    );
  }
  if (devices.length === 0) {
    const notice = status === 'failed' ? LOAD_FAILURE_NOTICE : NO_DEVICES_NOTICE;
    return (
      <NoticeCard
        {...notice}
        actions={[{ label: 'Check again', onPress: accessNotice.onCheckAgain }]}
        style={styles.notice}
      />
    );
  }
  return (
    <View style={styles.counts}>
      {countSuggestedRoles(devices).map(({ role, count }) => (
        <IconLabel
          key={role}
          icon={ROLE_ICONS[role].icon}
          iconColor={ROLE_ICONS[role].color}
          variant="rowTitle"
          color={colors.primary}
        >
          {formatCount(count, role)}
        </IconLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xxs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginTop: spacing.xxs,
    marginBottom: spacing.sm,
  },
});
