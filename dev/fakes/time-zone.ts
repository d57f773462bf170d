import { MINUTE_MS } from '../../src/domain/time/duration';
import type { TimeZone } from '../../src/domain/time/local-time';

/** Every zone changes its offset on a quarter of an hour. */
const CACHE_INTERVAL_MS = 15 * MINUTE_MS;

/** Needs a complete `Intl`, so it is for Node and browsers. Throws on an unknown `id`. */
export function createTimeZone(id: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', { timeZone: id, timeZoneName: 'longOffset' });
  const offsetsByInterval = new Map<number, number>();
  return {
    id,
    getUtcOffsetMin: (at) => {
      const intervalIndex = Math.floor(at / CACHE_INTERVAL_MS);
      const offsetMin = offsetsByInterval.get(intervalIndex) ?? parseOffsetMin(format.format(at));
      offsetsByInterval.set(intervalIndex, offsetMin);
      return offsetMin;
    },
  };
}

function parseOffsetMin(formattedDate: string): number {
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(formattedDate) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}
