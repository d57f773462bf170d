import { createNanoEvents } from 'nanoevents';

import type { PersonalModelTrainer } from './personal-model-trainer';
import {
  listEstimateRuns,
  saveEstimates,
} from '../../database/repositories/stage-estimate-repository';
import { listWatchSignals } from '../../database/repositories/watch-signal-repository';
import { listHeartRateReadings, type HeartRateReading } from '../../domain/sleep/health-samples';
import type { StageObservation } from '../../domain/sleep/live-stage';
import type { ActiveNight } from '../../domain/sleep/night';
import { estimateStages, type StageEstimate } from '../../domain/staging/estimate-stages';
import { NightSignals, type SignalReadings } from '../../domain/staging/night-signals';
import { SHIPPED_MODELS } from '../../domain/staging/shipped-models';
import type { ServiceContext } from '../service-context';

type Dependencies = Pick<ServiceContext, 'clock' | 'database' | 'healthStore' | 'tasks'> & {
  personalModel: Pick<PersonalModelTrainer, 'store'>;
};

interface StageEstimatorEvents {
  /** The newest estimate of a delivery. */
  estimate: (observation: StageObservation) => void;
}

interface EstimationSession {
  night: ActiveNight;
  signals: NightSignals;
  previous: StageEstimate | null;
  /** Readings that arrive before the stored ones are loaded wait in `signals`. */
  isLoaded: boolean;
  /** False after a launch on a locked phone, whose health store cannot be read. */
  hasHealthHistory: boolean;
}

/** Turns the active night's heart rate and motion into stage estimates, and stores them. */
export class StageEstimator {
  readonly events = createNanoEvents<StageEstimatorEvents>();
  private session: EstimationSession | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Also resumes a night after a restart, and then emits its newest estimate again. */
  async beginNight(night: ActiveNight): Promise<void> {
    const session: EstimationSession = {
      night,
      signals: new NightSignals(night.startAt),
      previous: null,
      isLoaded: false,
      hasHealthHistory: false,
    };
    this.session = session;
    await Promise.all([this.loadStoredState(session), this.loadHealthHistory(session)]);
    if (this.session !== session) return;

    session.isLoaded = true;
    this.estimateNewEpochs(session);
    if (session.previous) this.emitEstimate(session.previous);
  }

  endNight(): void {
    this.session = null;
  }

  handleSignals(readings: SignalReadings): void {
    const { session } = this;
    if (!session) return;
    session.signals.addReadings(readings);
    const newest = session.isLoaded ? this.estimateNewEpochs(session) : null;
    if (newest) this.emitEstimate(newest);
  }

  handleHealthHeartRate(heartRate: readonly HeartRateReading[]): void {
    const { session } = this;
    this.handleSignals({ heartRate, motion: [] });
    // A delivery shows that the health store is readable again.
    if (session?.isLoaded && !session.hasHealthHistory) {
      this.dependencies.tasks.runInBackground('heart_rate_load_failed', () =>
        this.loadHealthHistory(session),
      );
    }
  }

  private async loadStoredState(session: EstimationSession): Promise<void> {
    const { id, startAt, automaticEndAt } = session.night;
    await this.dependencies.database.read(async (transaction) => {
      session.signals.addReadings(
        await listWatchSignals(transaction, { startAt, endAt: automaticEndAt }),
      );
      // A night that was ended and started again also holds the earlier period's estimates.
      const newest = (await listEstimateRuns(transaction, id)).at(-1);
      if (newest && newest.observedAt >= startAt) session.previous = newest;
    });
  }

  private async loadHealthHistory(session: EstimationSession): Promise<void> {
    const interval = { startAt: session.night.startAt, endAt: session.night.automaticEndAt };
    const samples = await this.dependencies.healthStore.querySamples(interval, ['heartRate']);
    if (samples.isErr()) return;

    session.signals.addReadings({ heartRate: listHeartRateReadings(samples.value), motion: [] });
    session.hasHealthHistory = true;
  }

  /** Returns the newest of the new estimates, if any. */
  private estimateNewEpochs(session: EstimationSession): StageEstimate | null {
    const { clock, database, personalModel, tasks } = this.dependencies;
    const estimates = estimateStages({
      signals: session.signals,
      models: { shipped: SHIPPED_MODELS, personal: personalModel.store.getState().model },
      previous: session.previous,
      now: clock.now(),
    });
    const newest = estimates.at(-1);
    if (!newest) return null;

    session.previous = newest;
    // A full disk must not stop recipes or the alarm, so nothing waits for this write.
    tasks.runInBackground('estimate_save_failed', () =>
      database.write((transaction) => saveEstimates(transaction, session.night.id, estimates)),
    );
    return newest;
  }

  private emitEstimate({ stage, observedAt, stageStartAt }: StageEstimate): void {
    this.events.emit('estimate', { source: 'estimate', stage, observedAt, stageStartAt });
  }
}
