import { describePersonalModel } from './personal-model-text';

it.each([
  ['Learns your sleep after 7 nights · 3 so far', { usableNightCount: 3 }],
  ['Learning from your latest nights…', { usableNightCount: 7, isTraining: true }],
  ['Learned from 30 of your nights', { nightCount: 30, usableNightCount: 30 }],
  ['Your nights show too few stages to learn from', { usableNightCount: 12 }],
])('describes a model as "%s"', (expectedText, overrides) => {
  expect(describePersonalModel({ nightCount: 0, isTraining: false, ...overrides })).toBe(
    expectedText,
  );
});
