import type { VirtualClock } from './virtual-clock';
import {
  getWeekday,
  getZonedDate,
  listDates,
  resolveLocalTime,
} from '../../src/domain/time/local-time';
import type { Schedule } from '../../src/domain/time/schedule';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { CancelTimer } from '../../src/platform/clock';

const SEARCH_DAY_COUNT = 8;

/** Fires a `Schedule` as iOS does: only in the future, and a weekly one in the current zone. */
export class ScheduleTimer {
  /** `null` when the schedule does not fire again. */
  nextAt: Timestamp | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: VirtualClock,
    readonly schedule: Schedule,
    private readonly onFire: () => void,
  ) {
    this.restart();
  }

  restart(): void {
    this.cancel();
    this.nextAt = this.listCandidateTimes().find((at) => at > this.clock.now()) ?? null;
    if (this.nextAt === null) return;
    this.cancelTimer = this.clock.scheduleAt(this.nextAt, () => {
      this.restart();
      this.onFire();
    });
  }

  cancel(): void {
    this.cancelTimer?.();
    this.nextAt = null;
  }

  private listCandidateTimes(): Timestamp[] {
    const { schedule, clock } = this;
    if (schedule.type === 'fixed') return [schedule.at];
    const today = getZonedDate(clock.now(), clock.timeZone);
    return listDates(today, SEARCH_DAY_COUNT)
      .filter((date) => schedule.weekdays.includes(getWeekday(date)))
      .map((date) => resolveLocalTime(date, schedule.hour * 60 + schedule.minute, clock.timeZone));
  }
}
