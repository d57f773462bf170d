import type { Timestamp } from '../time/timestamp';

export type RingReason = 'light_sleep' | 'awake' | 'motion' | 'target' | 'backup' | 'snooze';

export interface AlarmFiring {
  at: Timestamp;
  source: 'phone' | 'watch';
  reason: RingReason;
}

const REASON_PHRASES: Record<RingReason, string> = {
  light_sleep: 'while you were sleeping lightly',
  awake: 'as you were waking up',
  motion: 'when you began to stir',
  target: 'the time you set',
  backup: 'as the backup',
  snooze: 'after a snooze',
};

const RING_MESSAGES: Record<RingReason, string> = {
  light_sleep: 'You were sleeping lightly.',
  awake: 'You were already waking up.',
  motion: 'You began to stir.',
  target: 'It’s time to get up.',
  backup: 'This is your backup alarm.',
  snooze: 'Your snooze is over.',
};

/** For Night summary: `Your iPhone rang at 6:41 AM, while you were sleeping lightly.` */
export function describeFiring({ source, reason }: AlarmFiring, timeText: string): string {
  const subject = source === 'watch' ? 'Your watch tapped you' : 'Your iPhone rang';
  return `${subject} at ${timeText}, ${REASON_PHRASES[reason]}.`;
}

/** For the ringing screen: `You were sleeping lightly.` */
export function describeRingReason(reason: RingReason): string {
  return RING_MESSAGES[reason];
}
