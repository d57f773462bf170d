import type { VirtualClock } from './virtual-clock';
import type { MotionReading } from '../../src/domain/sleep/health-samples';
import { EPOCH_MS } from '../../src/domain/staging/epoch';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import type { Interval, Timestamp } from '../../src/domain/time/timestamp';
import type { WatchAlarm } from '../../src/domain/watch/watch-context';
import type { AlarmRangMessage } from '../../src/domain/watch/watch-message';
import type { CancelTimer } from '../../src/platform/clock';

const WAKE_MOTION_G = 0.1;
const SNOOZE_MS = 9 * MINUTE_MS;
const RING_TIMEOUT_MS = 10 * MINUTE_MS;
const SESSION_LENGTH_MS = 30 * MINUTE_MS;
const SESSION_EXPIRY_MARGIN_MS = 15 * SECOND_MS;
const SNOOZE_SESSION_LEAD_MS = MINUTE_MS;
const MAX_SESSION_LEAD_MS = 36 * HOUR_MS;

export interface WatchFiring {
  at: Timestamp;
  targetAt: Timestamp;
  reason: AlarmRangMessage['reason'];
}

/**
 * The rules of `SmartAlarm.swift` under the limits of watchOS: it rings only while the app is
 * active or its alarm session runs, and only the active app can schedule that session.
 */
export class FakeWatchAlarm {
  readonly firings: WatchFiring[] = [];
  phase: 'idle' | WatchAlarm['phase'] = 'idle';
  private alarm: WatchAlarm | null = null;
  /** The target, or the end of the latest snooze. */
  private deadlineAt: Timestamp = 0;
  private session: Interval | null = null;
  private wakeEpochEndsAt: Timestamp[] = [];
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: VirtualClock,
    private readonly app: { isActive: () => boolean; onRing: (firing: WatchFiring) => void },
  ) {}

  getConfirmedTarget(): Timestamp | null {
    if (!this.alarm || this.phase === 'idle') return null;
    return this.isInSession(this.deadlineAt) ? this.alarm.targetAt : null;
  }

  isInSession(at: Timestamp): boolean {
    return this.session !== null && this.session.startAt <= at && at < this.session.endAt;
  }

  setMotion(motion: readonly MotionReading[]): void {
    this.wakeEpochEndsAt = motion
      .filter(({ motionPeakG }) => motionPeakG > WAKE_MOTION_G)
      .map(({ at }) => at)
      .sort((first, second) => first - second);
    this.updateSchedule();
  }

  applyPhoneAlarm(alarm: WatchAlarm | null): void {
    if (alarm?.targetAt !== this.alarm?.targetAt) {
      if (this.phase === 'ringing') this.session = null;
      this.phase = alarm ? 'scheduled' : 'idle';
      this.deadlineAt = alarm?.targetAt ?? 0;
    }
    this.alarm = alarm;
    const snoozeEndAt = alarm?.phase === 'snoozed' ? (alarm.snoozeEndAt ?? 0) : 0;
    if (snoozeEndAt > this.clock.now() && this.phase !== 'idle') {
      this.phase = 'snoozed';
      this.deadlineAt = snoozeEndAt;
    }
    this.updateSchedule();
    if (alarm?.phase === 'ringing' && this.phase === 'scheduled') this.startRinging('phone');
  }

  /** Returns whether the watch is ringing afterwards. */
  startRinging(reason: WatchFiring['reason']): boolean {
    const now = this.clock.now();
    if (!this.alarm || this.phase === 'idle' || now < this.alarm.windowStartAt) return false;
    if (!this.app.isActive() && !this.isInSession(now)) return false;
    if (this.phase === 'ringing') return true;

    this.phase = 'ringing';
    const firing = { at: now, targetAt: this.alarm.targetAt, reason };
    this.firings.push(firing);
    this.updateSchedule();
    this.app.onRing(firing);
    return true;
  }

  snoozeRinging(): void {
    this.phase = 'snoozed';
    this.deadlineAt = this.clock.now() + SNOOZE_MS;
    this.session = null;
    this.updateSchedule();
  }

  /** Returns the dismissed target, or `null` without an alarm. */
  dismissAlarm(): Timestamp | null {
    this.phase = 'idle';
    this.updateSchedule();
    return this.alarm?.targetAt ?? null;
  }

  endSession(): void {
    this.session = null;
  }

  updateSchedule(): void {
    this.cancelTimer?.();
    const expiresAt = this.deadlineAt + RING_TIMEOUT_MS;
    if (this.clock.now() >= expiresAt) this.phase = 'idle';
    if (this.phase === 'ringing') {
      this.cancelTimer = this.clock.scheduleAt(expiresAt, () => this.updateSchedule());
      return;
    }
    if (this.app.isActive()) this.session = this.planSession();
    if (!this.alarm || this.phase === 'idle') return;

    const { at, reason } = this.planFiring(this.alarm);
    this.cancelTimer = this.clock.scheduleAt(at, () => this.startRinging(reason));
  }

  private planFiring(alarm: WatchAlarm): Pick<WatchFiring, 'at' | 'reason'> {
    if (this.phase === 'snoozed') return { at: this.deadlineAt, reason: 'deadline' };
    const now = this.clock.now();
    // The session ends first when the alarm was moved while the app was not active.
    const lastSessionAt = (this.session?.endAt ?? Infinity) - SECOND_MS;
    const isSessionInWindow = lastSessionAt >= Math.max(alarm.windowStartAt, now);
    const latestAt = isSessionInWindow ? Math.min(lastSessionAt, this.deadlineAt) : this.deadlineAt;

    const earliestAt = Math.max(alarm.motionStartAt + EPOCH_MS, now);
    const motionAt = this.wakeEpochEndsAt.find((at) => at >= earliestAt && this.isInSession(at));
    return motionAt !== undefined && motionAt < latestAt
      ? { at: motionAt, reason: 'motion' }
      : { at: latestAt, reason: 'deadline' };
  }

  private planSession(): Interval | null {
    if (!this.alarm || this.phase === 'idle') return null;
    const startAt = Math.max(
      this.phase === 'snoozed'
        ? this.deadlineAt - SNOOZE_SESSION_LEAD_MS
        : this.alarm.windowStartAt,
      this.deadlineAt + SESSION_EXPIRY_MARGIN_MS - SESSION_LENGTH_MS,
    );
    if (startAt - this.clock.now() > MAX_SESSION_LEAD_MS) return null;
    return { startAt, endAt: startAt + SESSION_LENGTH_MS };
  }
}
