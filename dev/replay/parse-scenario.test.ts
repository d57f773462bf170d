import example from './examples/deep-sleep.json';
import { parseScenario } from './parse-scenario';

const { timeZone, startAt, endAt } = example;
const [recipe] = example.recipes;
const [action] = recipe.actions;

it('needs only timeZone, startAt and endAt', () => {
  const result = parseScenario(JSON.stringify({ timeZone, startAt, endAt }));

  expect(result.value).toMatchObject({ startAt: Date.parse(startAt), goalMin: 480, events: [] });
});

it.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['startAt', { startAt: undefined }],
  ['startAt', { startAt: '2027-01-10T22:00:00' }],
  ['endAt', { endAt: '2027-02-30T09:00:00Z' }],
  ['endAt', { endAt: '2026-01-01T00:00:00Z' }],
  ['endAt', { endAt: '2207-01-11T00:00:00Z' }],
  ['goalMin', { goalMin: 100 }],
  ['goalMinutes', { goalMinutes: 480 }],
  ['alarm.targetTime', { alarm: { targetTime: '25:00' } }],
  ['events[0].at', { events: [{ at: '2026-01-01T00:00:00Z', type: 'startNight' }] }],
  ['events[0].type', { events: [{ at: startAt, type: 'reboot' }] }],
  ['events[0].deviceId', { events: [{ at: startAt, type: 'changeDevice', changes: {} }] }],
  [
    'recipes[0].actions[0].value',
    { recipes: [{ ...recipe, actions: [{ ...action, value: 120 }] }] },
  ],
  ['recipes[0].actions[0].deviceId', { devices: [] }],
])('names %s for %j', (field, changes) => {
  const result = parseScenario(JSON.stringify({ ...example, ...changes }));

  expect(result.error.split(': ')[0]).toBe(field);
});

it('explains text that is not JSON', () => {
  expect(parseScenario('{').error).toMatch(/^Not valid JSON/);
});
