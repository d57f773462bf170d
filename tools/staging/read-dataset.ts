import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { DatasetError, readCsv, type CsvRow } from './read-csv';
import type {
  HeartRateReading,
  MotionReading,
  StageSegment,
} from '../../src/domain/sleep/health-samples';
import { SLEEP_STAGES, type SleepStage } from '../../src/domain/sleep/stages';
import { EPOCH_MS } from '../../src/domain/staging/epoch';
import { MAX_BPM, MIN_BPM } from '../../src/domain/staging/night-signals';
import { DAY_MS, SECOND_MS } from '../../src/domain/time/duration';

const FILE_NAME_PATTERN = /^([^.].*)_(?:epochs|heart_rate)\.csv$/;
const MAX_MOTION_G = 32;

/** One subject's night. Its times are milliseconds since the start of its first scored epoch. */
export interface LabeledNight {
  subjectId: string;
  durationMs: number;
  /** One segment per scored epoch. */
  segments: (StageSegment & { stage: SleepStage })[];
  heartRate: HeartRateReading[];
  motion: MotionReading[];
}

interface EpochRow {
  row: CsvRow;
  startMs: number;
  stage: SleepStage | null;
  motionPeakG: number | null;
}

/** Reads each pair of `<id>_epochs.csv` and `<id>_heart_rate.csv`, ordered by id. */
export function readDataset(directory: string): LabeledNight[] {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new DatasetError(`${directory} is not a directory.`);
  }
  const subjectIds = new Set(
    readdirSync(directory).flatMap((fileName) => FILE_NAME_PATTERN.exec(fileName)?.[1] ?? []),
  );
  if (subjectIds.size === 0) throw new DatasetError(`${directory} holds no <id>_epochs.csv file.`);
  return [...subjectIds].sort().map((subjectId) => readNight(directory, subjectId));
}

function readNight(directory: string, subjectId: string): LabeledNight {
  const epochsPath = findFile(directory, `${subjectId}_epochs.csv`);
  const epochs = readEpochs(epochsPath);
  const originMs = epochs.find(({ stage }) => stage !== null)?.startMs;
  if (originMs === undefined) throw new DatasetError(`${epochsPath} holds no scored epoch.`);

  const segments = epochs.flatMap(({ startMs, stage }) =>
    stage ? [{ stage, startAt: startMs - originMs, endAt: startMs - originMs + EPOCH_MS }] : [],
  );
  const durationMs = segments.at(-1)?.endAt ?? 0;
  const isInNight = ({ at }: { at: number }): boolean => at > 0 && at <= durationMs;
  const motion = epochs.flatMap(({ startMs, motionPeakG }) =>
    motionPeakG === null ? [] : [{ at: startMs - originMs + EPOCH_MS, motionPeakG }],
  );
  const heartRatePath = findFile(directory, `${subjectId}_heart_rate.csv`);
  const heartRate = readHeartRate(heartRatePath, originMs).filter(isInNight);
  if (heartRate.length === 0) {
    throw new DatasetError(`${heartRatePath} holds no time_s within the scored epochs.`);
  }
  return { subjectId, durationMs, segments, heartRate, motion: motion.filter(isInNight) };
}

function findFile(directory: string, fileName: string): string {
  const filePath = path.join(directory, fileName);
  if (!existsSync(filePath)) throw new DatasetError(`${filePath} is missing.`);
  return filePath;
}

function readEpochs(filePath: string): EpochRow[] {
  const epochs = readCsv(filePath, ['start_s', 'stage', 'motion_peak_g'])
    .map(parseEpoch)
    .sort((first, second) => first.startMs - second.startMs);
  epochs.forEach(({ row, startMs }, index) => {
    const offsetMs = startMs - (epochs[0]?.startMs ?? 0);
    if (startMs === epochs[index - 1]?.startMs) throw row.createError('start_s', 'unique');
    if (offsetMs % EPOCH_MS !== 0 || offsetMs > DAY_MS) {
      throw row.createError('start_s', 'a multiple of 30 s and at most 24 h after the first epoch');
    }
  });
  return epochs;
}

function parseEpoch(row: CsvRow): EpochRow {
  const label = row.getText('stage').toLowerCase();
  const stage = SLEEP_STAGES.find((candidate) => candidate === label) ?? null;
  if (!stage && label !== 'unscored') {
    throw row.createError('stage', `${SLEEP_STAGES.join(', ')} or unscored`);
  }
  const hasMotion = row.getText('motion_peak_g') !== '';
  return {
    row,
    startMs: Math.round(row.getNumber('start_s') * SECOND_MS),
    stage,
    motionPeakG: hasMotion ? row.getNumber('motion_peak_g', 0, MAX_MOTION_G) : null,
  };
}

function readHeartRate(filePath: string, originMs: number): HeartRateReading[] {
  return readCsv(filePath, ['time_s', 'bpm'])
    .map((row) => ({
      at: Math.round(row.getNumber('time_s') * SECOND_MS) - originMs,
      bpm: row.getNumber('bpm', MIN_BPM, MAX_BPM),
    }))
    .sort((first, second) => first.at - second.at);
}
