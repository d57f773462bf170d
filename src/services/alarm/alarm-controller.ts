import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { AlarmReconciler, type AlarmReconcilerDependencies } from './alarm-reconciler';
import { AlarmStorage } from './alarm-storage';
import { type Alarm, findAlarmError } from '../../domain/alarm/alarm';
import { applyResponse, applyWatchMessage } from '../../domain/alarm/alarm-response';
import { getPhase, INITIAL_ALARM_STATE, type Ring } from '../../domain/alarm/alarm-state';
import {
  type AlarmStatus,
  getAlarmStatus,
  isNightAlarmPending,
} from '../../domain/alarm/alarm-status';
import { type EarlyRingConditions, findEarlyRingReason } from '../../domain/alarm/early-ring';
import { applyAlarmEdit, finishOccurrence } from '../../domain/alarm/occurrence';
import { startRing } from '../../domain/alarm/ring';
import type { AlarmDelivery, AlarmResponse } from '../../domain/alarm/system-alarm';
import type { StageObservation } from '../../domain/sleep/live-stage';
import type { ActiveNight } from '../../domain/sleep/night';
import type { Timestamp } from '../../domain/time/timestamp';
import type { WatchEventMessage } from '../../domain/watch/watch-message';
import type { Permission } from '../../platform/permission';
import type { ServiceContext } from '../service-context';
import type { SubscriptionManager } from '../subscription/subscription-manager';
import type { WatchLink } from '../watch/watch-link';

export interface AlarmControllerState extends AlarmStatus {
  hasSavedAlarm: boolean;
  delivery: AlarmDelivery;
  /** The permission for system alarms. */
  permission: Permission;
  /** The watch has scheduled its own session for `nextWindow`. */
  isWatchConfirmed: boolean;
}

interface AlarmControllerEvents {
  /** A ring has begun and is still unanswered. */
  ring: (ring: Ring) => void;
  /** The first Stop after the latest Start. JavaScript may learn of it after that night's end. */
  stop: (event: { at: Timestamp }) => void;
}

type Dependencies = AlarmReconcilerDependencies &
  Pick<ServiceContext, 'database'> & {
    subscription: Pick<SubscriptionManager, 'store'>;
    watchLink: Pick<WatchLink, 'store'>;
  };

