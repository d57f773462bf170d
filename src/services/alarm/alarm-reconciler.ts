import { Mutex } from 'async-mutex';

import { AlarmRinger, type AlarmRingerDependencies, SYSTEM_ALERT_TIMEOUT_MS } from './alarm-ringer';
import type { AlarmStorage } from './alarm-storage';
import {
  SystemAlarmSync,
  type SystemAlarmSyncDependencies,
  type SystemSnapshot,
} from './system-alarm-sync';
import { advanceState } from '../../domain/alarm/advance-state';
import {
  type AlarmContext,
  type AlarmState,
  getDueAt,
  getPhase,
  getPhoneDueAt,
  getTimeoutAt,
} from '../../domain/alarm/alarm-state';
import { planSystemAlarms } from '../../domain/alarm/plan-system-alarms';
import { findDueWatchReason, startRing } from '../../domain/alarm/ring';
import type { AlarmDelivery } from '../../domain/alarm/system-alarm';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Permission } from '../../platform/permission';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

export type AlarmReconcilerDependencies = AlarmRingerDependencies &
  SystemAlarmSyncDependencies &
  Pick<ServiceContext, 'tasks'>;

type AlarmChange = (state: AlarmState, context: AlarmContext) => AlarmState | Promise<AlarmState>;

interface ReconcilerOwner {
  storage: AlarmStorage;
  isNightActive: () => boolean;
  onReconciled: () => void;
}

/**
 * The one path by which the alarm changes. Each pass reads iOS, advances the state to the present,
 * applies one change, and makes the system alarms, the tone and the database match the result.
 */
export class AlarmReconciler {
  readonly ringer: AlarmRinger;
  delivery: AlarmDelivery = 'unknown';
  permission: Permission = 'undetermined';
  private readonly systemSync: SystemAlarmSync;
  private readonly mutex = new Mutex();
  private readonly timer: DeadlineTimer;

  constructor(private readonly dependencies: AlarmReconcilerDependencies & ReconcilerOwner) {
    this.ringer = new AlarmRinger(dependencies);
    this.systemSync = new SystemAlarmSync(dependencies);
    this.timer = dependencies.tasks.createTimer('alarm_refresh_failed', () => this.applyChange());
  }

  /** A change that rejects is dropped, and the rest of the pass still runs. */
  applyChange(change: AlarmChange = (state) => state): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { storage, isNightActive } = this.dependencies;
      const snapshot = await this.systemSync.readSnapshot();
      const context = this.getContext();
      const environment = { ...snapshot, isNightActive: isNightActive() };
      const advancedState = advanceState(storage.state, environment, context);
      storage.state = advancedState;
      try {
        storage.state = await change(advancedState, context);
      } finally {
        const isChanged = storage.state.occurrence !== advancedState.occurrence;
        await this.ringDueWatch();
        await this.updateOutputs(snapshot, isChanged);
        this.timer.setDeadline(this.findNextDeadline(context.now));
        this.dependencies.onReconciled();
        await this.dependencies.tasks.runGuarded('alarm_save_failed', () =>
          storage.saveChangedState(),
        );
      }
    });
  }

  private async ringDueWatch(): Promise<void> {
    const { clock, storage } = this.dependencies;
    const reason = findDueWatchReason(storage.state.occurrence, storage.alarm, clock.now());
    const ring = reason && (await this.ringer.ringWatch(reason));
    if (ring) storage.state = startRing(storage.state, ring);
  }

  private async updateOutputs(snapshot: SystemSnapshot, isChanged: boolean): Promise<void> {
    const { occurrence } = this.dependencies.storage.state;
    const phase = getPhase(occurrence);
    // Only the sleeper's own action silences a system alarm. A timeout or a restart does not.
    const isSilenced = phase === 'snoozed' || (phase === 'idle' && isChanged);
    const plan = planSystemAlarms(occurrence, this.getContext());

    this.permission = snapshot.permission;
    this.delivery = await this.systemSync.applyPlan(
      plan,
      snapshot.permission,
      isSilenced ? snapshot.activeIds : [],
    );
    await this.ringer.updateTone(occurrence?.ring ?? null, {
      hasSystemAlarm: this.delivery === 'system',
      isSystemAlerting: snapshot.isSystemAlerting,
    });
  }

  private findNextDeadline(afterAt: Timestamp): Timestamp | null {
    const { alarm, state } = this.dependencies.storage;
    const { occurrence } = state;
    if (!occurrence) return null;
    const deadlines = [
      getDueAt(occurrence),
      getPhoneDueAt(occurrence, alarm),
      ...(occurrence.ring ? [occurrence.ring.at + SYSTEM_ALERT_TIMEOUT_MS] : []),
    ];
    return Math.min(getTimeoutAt(occurrence, alarm), ...deadlines.filter((at) => at > afterAt));
  }

  private getContext(): AlarmContext {
    const { clock, storage } = this.dependencies;
    return { alarm: storage.alarm, timeZone: clock.getTimeZone(), now: clock.now() };
  }
}
