import { useEffect, useState } from 'react';

import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';

export type NotificationSetting = 'isBedtimeReminderEnabled' | 'isNightReadyNotificationEnabled';

interface NotificationSettings {
  /** The user has asked for a notification that iOS does not allow. */
  isBlocked: boolean;
  /** Enabling asks for permission, and stores nothing without it. */
  setEnabled: (setting: NotificationSetting, isEnabled: boolean) => Promise<void>;
}

export function useNotificationSettings(): NotificationSettings {
  const { lifecycle, notifier } = useServices();
  const { isBedtimeReminderEnabled, isNightReadyNotificationEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isDenied, setIsDenied] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);

  useEffect(() => {
    const refreshPermission = (): void => {
      void notifier
        .getPermission()
        .then((result) => setIsDenied(result.unwrapOr(null) === 'denied'));
    };
    refreshPermission();
    return lifecycle.subscribe(refreshPermission);
  }, [lifecycle, notifier]);

  const requestPermission = async (): Promise<boolean> => {
    const isGranted = (await notifier.requestPermission()).unwrapOr(null) === 'granted';
    setHasRequested(true);
    setIsDenied(!isGranted);
    return isGranted;
  };

  return {
    isBlocked:
      isDenied && (hasRequested || isBedtimeReminderEnabled || isNightReadyNotificationEnabled),
    setEnabled: async (setting, isEnabled) => {
      if (!isEnabled || (await requestPermission())) await updateSettings({ [setting]: isEnabled });
    },
  };
}
