import { formatCount } from './text-format';

const MINUTES_PER_HOUR = 60;
const SECONDS_PER_MINUTE = 60;

export interface DurationPart {
  value: string;
  unit: 'h' | 'm';
}

/** The parts of `formatDuration`, for a display that styles the units. */
export function getDurationParts(durationMin: number): DurationPart[] {
  const { hours, minutes } = splitDuration(durationMin);
  if (hours === 0) return [{ value: String(minutes), unit: 'm' }];
  return [
    { value: String(hours), unit: 'h' },
    { value: padMinutes(minutes), unit: 'm' },
  ];
}

/** `7h 24m`, `8h 00m` or `25m`. */
export function formatDuration(durationMin: number): string {
  return getDurationParts(durationMin)
    .map(({ value, unit }) => value + unit)
    .join(' ');
}

/** `formatDuration` without zero minutes: `8h` or `7h 30m`. */
export function formatShortDuration(durationMin: number): string {
  return formatDuration(durationMin).replace(' 00m', '');
}

/** `7 hours 24 minutes`, `8 hours` or `1 minute`, for sentences and VoiceOver. */
export function formatLongDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0) return formatCount(hours, 'hour');
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}

/** `h:mm`, such as `6:03`. */
export function formatHoursAndMinutes(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  return `${hours}:${padMinutes(minutes)}`;
}

/** `30 sec`, `2 min` or `1 min 30 sec`. */
export function formatSeconds(durationSec: number): string {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = durationSec % SECONDS_PER_MINUTE;
  if (minutes === 0) return `${seconds} sec`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} sec`;
}

function splitDuration(durationMin: number): { hours: number; minutes: number } {
  const roundedMin = Math.round(durationMin);
  return {
    hours: Math.floor(roundedMin / MINUTES_PER_HOUR),
    minutes: roundedMin % MINUTES_PER_HOUR,
  };
}

function padMinutes(minutes: number): string {
  return String(minutes).padStart(2, '0');
}
