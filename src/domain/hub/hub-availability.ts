import type { HomeSummary } from '../devices/device';

export type HubAvailability = 'available' | 'no_home' | 'no_hub' | 'not_administrator';

export function getHubAvailability(home: HomeSummary | null): HubAvailability {
  if (!home) return 'no_home';
  if (!home.hasHub) return 'no_hub';
  return home.isAdministrator ? 'available' : 'not_administrator';
}
