import { formatCount, formatList } from './text-format';

it.each([
  [0, '0 recipes'],
  [1, '1 recipe'],
  [4, '4 recipes'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'recipe')).toBe(expected);
});

it.each([
  [[], ''],
  [['lamp'], 'lamp'],
  [['lamp', 'fan'], 'lamp and fan'],
  [['lamp', 'fan', 'room'], 'lamp, fan and room'],
])('joins %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
