import type { CheckResult, ReadinessInput } from './readiness';
import { formatPercent } from '../format/text-format';
import { HOUR_MS } from '../time/duration';

/** watchOS asks for a charge before bed below this level. */
const MIN_BATTERY_PERCENT = 30;
const BATTERY_REPORT_TIMEOUT_MS = 2 * HOUR_MS;

export function checkWatch({ watch }: ReadinessInput): CheckResult {
  if (!watch.isPaired) {
    return {
      status: 'problem',
      title: 'No Apple Watch is paired',
      detail: 'Without one, Sleep Home can’t follow your sleep. Pair it in the Watch app.',
    };
  }
  if (!watch.isAppInstalled) {
    return {
      status: 'problem',
      title: 'Sleep Home isn’t on your watch',
      detail:
        'Stages are estimated from heart rate alone, later and less precisely. Install it under Available Apps in the Watch app.',
    };
  }
  return {
    status: 'ready',
    title: 'Sleep Home is on your watch',
    detail: 'Wear it to bed to estimate your stages.',
  };
}

/** Returns `null` without the watch app. */
export function checkComplication({ watch }: ReadinessInput): CheckResult | null {
  if (!watch.isPaired || !watch.isAppInstalled) return null;
  if (watch.isContinuousTracking) {
    return {
      status: 'ready',
      title: 'Continuous tracking is on',
      detail:
        'Open the watch app once after you start the night. It then reports every 30 seconds.',
    };
  }
  if (!watch.isComplicationEnabled) {
    return {
      status: 'problem',
      title: 'Add Sleep Home to your watch face',
      detail:
        'Your watch reports through the night only with the complication. Touch and hold the face, tap Edit, and choose Sleep Home under Complications.',
    };
  }
  return {
    status: 'ready',
    title: 'Your watch face is set up',
    detail: 'Your watch reports about every 15 min.',
  };
}

/** Returns `null` without the watch app. */
export function checkWatchBattery({ watch, now }: ReadinessInput): CheckResult | null {
  if (!watch.isPaired || !watch.isAppInstalled) return null;
  const { batteryPercent, statusAt } = watch;
  if (batteryPercent === null || statusAt === null || now - statusAt > BATTERY_REPORT_TIMEOUT_MS) {
    return {
      status: 'neutral',
      title: 'Watch battery unknown',
      detail: `Open the watch app to check. A night needs about ${MIN_BATTERY_PERCENT}%.`,
    };
  }

  const level = formatPercent(batteryPercent);
  if (batteryPercent < MIN_BATTERY_PERCENT) {
    return {
      status: 'problem',
      title: `Your watch is down to ${level}`,
      detail: `It may not last the night. Charge it to at least ${MIN_BATTERY_PERCENT}%.`,
    };
  }
  return {
    status: 'ready',
    title: `Your watch is at ${level}`,
    detail: watch.isContinuousTracking
      ? 'Continuous tracking uses more battery, so a full charge is safest.'
      : 'That’s enough for the night.',
    summary: `watch ${level}`,
  };
}
