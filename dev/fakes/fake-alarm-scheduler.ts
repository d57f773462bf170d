import { createNanoEvents } from 'nanoevents';
import { err, ok, type Result } from 'neverthrow';

import type { AppProcess } from './app-process';
import { FakeAlarmKit, type FakeSystemAlarm } from './fake-alarm-kit';
import type { VirtualClock } from './virtual-clock';
import {
  type AlarmResponse,
  type DismissalPlan,
  IMMEDIATE_ALARM_DELAY_MS,
  type SystemAlarm,
  type SystemAlarmPlan,
} from '../../src/domain/alarm/system-alarm';
import { SECOND_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { AlarmScheduler } from '../../src/platform/alarm-scheduler';
import type { Permission } from '../../src/platform/permission';
import type { PlatformError } from '../../src/platform/platform-result';

const MAX_RESPONSE_COUNT = 20;

/** The app's Swift alarm code on top of AlarmKit. It works while JavaScript is not running. */
export class FakeAlarmScheduler {
  readonly events = createNanoEvents<{ change: () => void; stateChange: () => void }>();
  readonly firings: { at: Timestamp }[] = [];
  permission: Permission = 'undetermined';
  /** `error` rejects every plan. `ignored` reports success and schedules nothing. */
  schedulingFault: 'error' | 'ignored' | null = null;
  private readonly alarmKit: FakeAlarmKit;
  private plan: SystemAlarmPlan = { current: [], dismissal: null, snoozeSec: 0 };
  private responses: AlarmResponse[] = [];

  constructor(private readonly clock: VirtualClock) {
    this.alarmKit = new FakeAlarmKit(clock, () => {
      this.firings.push({ at: clock.now() });
      this.emitStateChange();
    });
  }

  listAlarms(): FakeSystemAlarm[] {
    return this.alarmKit.listAlarms();
  }

  isRinging(): boolean {
    return this.listAlarms().some(({ state }) => state === 'alerting');
  }

  /** Revoking the permission removes the app's alarms. */
  setPermission(permission: Permission): void {
    this.permission = permission;
    if (permission !== 'granted') this.replaceAlarms([], this.listActiveIds());
    this.events.emit('change');
  }

  /** Call after changing `clock.timeZone`. */
  handleTimeZoneChange(): void {
    this.alarmKit.handleTimeZoneChange();
  }

  /** Stop on the system alarm. */
  stopRinging(): void {
    const activeIds = this.listActiveIds();
    if (activeIds.length === 0) return;
    const at = this.clock.now();
    for (const id of activeIds) this.alarmKit.stopAlarm(id);
    const dismissal = this.findOpenDismissal(at);
    if (dismissal) this.dismissMorning(dismissal);
    this.recordResponse({ type: 'stop', source: 'phone', at, targetAt: null });
  }

  /** Snooze on the system alarm. Its countdown replaces the morning's other alarms. */
  snoozeRinging(): void {
    const alertingId = this.listAlarms().find(({ state }) => state === 'alerting')?.id;
    if (alertingId === undefined) return;
    const at = this.clock.now();
    this.alarmKit.snoozeAlarm(alertingId, at + this.plan.snoozeSec * SECOND_MS);
    const dismissal = this.findOpenDismissal(at);
    const otherIds = this.listActiveIds().filter((id) => id !== alertingId);
    if (dismissal) this.replaceAlarms(this.selectLaterAlarms(dismissal), otherIds);
    this.recordResponse({ type: 'snooze', source: 'phone', at, targetAt: null });
  }

  /** A watch message with `dismissedTargetAt`. */
  dismissFromWatch(targetAt: Timestamp, sentAt = this.clock.now()): void {
    const { dismissal } = this.plan;
    if (dismissal?.targetAt !== targetAt || sentAt <= dismissal.armedAt) return;
    if (!this.isCurrentMessage(sentAt)) return;
    this.dismissMorning(dismissal);
    this.recordResponse({ type: 'stop', source: 'watch', at: sentAt, targetAt });
  }

  /** A watch message with the command `snoozeAlarm`. */
  snoozeFromWatch(sentAt: Timestamp): void {
    const dismissal = this.findOpenDismissal(sentAt);
    if (!dismissal || !this.isCurrentMessage(sentAt)) return;
    if (this.responses.some(({ type, at }) => type === 'stop' && at > dismissal.armedAt)) return;
    const at = sentAt + dismissal.watchSnoozeSec * SECOND_MS;
    if (at < this.clock.now() + IMMEDIATE_ALARM_DELAY_MS) return;

    const backup: SystemAlarm = { id: `watch-snooze-${at}`, schedule: { type: 'fixed', at } };
    this.replaceAlarms([backup, ...this.selectLaterAlarms(dismissal)], this.listActiveIds());
    this.recordResponse({ type: 'snooze', source: 'watch', at: sentAt, targetAt: null });
  }

  connect(appProcess: AppProcess): AlarmScheduler {
    return {
      getPermission: () => appProcess.callNative(() => ok(this.permission)),
      requestPermission: () =>
        appProcess.callNative(() => {
          if (this.permission === 'undetermined') this.setPermission('granted');
          return ok(this.permission);
        }),
      applyPlan: (plan, idsToStop) => appProcess.callNative(() => this.applyPlan(plan, idsToStop)),
      listAlarms: () => appProcess.callNative(() => ok(this.listAlarms())),
      listResponses: () => appProcess.callNative(() => ok(this.responses)),
      subscribe: (listener) =>
        appProcess.subscribe((guarded) => this.events.on('stateChange', guarded), listener),
    };
  }

  private applyPlan(
    plan: SystemAlarmPlan,
    idsToStop: readonly string[],
  ): Result<void, PlatformError> {
    if (this.permission !== 'granted') return err({ code: 'denied' });
    if (this.schedulingFault === 'error') return err({ code: 'failed' });
    this.plan = plan;
    if (!plan.dismissal) this.responses = [];
    this.replaceAlarms(this.schedulingFault === 'ignored' ? [] : plan.current, idsToStop);
    this.events.emit('change');
    return ok();
  }

  private replaceAlarms(alarms: readonly SystemAlarm[], idsToStop: readonly string[]): void {
    for (const alarm of alarms) this.alarmKit.scheduleAlarm(alarm);
    for (const id of idsToStop) this.alarmKit.stopAlarm(id);
    for (const { id, state } of this.listAlarms()) {
      const isListed = alarms.some((alarm) => alarm.id === id);
      if (!isListed && state === 'scheduled') this.alarmKit.cancelAlarm(id);
    }
  }

  /** The stored plan, if its window was open at `at`. */
  private findOpenDismissal(at: Timestamp): DismissalPlan | null {
    const { dismissal } = this.plan;
    return dismissal && at > dismissal.armedAt && at >= dismissal.windowStartAt ? dismissal : null;
  }

  /** Rejects duplicate and reordered messages, and those late enough to meet the next morning. */
  private isCurrentMessage(sentAt: Timestamp): boolean {
    const isExpired = this.clock.now() >= (this.plan.dismissal?.watchExpiresAt ?? 0);
    return !isExpired && sentAt > (this.responses.at(-1)?.at ?? 0);
  }

  private dismissMorning(dismissal: DismissalPlan): void {
    this.replaceAlarms(this.selectLaterAlarms(dismissal), this.listActiveIds());
  }

  private selectLaterAlarms(dismissal: DismissalPlan): SystemAlarm[] {
    return this.clock.now() > dismissal.weeklyAfterAt ? dismissal.weekly : dismissal.afterDismissal;
  }

  private listActiveIds(): string[] {
    return this.listAlarms().flatMap(({ id, state }) => (state === 'scheduled' ? [] : [id]));
  }

  private recordResponse(response: AlarmResponse): void {
    this.responses = [...this.responses, response].slice(-MAX_RESPONSE_COUNT);
    this.emitStateChange();
  }

  private emitStateChange(): void {
    this.events.emit('stateChange');
    this.events.emit('change');
  }
}
