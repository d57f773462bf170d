import type { NightServices } from './night-services';
import type { AutomationConditions } from '../../domain/automation/night-session';

export function getAutomationConditions({
  alarmController,
  healthAccess,
}: NightServices): AutomationConditions {
  return {
    hasHealthData: healthAccess.store.getState().access !== 'no_data',
    wakeWindow: alarmController.store.getState().nightWindow,
  };
}
