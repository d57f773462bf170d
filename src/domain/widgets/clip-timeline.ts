import { WIDGET_NOTICES } from './widget-notices';
import type { Timeline } from './widget-snapshot';
import type { Timestamp } from '../time/timestamp';

/** Keeps the entries that apply between `now` and `lockAt`, after which the widget is locked. */
export function clipTimeline<Content>(
  timeline: Timeline<Content>,
  now: Timestamp,
  lockAt: Timestamp | null,
): Timeline<Content> {
  const entries: Timeline<Content> = [];
  let startAt = now;
  for (const entry of timeline) {
    const endAt = lockAt === null ? entry.endAt : Math.min(entry.endAt ?? lockAt, lockAt);
    if (endAt !== null && endAt <= startAt) continue;
    entries.push({ ...entry, endAt });
    startAt = endAt ?? Infinity;
  }
  return lockAt === null ? entries : [...entries, { endAt: null, notice: WIDGET_NOTICES.locked }];
}
