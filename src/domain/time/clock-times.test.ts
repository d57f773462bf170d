import { calculateClockTimeSpread } from './clock-times';

it('puts 23:50 and 00:10 20 min apart', () => {
  expect(calculateClockTimeSpread([1430, 10])).toEqual({
    usualMinute: 0,
    offsetsMin: [-10, 10],
    rangeMin: 20,
  });
});

it('puts 11:50 and 12:10 20 min apart', () => {
  expect(calculateClockTimeSpread([710, 730])).toEqual({
    usualMinute: 720,
    offsetsMin: [-10, 10],
    rangeMin: 20,
  });
});
