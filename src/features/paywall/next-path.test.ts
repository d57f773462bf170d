import { parseNextPath } from './next-path';

it.each(['/', '/reports', '/recipe/new?starter=wind-down'])('accepts %s', (next) => {
  expect(parseNextPath(next)).toBe(next);
});

it.each([
  ['https://example.com'],
  ['//example'],
  ['/\\example'],
  ['tel:123'],
  ['/paywall?next=%2F'],
  [['/reports', '/history']],
  [undefined],
])('refuses %j', (next) => {
  expect(parseNextPath(next)).toBeNull();
});