/** The alarm's use cases. docs/alarm.md has the rules. */
export class AlarmController {
  readonly store: StoreApi<AlarmControllerState>;
  readonly events = createNanoEvents<AlarmControllerEvents>();
  private readonly storage: AlarmStorage;
  private readonly reconciler: AlarmReconciler;
  private night: ActiveNight | null = null;
  /** The latest Start, until `stop` has been emitted for it. */
  private unstoppedStartAt: Timestamp | null = null;
  private emittedRing: Ring | null = null;
  private sunriseSec = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.storage = new AlarmStorage(dependencies.database);
    this.reconciler = new AlarmReconciler({
      ...dependencies,
      storage: this.storage,
      isNightActive: () => this.night !== null,
      onReconciled: () => {
        this.publishState();
        this.emitEvents();
      },
    });
    this.store = createStore(() => this.createState());
  }

  /** Loads the alarm. Call `refreshAlarm` once the listeners are attached. */
  async start(): Promise<void> {
    const { alarmScheduler, subscription, tasks, watchLink } = this.dependencies;
    await this.storage.loadRecord();
    this.emittedRing = this.storage.state.occurrence?.ring ?? null;
    this.publishState();

    subscription.store.subscribe(() => this.publishState());
    watchLink.store.subscribe(() => this.publishState());
    const refreshAlarm = (): Promise<void> => this.refreshAlarm();
    tasks.runOnForeground('alarm_refresh_failed', refreshAlarm);
    tasks.addSubscription(
      alarmScheduler.subscribe(() => tasks.runInBackground('alarm_refresh_failed', refreshAlarm)),
    );
  }

  refreshAlarm(): Promise<void> {
    return this.reconciler.applyChange();
  }

  /** Resolves after the read-back. Rejects and changes nothing when invalid or not stored. */
  async saveAlarm(alarm: Alarm): Promise<void> {
    const { alarmScheduler, notifier } = this.dependencies;
    const error = findAlarmError(alarm);
    if (error) throw error;
    if (alarm.enabled) await alarmScheduler.requestPermission();
    await this.reconciler.applyChange(async (state, context) => {
      const editedState = applyAlarmEdit(state, context.alarm, { ...context, alarm });
      await this.storage.saveRecord({ alarm, state: editedState });
      return this.storage.state;
    });
    if (alarm.enabled && this.reconciler.delivery === 'failed') {
      await notifier.requestPermission();
      await this.refreshAlarm();
    }
  }

  /** Also resumes a night after a restart. */
  beginNight(night: ActiveNight): void {
    this.night = night;
    this.unstoppedStartAt = night.startAt;
    this.publishState();
  }

  async endNight({ skipAlarm }: { skipAlarm: boolean }): Promise<void> {
    const conditions = this.getConditions();
    this.night = null;
    await this.reconciler.applyChange((state, context) =>
      skipAlarm && isNightAlarmPending(getAlarmStatus(state, conditions))
        ? finishOccurrence(state, context.now, context)
        : state,
    );
  }

  setSunriseSec(sunriseSec: number): void {
    if (sunriseSec === this.sunriseSec) return;
    this.sunriseSec = sunriseSec;
    this.publishState();
  }

  async handleObservation(observation: StageObservation): Promise<void> {
    if (!this.isWindowReached()) return;
    await this.reconciler.applyChange(async (state, { alarm, now }) => {
      const reason = findEarlyRingReason(state.occurrence, observation, this.getConditions(), now);
      const ring = reason && (await this.reconciler.ringer.ringEarly(alarm, reason));
      return ring ? startRing(state, ring) : state;
    });
  }

  handleWatchMessage(message: WatchEventMessage): Promise<void> {
    return this.reconciler.applyChange((state, context) =>
      applyWatchMessage(state, message, context),
    );
  }

  stopAlarm(): Promise<void> {
    return this.respondInApp('stop');
  }

  snoozeAlarm(): Promise<void> {
    return this.respondInApp('snooze');
  }

  removeExternalData(): Promise<void> {
    return this.reconciler.applyChange(() => {
      this.storage.alarm = { ...this.storage.alarm, enabled: false };
      return INITIAL_ALARM_STATE;
    });
  }

  /** Does nothing once the ring is answered, so that a double tap cannot skip the next morning. */
  private respondInApp(type: AlarmResponse['type']): Promise<void> {
    return this.reconciler.applyChange((state, context) => {
      const phase = getPhase(state.occurrence);
      if (phase === 'idle' || (phase === 'snoozed' && type === 'snooze')) return state;
      const targetAt = state.occurrence?.wakeWindow.targetAt ?? null;
      return applyResponse(state, { type, source: 'phone', at: context.now, targetAt }, context);
    });
  }

  /** Spares the native calls for the night's other observations. A new zone moves the window. */
  private isWindowReached(): boolean {
    const { clock } = this.dependencies;
    const { occurrence } = this.storage.state;
    if (!occurrence) return false;
    const hasZoneChanged = occurrence.timeZoneId !== clock.getTimeZone().id;
    return hasZoneChanged || clock.now() >= occurrence.wakeWindow.startAt;
  }

  private emitEvents(): void {
    const { occurrence, stoppedAt } = this.storage.state;
    if (occurrence?.ring && occurrence.ring !== this.emittedRing) {
      this.emittedRing = occurrence.ring;
      this.events.emit('ring', occurrence.ring);
    }
    if (stoppedAt !== null && stoppedAt > (this.unstoppedStartAt ?? Infinity)) {
      this.unstoppedStartAt = null;
      this.events.emit('stop', { at: stoppedAt });
    }
  }

  /** Notifies subscribers only of a real change, because they call back into this class. */
  private publishState(): void {
    const previousState = this.store.getState();
    const state = this.createState();
    if (shallow(state.watchAlarm, previousState.watchAlarm)) {
      state.watchAlarm = previousState.watchAlarm;
    }
    if (!shallow(state, previousState)) this.store.setState(state);
  }

  private createState(): AlarmControllerState {
    const status = getAlarmStatus(this.storage.state, this.getConditions());
    const { confirmedTargetAt } = this.dependencies.watchLink.store.getState();
    return {
      ...status,
      hasSavedAlarm: this.storage.hasSavedAlarm(),
      delivery: this.reconciler.delivery,
      permission: this.reconciler.permission,
      isWatchConfirmed: confirmedTargetAt === status.nextWindow?.targetAt,
    };
  }

  private getConditions(): EarlyRingConditions {
    const { entitlement } = this.dependencies.subscription.store.getState();
    return {
      alarm: this.storage.alarm,
      night: this.night,
      entitlement,
      sunriseSec: this.sunriseSec,
    };
  }
}
