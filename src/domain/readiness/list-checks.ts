import { checkAlarm } from './alarm-check';
import { checkDevices } from './devices-check';
import { checkHealth, checkPhoneBattery } from './phone-checks';
import type { CheckResult, ReadinessCheck, ReadinessInput, ReadinessSubject } from './readiness';
import { checkComplication, checkWatch, checkWatchBattery } from './watch-checks';
import type { Formatter } from '../format/formatter';

/** Lists the checks that apply. A problem with an earlier one has the worse consequence. */
export function listChecks(input: ReadinessInput, formatter: Formatter): ReadinessCheck[] {
  const results: [ReadinessSubject, CheckResult | null][] = [
    ['alarm', checkAlarm(input, formatter)],
    ['phoneBattery', checkPhoneBattery(input)],
    ['health', checkHealth(input)],
    ['watch', checkWatch(input)],
    ['watchBattery', checkWatchBattery(input)],
    ['complication', checkComplication(input)],
    ['devices', checkDevices(input)],
  ];
  return results.flatMap(([subject, result]) => (result ? [{ subject, ...result }] : []));
}
