import fc from 'fast-check';

import { writeReport } from './write-report';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import { calculateSleepScore } from '../scoring/sleep-score';
import { listDates } from '../time/local-time';

const BASELINES = { avgHr: 50, hrv: null, wristTemp: null };
const LATE_FRIDAY = [{}, {}, {}, {}, { asleepMin: 450 }, { bedtime: '00:40', asleepMin: 384 }, {}];

/** The first entry of `week` wakes on a Monday. */
function createNights(week) {
  return week.map(({ bedtime = '23:00', wakeTime = '07:20', ...overrides }, index) => {
    const night = createNight(
      { startAt: parseTime(bedtime, index), endAt: parseTime(wakeTime, index), ...overrides },
      index,
    );
    return { ...night, ...calculateSleepScore(night, BASELINES) };
  });
}

function writeWeek(
  week,
  { previousWeek = [], locale = { languageTag: 'en-US', uses24HourClock: false } } = {},
) {
  return writeReport(
    {
      dates: listDates('2027-01-11', 7),
      nights: createNights(week),
      previousNights: createNights(previousWeek),
      goalMin: 480,
    },
    createFormatter({ locale }),
  );
}

function repeatNight(overrides) {
  return Array(7).fill(overrides);
}

it('says that two nights are not enough', () => {
  expect(writeWeek([{}, {}])).toMatchObject({
    headline: 'Not enough nights yet',
    summary: 'A report needs 3 complete nights. You have 2.',
    recommendations: [],
  });
});

it('leaves a date without a night empty in the chart', () => {
  const { days } = writeWeek([{}, { asleepMin: 400 }, {}]);

  expect(days.map(({ asleepMin }) => asleepMin)).toEqual([480, 400, 480, null, null, null, null]);
});

it('names the night that caused most of the debt', () => {
  expect(writeWeek(LATE_FRIDAY)).toMatchObject({
    highlightDate: '2027-01-16',
    summary:
      'Your score averaged 97 and you met your goal on five nights. The week added 2:06 of sleep debt, 1:36 of it from Friday into Saturday.',
  });
});

it.each([
  ['A steady week, with one late night.', LATE_FRIDAY, []],
  ['A solid week, with one short night.', [{}, {}, { asleepMin: 360 }], []],
  ['A full night, every night.', repeatNight({}), []],
  ['A steady week, close to your goal.', repeatNight({ asleepMin: 460 }), []],
  ['A week short of sleep.', repeatNight({ asleepMin: 390 }), []],
  [
    'Still short of sleep, but catching up.',
    repeatNight({ asleepMin: 390 }),
    repeatNight({ asleepMin: 340 }),
  ],
  ['A step closer to your goal.', repeatNight({ asleepMin: 460 }), repeatNight({ asleepMin: 420 })],
  ['A step back from the week before.', repeatNight({ asleepMin: 450 }), repeatNight({})],
  ['A week of restless nights.', repeatNight({ efficiency: 80 }), []],
  [
    'A week of shifting bedtimes.',
    [{ bedtime: '22:00' }, { bedtime: '23:50' }, { bedtime: '00:30', asleepMin: 450 }],
    [],
  ],
])('headlines a week "%s"', (headline, week, previousWeek) => {
  expect(writeWeek(week, { previousWeek }).headline).toBe(headline);
});

describe('recommendations', () => {
  it('quotes a late bedtime', () => {
    expect(writeWeek(LATE_FRIDAY).recommendations[0]).toEqual({
      title: 'Keep Friday close to 11:00 PM',
      text: 'You went to bed at 12:40 AM, about 1 hour 40 minutes later than on your other nights.',
    });
  });

  it("uses the phone's 24-hour clock", () => {
    const report = writeWeek(LATE_FRIDAY, {
      locale: { languageTag: 'en-GB', uses24HourClock: true },
    });

    expect(report.recommendations[0].title).toBe('Keep Friday close to 23:00');
  });

  it('treats bedtimes on both sides of midnight as regular', () => {
    const { recommendations } = writeWeek([
      { bedtime: '23:50' },
      { bedtime: '00:10' },
      { bedtime: '23:55' },
    ]);

    expect(recommendations[0].title).toBe('Keep your bedtime');
  });

  it('quotes a rising debt', () => {
    const { recommendations } = writeWeek(repeatNight({ asleepMin: 455 }), {
      previousWeek: repeatNight({}),
    });

    expect(recommendations[0]).toEqual({
      title: 'Start 25 minutes earlier',
      text: expect.stringMatching(/25 minutes a night further behind.* 2h 55m a week/),
    });
  });

  it.each([
    ['Duration was your lowest score part, at 75%.', { asleepMin: 360 }],
    ['Stage balance was your lowest score part, at 76%.', { remMin: 48, coreMin: 336 }],
    ['Efficiency was your lowest score part, at 80%.', { efficiency: 80 }],
    ['Biometrics was your lowest score part, at 85%.', { avgHr: 51.5 }],
  ])('says "%s"', (expectedText, overrides) => {
    expect(writeWeek(repeatNight(overrides)).recommendations[0].text).toContain(expectedText);
  });

  it('does not present 12% deep sleep as a problem', () => {
    const report = writeWeek(repeatNight({ deepMin: 58, coreMin: 316 }));

    expect(JSON.stringify(report)).not.toMatch(/deep|balance/i);
  });
});

describe('any week', () => {
  const nightArbitrary = fc.record({
    bedtime: fc.constantFrom('21:30', '22:55', '23:00', '23:10', '00:10', '02:00'),
    wakeTime: fc.constantFrom('05:30', '07:00', '07:20', '10:00'),
    asleepMin: fc.integer({ min: 200, max: 600 }),
    remMin: fc.integer({ min: 0, max: 130 }),
    efficiency: fc.integer({ min: 60, max: 100 }),
    avgHr: fc.option(fc.integer({ min: 45, max: 60 })),
  });

  function assertForAnyReport(assertReport) {
    const weekArbitrary = fc.array(nightArbitrary, { minLength: 3, maxLength: 7 });
    const property = fc.property(weekArbitrary, (week) => assertReport(writeWeek(week)));
    fc.assert(property, {
      seed: 20270111,
      numRuns: 200,
      examples: [[repeatNight({ efficiency: 100 })]],
    });
  }

  it('gets three distinct recommendations that each quote a number', () => {
    assertForAnyReport(({ recommendations }) => {
      expect(new Set(recommendations.map(({ title }) => title)).size).toBe(3);
      expect(recommendations.filter(({ text }) => /\d/.test(text))).toHaveLength(3);
    });
  });

  it('makes no claim about a recipe', () => {
    assertForAnyReport((report) => {
      expect(JSON.stringify(report)).not.toMatch(/recipe/i);
    });
  });
});
