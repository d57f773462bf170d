import type { HeartRateReading, MotionReading } from '../sleep/health-samples';
import { sortByTime, type Timestamp } from '../time/timestamp';

export const WATCH_PROTOCOL_VERSION = 1;

interface Envelope {
  version: typeof WATCH_PROTOCOL_VERSION;
  /** Messages arrive late, twice and out of order. Copies of one message share this id. */
  id: string;
  sentAt: Timestamp;
}

export interface WatchSignals {
  heartRate: HeartRateReading[];
  motion: MotionReading[];
}

export interface SignalsMessage extends Envelope, WatchSignals {
  type: 'signals';
}

export interface StatusMessage extends Envelope {
  type: 'status';
  batteryPercent: number | null;
  isContinuousTracking: boolean;
  /** The target of the alarm that the watch has scheduled its own session for. */
  confirmedTargetAt: Timestamp | null;
}

export const WATCH_COMMANDS = [
  'startNight',
  'endNight',
  'toggleNightLight',
  'stopAlarm',
  'snoozeAlarm',
] as const;

export type WatchCommand = (typeof WATCH_COMMANDS)[number];

export interface CommandMessage extends Envelope {
  type: 'command';
  command: WatchCommand;
  /**
   * The alarm target that `stopAlarm` stopped or `endNight` skipped. The phone's Swift reads it too,
   * to swap the system alarms while JavaScript is suspended.
   */
  dismissedTargetAt: Timestamp | null;
}

export interface AlarmRangMessage extends Envelope {
  type: 'alarmRang';
  targetAt: Timestamp;
  reason: 'motion' | 'deadline' | 'phone';
}

export type WatchMessage = SignalsMessage | StatusMessage | CommandMessage | AlarmRangMessage;

/** A message that reports something that happened on the watch, and is acted on once. */
export type WatchEventMessage = CommandMessage | AlarmRangMessage;

export interface ReceivedWatchMessage {
  message: WatchMessage;
  /** When the phone's Swift stored it, which can be hours before JavaScript reads it. */
  receivedAt: Timestamp;
}

export function isEventMessage(message: WatchMessage): message is WatchEventMessage {
  return message.type === 'command' || message.type === 'alarmRang';
}

/** The readings of all `signals` messages, in time order. */
export function mergeSignals(messages: readonly WatchMessage[]): WatchSignals {
  const deliveries = messages.filter((message) => message.type === 'signals');
  return {
    heartRate: sortByTime(deliveries.flatMap(({ heartRate }) => heartRate)),
    motion: sortByTime(deliveries.flatMap(({ motion }) => motion)),
  };
}
