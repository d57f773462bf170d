import type { CommandMessage, WatchCommand } from './watch-message';
import { SNOOZE_MS } from '../alarm/alarm';
import { MINUTE_MS, SECOND_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

/** `endNight` and `stopAlarm` report what happened at `sentAt`, which stays true. */
const COMMAND_TIMEOUTS_MS: Record<WatchCommand, number> = {
  toggleNightLight: 10 * SECOND_MS,
  // Long enough to follow "Open Sleep Home on iPhone".
  startNight: 10 * MINUTE_MS,
  // The snooze itself is over by then.
  snoozeAlarm: SNOOZE_MS,
  endNight: Infinity,
  stopAlarm: Infinity,
};

/** For each command, the later commands that it would undo if it ran out of order. */
const SUPERSEDING_COMMANDS: Record<WatchCommand, readonly WatchCommand[]> = {
  toggleNightLight: [],
  startNight: ['endNight', 'stopAlarm'],
  snoozeAlarm: ['snoozeAlarm', 'stopAlarm'],
  endNight: [],
  stopAlarm: [],
};

/** Returns whether `message` has expired, or arrived after a newer command that supersedes it. */
export function isCommandStale(
  message: CommandMessage,
  handledCommands: readonly CommandMessage[],
  now: Timestamp,
): boolean {
  if (now - message.sentAt > COMMAND_TIMEOUTS_MS[message.command]) return true;
  return handledCommands.some(
    ({ command, sentAt }) =>
      sentAt > message.sentAt && SUPERSEDING_COMMANDS[message.command].includes(command),
  );
}
