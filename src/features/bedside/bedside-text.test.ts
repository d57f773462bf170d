import { describeElapsedTime, describeObservationSource, selectLastAction } from './bedside-text';
import { createActionLogEntry } from '../../../dev/testing/action-log-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const NOW = parseTime('02:47');

describe('describeObservationSource', () => {
  it.each([
    ['estimate', '02:45:30', 'estimated 2 min ago'],
    ['health', '02:10', 'from Health 37 min ago'],
    ['estimate', '02:47:30', 'estimated just now'],
  ])('describes source %s at %s', (source, time, expectedText) => {
    expect(describeObservationSource({ source, observedAt: parseTime(time) }, NOW)).toBe(
      expectedText,
    );
  });
});

describe('describeElapsedTime', () => {
  it('counts from the minute of the start', () => {
    expect(describeElapsedTime(parseTime('22:14:50'), NOW)).toBe('4h 33m since you started');
  });

  it('gives no duration in the first minute', () => {
    expect(describeElapsedTime(parseTime('02:47:20'), NOW)).toBe('Your night has just started');
  });
});

describe('selectLastAction', () => {
  const lampEntry = createActionLogEntry('lamp', '23:00');
  const skippedEntry = createActionLogEntry('lamp', '02:00', {
    result: 'skipped',
    detail: 'light_off',
  });

  it('selects the entry that ended last', () => {
    const fanEntry = createActionLogEntry('fan', '02:40');

    expect(selectLastAction([lampEntry, fanEntry], NOW)).toBe(fanEntry);
  });

  it('prefers an earlier change to a skipped action', () => {
    expect(selectLastAction([lampEntry, skippedEntry], NOW)).toBe(lampEntry);
  });

  it('prefers an earlier change to a device that was already set', () => {
    const unchangedEntry = createActionLogEntry('lamp', '02:00', { detail: 'already_set' });

    expect(selectLastAction([lampEntry, unchangedEntry], NOW)).toBe(lampEntry);
  });

  it('selects a skipped action when there is no other', () => {
    expect(selectLastAction([skippedEntry], NOW)).toBe(skippedEntry);
  });

  it('ignores a hub action that is not due yet', () => {
    const hubEntry = createActionLogEntry('lamp', '06:30', { result: 'scheduled', detail: 'hub' });

    expect(selectLastAction([hubEntry], NOW)).toBeNull();
  });
});
