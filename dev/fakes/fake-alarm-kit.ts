import { ScheduleTimer } from './schedule-timer';
import type { VirtualClock } from './virtual-clock';
import type { SystemAlarm } from '../../src/domain/alarm/system-alarm';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { ScheduledSystemAlarm } from '../../src/platform/alarm-scheduler';
import type { CancelTimer } from '../../src/platform/clock';

export interface FakeSystemAlarm extends SystemAlarm, ScheduledSystemAlarm {
  nextAt: Timestamp | null;
}

interface Entry extends ScheduledSystemAlarm {
  timer: ScheduleTimer;
  cancelSnooze: CancelTimer | null;
}

/** The alarms that iOS holds. An alarm alerts until it is stopped or snoozed. */
export class FakeAlarmKit {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly clock: VirtualClock,
    private readonly onAlert: () => void,
  ) {}

  listAlarms(): FakeSystemAlarm[] {
    return [...this.entries.values()].map(({ id, state, timer }) => ({
      id,
      state,
      schedule: timer.schedule,
      nextAt: timer.nextAt,
    }));
  }

  scheduleAlarm({ id, schedule }: SystemAlarm): void {
    if (this.entries.has(id)) return;
    const timer = new ScheduleTimer(this.clock, schedule, () => this.startAlert(id));
    if (timer.nextAt === null) return;
    this.entries.set(id, { id, state: 'scheduled', timer, cancelSnooze: null });
  }

  /** A weekly alarm stays scheduled. A fixed one is removed. */
  stopAlarm(id: string): void {
    const entry = this.setState(id, 'scheduled');
    if (entry?.timer.schedule.type === 'fixed') this.cancelAlarm(id);
  }

  snoozeAlarm(id: string, endAt: Timestamp): void {
    const entry = this.setState(id, 'snoozed');
    if (entry) entry.cancelSnooze = this.clock.scheduleAt(endAt, () => this.startAlert(id));
  }

  cancelAlarm(id: string): void {
    this.setState(id, 'scheduled')?.timer.cancel();
    this.entries.delete(id);
  }

  handleTimeZoneChange(): void {
    for (const { timer } of this.entries.values()) timer.restart();
  }

  private startAlert(id: string): void {
    this.setState(id, 'alerting');
    this.onAlert();
  }

  private setState(id: string, state: Entry['state']): Entry | null {
    const entry = this.entries.get(id);
    if (!entry) return null;
    entry.cancelSnooze?.();
    entry.state = state;
    return entry;
  }
}
