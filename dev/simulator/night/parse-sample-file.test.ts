import { parseSampleFile } from './parse-sample-file';
import scenario from '../../replay/examples/deep-sleep.json';
import { parseTime, TEST_TIME_ZONE } from '../../testing/test-phone';
import exampleSamples from '../example-night.json';

function parseFile(json, now = parseTime('22:12')) {
  return parseSampleFile(JSON.stringify(json), now, TEST_TIME_ZONE);
}

function listSpans(json, now?) {
  return parseFile(json, now)
    ._unsafeUnwrap()
    .map(({ start, end }) => [start, end]);
}

function createSample(start, end, fields = {}) {
  return { stage: 'deep', start, end, ...fields };
}

describe('times of day', () => {
  it.each([
    ['02:10', '02:41'],
    ['2:10', ' 2:41 '],
    ['02:10:00', '02:41:00'],
    ['2:10 AM', '2:41am'],
  ])('places %s to %s in the coming night', (start, end) => {
    expect(listSpans([createSample(start, end)])).toEqual([
      [parseTime('02:10'), parseTime('02:41')],
    ]);
  });

  it('continues a sample across midnight', () => {
    expect(listSpans([createSample('11:50 PM', '12:20 AM')])).toEqual([
      [parseTime('23:50'), parseTime('00:20')],
    ]);
  });

  it('reads the same night from a list in reverse order', () => {
    const reversedSamples = [...exampleSamples].reverse();

    expect(listSpans(reversedSamples).reverse()).toEqual(listSpans(exampleSamples));
  });

  it('keeps daytime sleep together across noon', () => {
    const spans = listSpans([createSample('08:30', '12:30'), createSample('12:30', '15:30')]);

    expect(spans.flat()).toEqual(
      ['08:30', '12:30', '12:30', '15:30'].map((time) => parseTime(time)),
    );
  });

  it('plays a file that began a few minutes ago tonight', () => {
    expect(listSpans([createSample('22:00', '23:00')])[0][0]).toBe(parseTime('22:00'));
  });

  it('plays a file that began hours ago a day later', () => {
    const spans = listSpans([createSample('23:00', '23:30')], parseTime('05:00'));

    expect(spans[0][0]).toBe(parseTime('23:00', 1));
  });

  it('delivers a sample at its createdAt', () => {
    const result = parseFile([createSample('23:00', '23:30', { createdAt: '07:10' })]);

    expect(result._unsafeUnwrap()[0].createdAt).toBe(parseTime('07:10'));
  });
});

describe('ISO times', () => {
  it('keeps the time of day that the file shows', () => {
    const sample = createSample('2020-06-01T02:10:00+09:00', '2020-06-01T02:41:00+09:00');

    expect(listSpans([sample])).toEqual([[parseTime('02:10'), parseTime('02:41')]]);
  });

  it('reads a time in UTC in the zone of the phone', () => {
    const sample = createSample('2020-06-01T06:10:00Z', '2020-06-01T06:41:00Z');

    expect(listSpans([sample])[0][0]).toBe(parseTime('02:10'));
  });

  it('reads a time with any offset in the zone of its scenario', () => {
    const sleepSamples = [createSample('2020-06-01T22:40:00+05:30', '2020-06-01T17:41:00Z')];

    expect(listSpans({ timeZone: 'Asia/Tokyo', health: { sleepSamples } })[0][0]).toBe(
      parseTime('02:10'),
    );
  });

  it('moves the samples of a replay scenario to the coming night', () => {
    const spans = listSpans(scenario, parseTime('22:12', 30));

    expect([spans[0][0], spans.at(-1)[1]]).toEqual([
      parseTime('23:15', 30),
      parseTime('06:41', 30),
    ]);
  });
});

it('ignores the case of a stage, and unknown fields', () => {
  const result = parseFile([createSample('02:10', '02:41', { stage: ' REM', note: 'dream' })]);

  expect(result._unsafeUnwrap()[0].stage).toBe('rem');
});

describe('errors', () => {
  const validSample = createSample('02:10', '02:41');
  const isoSample = createSample('2027-01-11T02:10:00Z', '2027-01-11T02:41:00Z');

  it.each([
    ['[1].stage: must be one of', [validSample, { ...validSample, stage: 'light' }]],
    ['[0].start: must be a time of day', [createSample('25:10', '02:41')]],
    ['[0].end: is required', [createSample('02:10', undefined)]],
    ['[0].end: must be after start', [createSample('02:41', '02:10')]],
    ['[0]: must be of type object', [null]],
    ['[1].start: must be a time of day', [validSample, isoSample]],
    ['[1].start: must be an ISO 8601 time', [isoSample, validSample]],
    [
      '[1].end: must be within 24 h',
      [isoSample, createSample('2027-01-13T02:10:00Z', '2027-01-13T02:41:00Z')],
    ],
    ['health.sleepSamples[0].stage: is required', { health: { sleepSamples: [{}] } }],
    [
      'timeZone: must be an IANA time zone',
      { timeZone: 'Mars', health: { sleepSamples: [isoSample] } },
    ],
    ['Expected a list of samples', { samples: [] }],
    ['Expected 1 to 2880 samples, but found 0', []],
    ['Expected 1 to 2880 samples, but found 2881', Array(2881).fill(validSample)],
  ])('says "%s"', (expectedMessage, json) => {
    expect(parseFile(json)._unsafeUnwrapErr()).toContain(expectedMessage);
  });

  it('says that a file is not JSON', () => {
    const result = parseSampleFile('stage,start,end', parseTime('22:12'), TEST_TIME_ZONE);

    expect(result._unsafeUnwrapErr()).toMatch(/^Not valid JSON/);
  });
});
