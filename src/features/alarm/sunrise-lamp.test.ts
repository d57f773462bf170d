import { describeSunriseLamp } from './sunrise-lamp';

const SUNRISE = { enabled: true, triggerStage: 'wake_window', actions: [{ deviceId: 'lamp' }] };
const LAMP = {
  id: 'lamp',
  name: 'Bedside lamp',
  role: 'light',
  reachable: true,
  ranges: { brightness: { min: 0, max: 100, step: 1 } },
};

it.each([
  [{ power: 1, brightness: 60 }, 'Bedside lamp is at 60%'],
  [{ power: 1 }, 'Bedside lamp is on'],
  [{ power: 0, brightness: 60 }, null],
])('describes the lamp state %j', (state, expected) => {
  expect(describeSunriseLamp([SUNRISE], [LAMP], { lamp: state })).toBe(expected);
});

it('ignores a lamp that no wake_window recipe sets', () => {
  const recipes = [{ ...SUNRISE, triggerStage: 'awake' }];

  expect(describeSunriseLamp(recipes, [LAMP], { lamp: { power: 1 } })).toBeNull();
});
