import { isCommandStale } from './stale-command';
import { parseTime } from '../../../dev/testing/test-phone';
import { createCommandMessage } from '../../../dev/testing/watch-fixtures';

it.each([
  ['toggleNightLight', '03:00:10'],
  ['snoozeAlarm', '03:09'],
  ['startNight', '03:10'],
])('expires %s from 03:00 after %s', (command, expiryTime) => {
  const message = createCommandMessage(command, '03:00');

  expect(isCommandStale(message, [], parseTime(expiryTime))).toBe(false);
  expect(isCommandStale(message, [], parseTime(expiryTime) + 1)).toBe(true);
});

it.each(['endNight', 'stopAlarm'])('never expires %s', (command) => {
  const message = createCommandMessage(command, '06:42');

  expect(isCommandStale(message, [], parseTime('12:00', 1))).toBe(false);
});

it.each([
  ['startNight', 'endNight'],
  ['snoozeAlarm', 'stopAlarm'],
])('drops %s when a later %s was handled first', (command, laterCommand) => {
  const message = createCommandMessage(command, '06:41');
  const handledCommands = [createCommandMessage(laterCommand, '06:42')];

  expect(isCommandStale(message, handledCommands, parseTime('06:43'))).toBe(true);
});

it('keeps a start that follows an earlier end', () => {
  const message = createCommandMessage('startNight', '23:01');
  const handledCommands = [createCommandMessage('endNight', '23:00')];

  expect(isCommandStale(message, handledCommands, parseTime('23:01'))).toBe(false);
});
