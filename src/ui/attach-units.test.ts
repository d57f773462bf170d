import { attachUnits } from './attach-units';

it.each([
  ['1 hour 10 minutes under your goal', '1\u00a0hour 10\u00a0minutes under your goal'],
  ['It adds 3h 30m a week', 'It adds 3h\u00a030m a week'],
  ['Get up near 6:50 AM', 'Get up near 6:50\u00a0AM'],
  ['A score of 94 minus 2 points', 'A score of 94 minus 2 points'],
])('attaches only the units in "%s"', (text, expected) => {
  expect(attachUnits(text)).toBe(expected);
});
