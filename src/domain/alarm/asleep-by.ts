import type { WakeWindow } from './alarm';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

/** The latest sleep onset that reaches `goalMin` even if the alarm rings as its window opens. */
export function getAsleepByAt(wakeWindow: WakeWindow, goalMin: number): Timestamp {
  return wakeWindow.startAt - goalMin * MINUTE_MS;
}
