import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import type { Settings } from '../domain/settings/settings';

/** Returns a function that stores `changes` and shows a failure. It never rejects. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings } = useServices();
  const runAction = useRunAction();
  return (changes) => runAction('settings_save_failed', () => settings.updateSettings(changes));
}
