import type { CheckResult, ReadinessInput } from './readiness';
import { formatPercent } from '../format/text-format';

/** Returns `null` while the battery's state is unknown. */
export function checkPhoneBattery({ phoneBattery }: ReadinessInput): CheckResult | null {
  if (!phoneBattery) return null;
  const level = formatPercent(phoneBattery.percent);
  if (!phoneBattery.isCharging) {
    return {
      status: 'problem',
      title: 'Plug in your iPhone',
      detail: `It’s at ${level}, and its screen stays on all night. With an empty battery, no alarm can ring.`,
    };
  }
  return {
    status: 'ready',
    title: 'Your iPhone is charging',
    detail: `It’s at ${level}. Leave it plugged in all night.`,
  };
}

export function checkHealth({ hasHealthData }: ReadinessInput): CheckResult {
  if (!hasHealthData) {
    return {
      status: 'problem',
      title: 'Health has no sleep data',
      detail:
        'No recipe runs until some arrives. Wear your watch, and allow access in Settings under Privacy & Security › Health › Sleep Home.',
      fix: 'systemSettings',
    };
  }
  return {
    status: 'ready',
    title: 'Health is connected',
    detail: 'Your score arrives after you wake.',
  };
}
