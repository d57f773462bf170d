import type { Weekday } from './local-time';
import type { Timestamp } from './timestamp';

/** When iOS fires an alarm or a notification. A weekly schedule follows the phone's time zone. */
export type Schedule =
  | { type: 'fixed'; at: Timestamp }
  | { type: 'weekly'; hour: number; minute: number; weekdays: Weekday[] };
