import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SettingsSection } from './SettingsSection';
import { type NotificationSetting, useNotificationSettings } from './use-notification-settings';
import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';
import type { IconComponent } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { NoticeCard } from '../../ui/NoticeCard';
import { Switch } from '../../ui/Switch';
import { spacing } from '../../ui/theme';

const ROWS: readonly {
  setting: NotificationSetting;
  icon: IconComponent;
  title: string;
  subtitle: string;
}[] = [
  {
    setting: 'isBedtimeReminderEnabled',
    icon: Bell,
    title: 'Bedtime reminder',
    subtitle: '30 minutes before it’s time for bed',
  },
  {
    setting: 'isNightReadyNotificationEnabled',
    icon: Sunrise,
    title: 'Your night is ready',
    subtitle: 'When your watch has sent your sleep',
  },
];

export function NotificationSection(): ReactNode {
  const { phoneSystem } = useServices();
  const settings = useSettings();
  const { isBlocked, setEnabled } = useNotificationSettings();
  return (
    <>
      <SettingsSection title="Notifications">
        {ROWS.map(({ setting, ...row }) => (
          <ListRow
            key={setting}
            trailing={
              <Switch
                label={row.title}
                value={settings[setting]}
                onChange={(isEnabled) => setEnabled(setting, isEnabled)}
              />
            }
            {...row}
          />
        ))}
      </SettingsSection>
      {isBlocked && (
        <NoticeCard
          title="Notifications are off"
          message="iOS doesn’t let Sleep Home send them. Allow Notifications in Settings first."
          actions={[
            {
              label: 'Open Settings',
              trailingIcon: ArrowUpRight,
              onPress: () => phoneSystem.openSettings(),
            },
          ]}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.xs } });
