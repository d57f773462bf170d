import type { Alarm } from '../../../domain/alarm/alarm';
import { findNextWindow } from '../../../domain/alarm/wake-window';
import type { Formatter } from '../../../domain/format/formatter';
import { formatFrequency } from '../../../domain/format/text-format';
import type { Night } from '../../../domain/sleep/night';
import { addDays, getLocalDate, type LocalDate } from '../../../domain/time/local-time';
import type { Timestamp } from '../../../domain/time/timestamp';

/** When the window of `alarm` would have opened on the morning of `night`. */
export function findWindowStart(night: Night, alarm: Alarm): Timestamp | null {
  // The night's stored offset, because the phone may be in another zone now.
  const nightZone = { id: night.id, getUtcOffsetMin: () => night.endUtcOffsetMin };
  const wakeWindow = findNextWindow(alarm, nightZone, night.startAt);
  if (!wakeWindow) return null;
  const isSameMorning = getLocalDate(wakeWindow.targetAt, night.endUtcOffsetMin) === night.wakeDate;
  return isSameMorning ? Math.max(night.startAt, wakeWindow.startAt) : null;
}

export function describeFirings(
  firingCount: number,
  wakeDate: LocalDate,
  today: LocalDate,
  formatter: Formatter,
): string {
  const nightText =
    wakeDate >= today
      ? 'Last night'
      : `On the night of ${formatter.formatDate(addDays(wakeDate, -1), 'monthDay')}`;
  if (firingCount === 0) return `${nightText}, this wouldn’t have run.`;
  return `${nightText}, this would have run ${formatFrequency(firingCount)}.`;
}

/** Drops each item that is closer than `minDistance` to the last one kept. */
export function removeOverlaps<Item extends { x: number }>(
  items: readonly Item[],
  minDistance: number,
): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    const previousX = keptItems.at(-1)?.x ?? -Infinity;
    if (item.x - previousX >= minDistance) keptItems.push(item);
  }
  return keptItems;
}
