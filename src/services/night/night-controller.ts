import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getAutomationConditions } from './automation-conditions';
import type { NightServices } from './night-services';
import type { ActiveNight, NightEnd, NightEndReason } from '../../domain/sleep/night';
import type { CommandMessage } from '../../domain/watch/watch-message';
import type { DeadlineTimer } from '../task-runner';

interface NightControllerState {
  night: ActiveNight | null;
  /** The last night that ended since launch, which may be before any screen was mounted. */
  endedNight: { nightId: string; reason: NightEndReason } | null;
}

/** Starts, resumes and ends the night in every service that takes part in it. */
export class NightController {
  readonly store = createStore<NightControllerState>(() => ({ night: null, endedNight: null }));
  private readonly mutex = new Mutex();
  private readonly automaticEndTimer: DeadlineTimer;

  constructor(private readonly dependencies: NightServices) {
    this.automaticEndTimer = dependencies.tasks.createTimer('night_end_failed', () =>
      this.endOverdueNight(),
    );
  }

  /** Continues the night that was active when the app last ran. */
  async start(): Promise<void> {
    const { alarmController, clock, nightAutomation, nightRecorder, tasks, watchLink } =
      this.dependencies;
    alarmController.events.on('stop', ({ at }) =>
      tasks.runInBackground('night_end_failed', () => this.endActiveNight({ reason: 'alarm', at })),
    );
    watchLink.events.on('command', (message, waitUntil) =>
      waitUntil(tasks.runGuarded('watch_command_failed', () => this.handleWatchCommand(message))),
    );

    // Repeats an automatic end that could not be stored.
    tasks.runOnForeground('night_end_failed', () => this.endOverdueNight());

    const night = await nightRecorder.findActiveNight();
    if (!night) {
      tasks.runInBackground('night_cleanup_failed', () => nightAutomation.endNight());
    } else if (clock.now() < night.automaticEndAt) {
      await this.beginNight(night);
    } else {
      // The alarm reports a Stop only for a night that it has seen.
      alarmController.beginNight(night);
      const end: NightEnd = { reason: 'automatic', at: night.automaticEndAt };
      await tasks.runGuarded('night_end_failed', () => this.finishNight(night, end, false));
    }
  }

  /** Does nothing during a night, so that a double tap starts one. */
  startNight(): Promise<void> {
    const { awaySwitch, healthAccess, nightRecorder, subscription, tasks } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().night) return;
      const { entitlement } = subscription.store.getState();
      const night = await nightRecorder.startNight({ entitlement, isAway: awaySwitch.isAway() });
      await tasks.runGuarded('health_access_failed', () => healthAccess.refreshAccess());
      await this.beginNight(night);
    });
  }

  endNight({ skipAlarm }: { skipAlarm: boolean }): Promise<void> {
    return this.endActiveNight({ reason: 'user', at: this.dependencies.clock.now() }, skipAlarm);
  }

  private async handleWatchCommand(message: CommandMessage): Promise<void> {
    const { alarmController, nightLight } = this.dependencies;
    // This handles Stop and Snooze, and the alarm that an End night skips.
    await alarmController.handleWatchMessage(message);
    if (message.command === 'startNight') await this.startNight();
    if (message.command === 'toggleNightLight') nightLight.toggleLight();
    if (message.command === 'endNight') {
      await this.endActiveNight({ reason: 'user', at: message.sentAt });
    }
  }

  private endOverdueNight(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { night } = this.store.getState();
      if (!night || this.dependencies.clock.now() < night.automaticEndAt) return;
      await this.finishNight(night, { reason: 'automatic', at: night.automaticEndAt }, false);
    });
  }

  /** An end that JavaScript learns of late may belong to a night that is already over. */
  private endActiveNight(end: NightEnd, skipAlarm = false): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { night } = this.store.getState();
      if (!night || end.at < night.startAt) {
        await this.dependencies.nightRecorder.replaceAutomaticEnd(end);
        return;
      }
      const at = Math.min(end.at, night.automaticEndAt);
      await this.finishNight(night, { ...end, at }, skipAlarm);
    });
  }

  /** The estimator is last because it emits at once. A service that fails does not stop the rest. */
  private async beginNight(night: ActiveNight): Promise<void> {
    const { alarmController, nightAutomation, stageEstimator, stageTracker, tasks } =
      this.dependencies;
    alarmController.beginNight(night);
    await tasks.runGuarded('stage_begin_failed', () => stageTracker.beginNight(night));
    await tasks.runGuarded('automation_begin_failed', () =>
      nightAutomation.beginNight(night, getAutomationConditions(this.dependencies)),
    );
    await tasks.runGuarded('estimator_begin_failed', () => stageEstimator.beginNight(night));
    this.automaticEndTimer.setDeadline(night.automaticEndAt);
    this.store.setState({ night, endedNight: null });
  }

  /** The end is stored first: after a crash in between, the next launch cleans up the home. */
  private async finishNight(night: ActiveNight, end: NightEnd, skipAlarm: boolean): Promise<void> {
    const { alarmController, awaySwitch, nightAutomation, nightRecorder } = this.dependencies;
    const { soundPlayer, stageEstimator, stageTracker, tasks } = this.dependencies;
    await nightRecorder.endNight(night, end);

    this.automaticEndTimer.setDeadline(null);
    awaySwitch.resetChoice();
    stageEstimator.endNight();
    await Promise.all([
      tasks.runGuarded('stage_end_failed', () => stageTracker.endNight()),
      tasks.runGuarded('automation_end_failed', () => nightAutomation.endNight()),
      tasks.runGuarded('alarm_end_failed', () => alarmController.endNight({ skipAlarm })),
      tasks.runGuarded('sound_stop_failed', () => soundPlayer.stopSound()),
    ]);
    this.store.setState({ night: null, endedNight: { nightId: night.id, reason: end.reason } });
  }
}
