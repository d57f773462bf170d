import Papa from 'papaparse';

import { roundToDecimals } from '../math/statistics';
import type { Night } from '../sleep/night';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

export interface ExportedNight extends Night {
  /** The recipes in the night's device log. */
  recipeNames: readonly string[];
}

const LINE_BREAK = '\r\n';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS: Record<string, (night: ExportedNight) => string | number | null> = {
  wake_date: (night) => night.wakeDate,
  state: (night) => night.state,
  start: (night) => formatIsoTime(night.startAt, night.startUtcOffsetMin),
  end: ({ endAt, endUtcOffsetMin }) =>
    endAt === null ? null : formatIsoTime(endAt, endUtcOffsetMin),
  in_bed_min: (night) => night.inBedMin,
  asleep_min: (night) => night.asleepMin,
  deep_min: (night) => night.deepMin,
  core_min: (night) => night.coreMin,
  rem_min: (night) => night.remMin,
  awake_min: (night) => night.awakeMin,
  efficiency_percent: (night) => roundCell(night.efficiency),
  goal_min: (night) => night.goalMin,
  score: (night) => night.score,
  score_duration: (night) => roundCell(night.scoreParts?.duration),
  score_balance: (night) => roundCell(night.scoreParts?.balance),
  score_efficiency: (night) => roundCell(night.scoreParts?.efficiency),
  score_biometrics: (night) => roundCell(night.scoreParts?.biometrics),
  heart_rate_bpm: (night) => roundCell(night.avgHr),
  hrv_ms: (night) => roundCell(night.hrv),
  wrist_temperature_celsius: (night) => roundCell(night.wristTemp),
  wrist_temperature_delta_celsius: (night) => roundCell(night.wristTempDelta),
  recipes: (night) => night.recipeNames.join(', '),
};

export function formatCsvHeader(): string {
  return formatLines([Object.keys(COLUMNS)]);
}

export function formatCsvRows(nights: readonly ExportedNight[]): string {
  const getters = Object.values(COLUMNS);
  return formatLines(nights.map((night) => getters.map((getCell) => getCell(night))));
}

function formatLines(rows: (string | number | null)[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK }) + LINE_BREAK;
}

/** `2027-01-10T23:00:00-05:00`: the time that the sleeper's clock showed. */
function formatIsoTime(at: Timestamp, utcOffsetMin: number): string {
  const wallClock = new Date(at + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(utcOffsetMin) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock}${utcOffsetMin < 0 ? '-' : '+'}${offset}`;
}

function roundCell(value: number | null = null): number | null {
  return value === null ? null : roundToDecimals(value, 2);
}
