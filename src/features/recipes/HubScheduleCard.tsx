import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HouseWifi from 'lucide-react-native/icons/house-wifi';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Dialog } from '../../platform/native-controls';
import type { HubSchedulerState } from '../../services/hub/hub-scheduler';
import { useNativeControls } from '../../state/use-native-controls';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';
import { Card } from '../../ui/Card';
import { IconLabel } from '../../ui/IconLabel';
import { ListRow } from '../../ui/ListRow';
import { Separator } from '../../ui/Separator';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

const TITLE = 'Home hub backup';

const CONSENT_DIALOG: Dialog<boolean> = {
  title: 'Let Sleep Home add scenes to your home?',
  message:
    'When you start a night, it adds up to 20 scenes and timers for your recipes, and removes them afterwards. People who share your home can see them in the Home app. Your own scenes are never changed.',
  actions: [{ value: true, label: 'Allow' }],
  cancelLabel: 'Not now',
};

export function HubScheduleCard(): ReactNode {
  const { hubScheduler, settings } = useServices();
  const hubState = useStore(hubScheduler.store);
  const { isHubScheduleEnabled: isEnabled } = useSettings();
  const { showDialog } = useNativeControls();
  const runAction = useRunAction();
  const problem = describeProblem(hubState);

  const setEnabled = async (value: boolean): Promise<void> => {
    if (value && !(await showDialog(CONSENT_DIALOG))) return;
    await runAction('settings_save_failed', () =>
      settings.updateSettings({ isHubScheduleEnabled: value }),
    );
  };

  return (
    <Card style={styles.card}>
      <ListRow
        icon={HouseWifi}
        title={TITLE}
        subtitle="For when your iPhone is locked"
        trailing={
          <Switch
            label={TITLE}
            value={isEnabled}
            disabled={!isEnabled && hubState.availability !== 'available'}
            onChange={setEnabled}
          />
        }
      />
      <Separator style={styles.separator} />
      {problem === null ? (
        <Text variant="note">
          Recipes need Sleep Home open on your iPhone. When it isn’t, your home hub{' '}
          {isEnabled ? 'runs' : 'can run'} them once, at your usual times. It skips Awake recipes,
          and never dims or turns on a light before your wake window.
        </Text>
      ) : (
        <IconLabel icon={CircleAlert} iconColor={isEnabled ? colors.alert : colors.secondary}>
          {problem}
        </IconLabel>
      )}
    </Card>
  );
}

function describeProblem({ availability, status }: HubSchedulerState): string | null {
  switch (availability) {
    case 'no_home':
      return 'Sleep Home can’t see your home right now. The Devices tab says why.';
    case 'no_hub':
      return 'Your home has no hub, so recipes run only while Sleep Home stays open. A HomePod or Apple TV can be your hub.';
    case 'not_administrator':
      return 'Only an administrator of this home can schedule its hub. Ask the owner to let you edit in the Home app.';
    case 'available':
      if (status === 'limit_reached') {
        return 'Your home has no room for more scenes. Delete a few in the Home app.';
      }
      return status === 'failed' ? 'Your home hub didn’t respond. Sleep Home keeps trying.' : null;
  }
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xl, paddingTop: 0 },
  separator: { marginBottom: spacing.sm },
});
