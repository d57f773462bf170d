import type { Weekday } from '../../domain/time/local-time';

/** iOS calendars number the days from Sunday, 1, to Saturday, 7. A `Weekday` starts on Monday. */
export function convertToCalendarWeekday(weekday: Weekday): number {
  return (weekday % 7) + 1;
}

export function convertFromCalendarWeekday(calendarWeekday: number): Weekday {
  return (calendarWeekday - 1 || 7) as Weekday;
}
