import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import type { AccessNoticeProps } from '../ui/AccessNotice';
import { showInfoToast } from '../ui/toasts';

/** "Check again" requests the access again, for which iOS prompts only if it never has. */
export function useAccessNotice(subject: AccessNoticeProps['subject']): AccessNoticeProps {
  const { deviceRegistry, healthAccess, phoneSystem } = useServices();
  const runAction = useRunAction();

  const checkHealthAccess = (): Promise<boolean> =>
    runAction('health_access_failed', async () => {
      await healthAccess.requestAccess();
      if (healthAccess.store.getState().access === 'no_data') showInfoToast('Still no sleep data');
    });
  const checkHomeAccess = (): Promise<boolean> =>
    runAction('home_access_failed', async () => {
      await deviceRegistry.requestAccess();
      const { access, devices } = deviceRegistry.store.getState();
      if (access === 'denied' || devices.length === 0) showInfoToast('Still no devices');
    });

  return {
    subject,
    onOpenSettings: () => phoneSystem.openSettings(),
    onCheckAgain: subject === 'health' ? checkHealthAccess : checkHomeAccess,
  };
}
