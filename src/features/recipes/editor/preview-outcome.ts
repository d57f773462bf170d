import type { ActionReason } from '../../../domain/recipes/action-log';
import type { PreviewOutcome } from '../../../services/recipes/recipe-preview';

/** The reasons that a preview can end with. It reports its own cancellation as `superseded`. */
const REASON_PHRASES: Partial<Record<ActionReason, string>> = {
  already_set: 'was already set that way',
  light_off: 'is off, and brightness alone never turns it on',
  thermostat_off: 'is off, so it was left alone',
  manual_change: 'was changed by hand, so it was left alone',
  superseded: 'was stopped early',
  no_response: 'couldn’t be reached',
  background: 'can change only while Sleep Home is open',
  access_denied: 'needs Home access, which is off in Settings',
  device_error: 'refused the change',
};

export function describeOutcome({ deviceName, reason }: PreviewOutcome): string {
  const phrase = reason === null ? 'followed the recipe' : REASON_PHRASES[reason];
  return `${deviceName} ${phrase ?? 'wasn’t changed'}`;
}
