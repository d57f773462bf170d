import { formatDuration } from '../../domain/format/duration-format';
import type { Formatter } from '../../domain/format/formatter';
import { getNightInterval, type Night } from '../../domain/sleep/night';
import { HOUR_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';

/** Covers a bedtime after midnight, and ends before the next morning. */
const LAST_NIGHT_MAX_AGE_MS = 22 * HOUR_MS;

export function describeLastNight(
  night: Night,
  now: Timestamp,
  formatter: Formatter,
): { label: string; value: string } {
  const isRecent = now - getNightInterval(night).endAt < LAST_NIGHT_MAX_AGE_MS;
  const label = isRecent ? 'Last night' : formatter.formatDate(night.wakeDate, 'short');
  if (night.state === 'processing') return { label, value: 'Waiting for your watch' };
  if (night.asleepMin === 0) return { label, value: 'No sleep recorded' };
  return { label, value: `${formatDuration(night.asleepMin)} asleep` };
}
