import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readDataset } from './read-dataset';

const EPOCHS = 'start_s,stage,motion_peak_g\n0,unscored,\n30,awake,0.25\n60,core,\n';
const HEART_RATE = 'time_s,bpm\n10,70\n35.5,61\n95,58\n';
const EXPECTED_NIGHT = {
  subjectId: '7',
  durationMs: 60_000,
  segments: [
    { stage: 'awake', startAt: 0, endAt: 30_000 },
    { stage: 'core', startAt: 30_000, endAt: 60_000 },
  ],
  heartRate: [{ at: 5500, bpm: 61 }],
  motion: [{ at: 30_000, motionPeakG: 0.25 }],
};

describe('readDataset', () => {
  let directory;

  function writeSubject({ epochs = EPOCHS, heartRate = HEART_RATE } = {}) {
    writeFileSync(path.join(directory, '7_epochs.csv'), epochs);
    writeFileSync(path.join(directory, '7_heart_rate.csv'), heartRate);
  }

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'dataset-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('limits a night to its scored epochs', () => {
    writeSubject();

    expect(readDataset(directory)).toEqual([EXPECTED_NIGHT]);
  });

  it.each([
    ['a byte order mark and CRLF', `\uFEFF${EPOCHS.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', EPOCHS.replaceAll(',', ';').replace('.', ',')],
    ['a title and empty rows', `Subject 7\n\n${EPOCHS},,\n`],
    ['capitals and padding', EPOCHS.toUpperCase().replaceAll(',', ' , ')],
    ['reordered rows and columns', 'stage,motion_peak_g,start_s\ncore,,60\nawake,0.25,30'],
  ])('reads a file with %s', (_, epochs) => {
    writeSubject({ epochs });

    expect(readDataset(directory)).toEqual([EXPECTED_NIGHT]);
  });

  it.each([
    [{ epochs: `${EPOCHS}90,light,` }, /7_epochs.csv:5: stage must be .*"light"/],
    [{ epochs: `${EPOCHS}60,rem,` }, /7_epochs.csv:5: start_s must be unique.*"60"/],
    [{ epochs: `${EPOCHS}100,rem,` }, /7_epochs.csv:5: start_s must be a multiple of 30.*"100"/],
    [{ epochs: `${EPOCHS}90,rem,0,25` }, /7_epochs.csv:5: expected 3 fields, but found 4/],
    [{ heartRate: `${HEART_RATE}\n40,fast` }, /7_heart_rate.csv:6: bpm must be a number.*"fast"/],
    [{ heartRate: `${HEART_RATE}40,610` }, /7_heart_rate.csv:5: bpm must be between.*"610"/],
    [{ heartRate: 'time_s,pulse\n40,60' }, /7_heart_rate.csv: found no header .*time_s, bpm/],
    [{ heartRate: 'time_s,bpm\n' }, /7_heart_rate.csv holds no time_s within the scored epochs/],
  ])('names the defect in %j', (files, expectedMessage) => {
    writeSubject(files);

    expect(() => readDataset(directory)).toThrow(expectedMessage);
  });

  it('names the missing file of a pair', () => {
    writeFileSync(path.join(directory, '7_heart_rate.csv'), HEART_RATE);

    expect(() => readDataset(directory)).toThrow('7_epochs.csv is missing.');
  });

  it('rejects a directory without subjects', () => {
    expect(() => readDataset(directory)).toThrow('holds no <id>_epochs.csv file');
  });
});
