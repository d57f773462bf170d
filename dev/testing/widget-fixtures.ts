import { createAlarm } from './alarm-fixtures';
import { createFormatter } from './format-fixtures';
import { createNight, createSegment } from './sleep-fixtures';
import { parseTime, TEST_TIME_ZONE } from './test-phone';
import type { Alarm } from '../../src/domain/alarm/alarm';
import { findNextWindow } from '../../src/domain/alarm/wake-window';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { SnapshotInput } from '../../src/domain/widgets/create-snapshots';
import type { Timeline, WidgetNotice } from '../../src/domain/widgets/widget-snapshot';

/** An alarm, by default every day at 07:00, and its first window after `now`. */
export function createAlarmInput(
  now: Timestamp,
  overrides: Partial<Alarm> = {},
): Pick<SnapshotInput, 'alarm' | 'nextWindow' | 'now'> {
  const alarm = createAlarm(overrides);
  return { alarm, nextWindow: findNextWindow(alarm, TEST_TIME_ZONE, now), now };
}

/** A subscriber at 09:00 after the test night, which is the third of three. */
export function createSnapshotInput(overrides: Partial<SnapshotInput> = {}): SnapshotInput {
  const night = createNight();
  const segments = [
    createSegment('awake', '23:00', '23:20'),
    createSegment('deep', '23:20', '00:56'),
    createSegment('core', '00:56', '05:34'),
    createSegment('rem', '05:34', '07:20'),
  ];
  return {
    ...createAlarmInput(parseTime('09:00')),
    lastNight: { night, segments },
    completeNights: [
      night,
      createNight({ asleepMin: 360 }, -1),
      createNight({ asleepMin: 420 }, -2),
    ],
    goalMin: 480,
    formatter: createFormatter(),
    subscription: { entitlement: 'active', expiresAt: null, willRenew: true },
    ...overrides,
  };
}

/** Returns what a widget shows at `at`, like `SnapshotTimeline` in Swift. */
export function findWidgetState<Content>(
  timeline: Timeline<Content>,
  at: Timestamp,
): Content | WidgetNotice | undefined {
  const entry = timeline.find(({ endAt }) => endAt === null || at < endAt);
  return entry && ('content' in entry ? entry.content : entry.notice);
}
