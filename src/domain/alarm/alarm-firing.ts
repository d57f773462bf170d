import type { Timestamp } from '../time/timestamp';

export type RingReason = 'light_sleep' | 'awake' | 'motion' | 'target' | 'backup' | 'snooze';

export interface AlarmFiring {
  at: Timestamp;
  source: 'phone' | 'watch';
  reason: RingReason;
}
