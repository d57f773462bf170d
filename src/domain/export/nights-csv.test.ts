import Papa from 'papaparse';

import { formatCsvHeader, formatCsvRows } from './nights-csv';
import { createNight } from '../../../dev/testing/sleep-fixtures';

function exportNight(overrides) {
  const text =
    formatCsvHeader() + formatCsvRows([{ ...createNight(), recipeNames: [], ...overrides }]);
  return Papa.parse(text, { header: true, newline: '\r\n' }).data[0];
}

it("writes times with the night's own offsets", () => {
  expect(exportNight({ endUtcOffsetMin: 330 })).toMatchObject({
    start: '2027-01-10T23:00:00-05:00',
    end: '2027-01-11T17:50:00+05:30',
  });
});

it('leaves a missing value empty', () => {
  expect(exportNight({ score: null, scoreParts: null })).toMatchObject({
    score: '',
    score_balance: '',
  });
});

it('keeps commas, quotes and line breaks inside their cell', () => {
  const name = 'Dim, "slowly"\n🌙';

  expect(exportNight({ recipeNames: [name] }).recipes).toBe(name);
});

it.each(['=1+1', '+1', '-2 degrees', '@home', '=1+1\nnext'])(
  'keeps the name %j from being a formula',
  (name) => {
    expect(exportNight({ recipeNames: [name] }).recipes).toBe(`'${name}`);
  },
);

it('keeps a negative number a number', () => {
  expect(exportNight({ wristTempDelta: -0.2 }).wrist_temperature_delta_celsius).toBe('-0.2');
});
