import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import {
  deleteHealthObservation,
  findHealthObservation,
  saveHealthObservation,
} from '../../database/repositories/health-observation-repository';
import type { SleepSample } from '../../domain/sleep/health-samples';
import {
  getHealthObservation,
  isNewerObservation,
  isObservationFresh,
  OBSERVATION_TIMEOUT_MS,
  type StageObservation,
} from '../../domain/sleep/live-stage';
import type { ActiveNight } from '../../domain/sleep/night';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

interface StageTrackerState {
  /** `null` while the stage is unknown. */
  observation: StageObservation | null;
}

interface StageTrackerEvents {
  /** An observation that may fire a recipe or ring the alarm. */
  observation: (observation: StageObservation) => void;
}

/** Keeps the live stage: the most recent health sample or estimate of the active night. */
export class StageTracker {
  readonly store = createStore<StageTrackerState>(() => ({ observation: null }));
  readonly events = createNanoEvents<StageTrackerEvents>();
  private readonly expiryTimer: DeadlineTimer;
  private night: ActiveNight | null = null;

  constructor(private readonly dependencies: Pick<ServiceContext, 'clock' | 'database' | 'tasks'>) {
    this.expiryTimer = dependencies.tasks.createTimer('stage_expiry_failed', () =>
      this.store.setState({ observation: null }),
    );
  }

  /** Also resumes a night after a restart, which shows the stored stage without firing it again. */
  async beginNight(night: ActiveNight): Promise<void> {
    this.night = night;
    const storedObservation = await this.dependencies.database.read(findHealthObservation);
    if (storedObservation) this.acceptObservation(storedObservation);
  }

  async endNight(): Promise<void> {
    this.night = null;
    this.expiryTimer.setDeadline(null);
    this.store.setState({ observation: null });
    await this.dependencies.database.write(deleteHealthObservation);
  }

  handleSleepSamples(newSamples: readonly SleepSample[]): void {
    const { clock, database, tasks } = this.dependencies;
    if (!this.night) return;
    const delivery = getHealthObservation(newSamples, this.night.startAt, clock.now());
    if (!delivery || !this.acceptObservation(delivery.observation)) return;

    tasks.runInBackground('stage_save_failed', () =>
      database.write((transaction) => saveHealthObservation(transaction, delivery.observation)),
    );
    if (!delivery.isMorningBatch) this.events.emit('observation', delivery.observation);
  }

  handleEstimate(estimate: StageObservation): void {
    if (this.acceptObservation(estimate)) this.events.emit('observation', estimate);
  }

  /** Returns whether `observation` became the live stage. */
  private acceptObservation(observation: StageObservation): boolean {
    if (!this.night || observation.observedAt < this.night.startAt) return false;
    if (!isNewerObservation(observation, this.store.getState().observation)) return false;
    if (!isObservationFresh(observation, this.dependencies.clock.now())) return false;

    this.store.setState({ observation });
    this.expiryTimer.setDeadline(observation.observedAt + OBSERVATION_TIMEOUT_MS);
    return true;
  }
}
