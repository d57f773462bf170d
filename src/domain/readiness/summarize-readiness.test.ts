import { summarizeReadiness } from './summarize-readiness';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createReadinessInput } from '../../../dev/testing/readiness-fixtures';

function getSummary(overrides) {
  return summarizeReadiness(createReadinessInput(overrides), createFormatter());
}

it('lists the watch, the alarm and the devices when there is no problem', () => {
  expect(getSummary()).toEqual({
    hasProblem: false,
    text: 'Ready. Watch 82%, alarm set, 3 devices online.',
  });
});

it('omits an unknown watch battery level', () => {
  expect(getSummary({ watch: { batteryPercent: null } }).text).toBe(
    'Ready. Alarm set, 3 devices online.',
  );
});

it('states that a night has no alarm', () => {
  expect(getSummary({ alarm: null }).text).toContain('no alarm');
});

it('names the worst problem and counts the others', () => {
  const summary = getSummary({
    homeStatus: 'failed',
    hasHealthData: false,
    alarm: { delivery: 'failed' },
  });

  expect(summary).toEqual({ hasProblem: true, text: 'The alarm couldn’t be set · 2 more' });
});

it('reports a hub schedule that cannot be installed', () => {
  expect(getSummary({ hubStatus: 'failing' }).text).toBe('Your home hub backup isn’t working');
});

it('ignores the hub schedule when no recipe runs', () => {
  expect(getSummary({ hubStatus: 'failing', isAway: true }).hasProblem).toBe(false);
});
