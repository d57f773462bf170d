import { DAY_MS } from '../time/duration';
import { sortByStart } from '../time/intervals';
import type { Interval, Timestamp } from '../time/timestamp';

const IMPORT_DAY_COUNT = 365;

/** How much history is computed in one step, which bounds its time and memory. */
const CHUNK_DURATION_MS = 14 * DAY_MS;

/** The latest import. It runs from `startAt` to `endAt`, and has stored everything to `cursorAt`. */
export interface HistoryImport extends Interval {
  cursorAt: Timestamp;
  /** The earliest `startAt` of any import so far. */
  earliestStartAt: Timestamp;
}

export function createHistoryImport(now: Timestamp, previous: HistoryImport | null): HistoryImport {
  const startAt = now - IMPORT_DAY_COUNT * DAY_MS;
  const earliestStartAt = Math.min(startAt, previous?.earliestStartAt ?? startAt);
  return { startAt, endAt: now, cursorAt: startAt, earliestStartAt };
}

export function listRemainingChunks({ cursorAt, endAt }: HistoryImport): Interval[] {
  return Array.from({ length: Math.ceil((endAt - cursorAt) / CHUNK_DURATION_MS) }, (_, index) => {
    const startAt = cursorAt + index * CHUNK_DURATION_MS;
    return { startAt, endAt: Math.min(startAt + CHUNK_DURATION_MS, endAt) };
  });
}

/** Covers `intervals` with spans of about one chunk each, oldest first. */
export function groupIntoChunks(intervals: readonly Interval[]): Interval[] {
  const chunks: Interval[] = [];
  for (const { startAt, endAt } of sortByStart(intervals)) {
    const chunk = chunks.at(-1);
    if (chunk && startAt < chunk.startAt + CHUNK_DURATION_MS) {
      chunk.endAt = Math.max(chunk.endAt, endAt);
    } else {
      chunks.push({ startAt, endAt });
    }
  }
  return chunks;
}

/** 0 to 1. */
export function getImportProgress({ startAt, endAt, cursorAt }: HistoryImport): number {
  return (cursorAt - startAt) / (endAt - startAt);
}
