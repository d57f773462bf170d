import { useStore } from 'zustand';

import { useNativeControls } from './use-native-controls';
import { useServices } from './use-services';
import { useSettings } from './use-settings';
import { useUpdateSettings } from './use-update-settings';
import { APP_SCENE_LIMIT } from '../domain/hub/plan-hub-schedule';
import type { Dialog } from '../platform/native-controls';
import type { HubSchedulerState } from '../services/hub/hub-scheduler';
import type { HubScheduleCardProps } from '../ui/HubScheduleCard';

const CONSENT_DIALOG: Dialog<boolean> = {
  title: 'Let Sleep Home add scenes to your home?',
  message: `When you start a night, it adds up to ${APP_SCENE_LIMIT} scenes and timers for your recipes, and removes them afterwards. People who share your home can see them in the Home app. Your own scenes are never changed.`,
  actions: [{ value: true, label: 'Allow' }],
  cancelLabel: 'Not now',
};

/** Enabling asks for consent first, because the schedule changes the user's home. */
export function useHubSchedule(): HubScheduleCardProps {
  const { hubScheduler } = useServices();
  const hubState = useStore(hubScheduler.store);
  const { isHubScheduleEnabled } = useSettings();
  const { showDialog } = useNativeControls();
  const updateSettings = useUpdateSettings();

  return {
    isEnabled: isHubScheduleEnabled,
    isAvailable: hubState.availability === 'available',
    problem: describeProblem(hubState),
    onChange: async (isEnabled) => {
      if (isEnabled && !(await showDialog(CONSENT_DIALOG))) return;
      await updateSettings({ isHubScheduleEnabled: isEnabled });
    },
  };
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
