import { Formatter } from '../../domain/format/formatter';
import { getNightInterval, type Night } from '../../domain/sleep/night';
import { getRecordedZone } from '../../domain/sleep/night-lifecycle';
import type { Timestamp } from '../../domain/time/timestamp';

/**
 * Returns `formatter` in the zone where `night` was slept. When the night's two stored offsets
 * differ, the phone's zone tells when the clocks changed, unless the phone has travelled since.
 */
export function createNightFormatter(night: Night, { options }: Formatter): Formatter {
  const { startUtcOffsetMin, endUtcOffsetMin } = night;
  const { startAt, endAt } = getNightInterval(night);
  const startZone = getRecordedZone(options.timeZone, startAt, startUtcOffsetMin);
  const getUtcOffsetMin = (at: Timestamp): number =>
    startUtcOffsetMin === endUtcOffsetMin || at >= endAt
      ? endUtcOffsetMin
      : startZone.getUtcOffsetMin(at);
  return new Formatter({ ...options, timeZone: { id: night.id, getUtcOffsetMin } });
}
