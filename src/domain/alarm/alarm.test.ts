import { findAlarmError, formatTargetTime, getTargetMinuteOfDay } from './alarm';
import { createAlarm } from '../../../dev/testing/alarm-fixtures';

describe('findAlarmError', () => {
  it('accepts a valid alarm', () => {
    expect(findAlarmError(createAlarm())).toBeNull();
  });

  it.each([
    ['targetTime', { targetTime: '24:00' }],
    ['windowMin', { windowMin: 15 }],
    ['weekdays', { weekdays: [] }],
    ['weekdays', { weekdays: [1, 1] }],
    ['weekdays', { weekdays: [0] }],
  ])('names %s for %j', (field, overrides) => {
    expect(findAlarmError(createAlarm(overrides))?.message).toContain(field);
  });

  it('accepts a disabled alarm without weekdays', () => {
    expect(findAlarmError(createAlarm({ enabled: false, weekdays: [] }))).toBeNull();
  });
});

it.each(['00:00', '07:05', '23:59'])('converts %s to minutes and back', (targetTime) => {
  expect(formatTargetTime(getTargetMinuteOfDay({ targetTime }))).toBe(targetTime);
});
