import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../../database/database';
import { listBiometrics } from '../../database/repositories/biometric-repository';
import { listLatestStagedNights } from '../../database/repositories/night-repository';
import {
  findTrainingResult,
  saveTrainingResult,
  type TrainingResult,
} from '../../database/repositories/personal-model-repository';
import { listStageSegments } from '../../database/repositories/stage-repository';
import type { Night } from '../../domain/sleep/night';
import type { StageModel } from '../../domain/staging/stage-model';
import {
  createNightExamples,
  MIN_TRAINING_NIGHT_MIN,
  trainPersonalModel,
  type RecordedNight,
} from '../../domain/staging/training/personal-model';
import { runInSlices } from '../../domain/staging/training/sliced-computation';
import type { TrainingExample } from '../../domain/staging/training/training-examples';
import {
  createFingerprint,
  MAX_TRAINING_NIGHT_COUNT,
} from '../../domain/staging/training/training-nights';
import { createCoalescedTask } from '../coalesced-task';
import type { ServiceContext } from '../service-context';

interface PersonalModelState {
  /** `null` while the shipped model applies. */
  model: StageModel | null;
  /** The nights that `model` has learned from, or 0 without one. */
  nightCount: number;
  /** The nights with enough stages and heart rate, also while they are too few to train on. */
  usableNightCount: number;
  isTraining: boolean;
}

/** Keeps the personal model trained on the latest nights' recorded stages and heart rate. */
export class PersonalModelTrainer {
  readonly store = createStore<PersonalModelState>(() => ({
    model: null,
    nightCount: 0,
    usableNightCount: 0,
    isTraining: false,
  }));
  private fingerprint = createFingerprint([]);
  private nightIds: string[] = [];
  private readonly runRefresh = createCoalescedTask(() => this.refreshModel());

  constructor(
    private readonly dependencies: Pick<ServiceContext, 'clock' | 'database' | 'tasks'>,
  ) {}

  /** Also repeats a training that the app's termination interrupted. */
  async start(): Promise<void> {
    const result = await this.dependencies.database.read(findTrainingResult);
    if (result) this.applyResult(result);
    this.requestTraining();
  }

  /** Costs one query when the nights are unchanged. Requests during a training share one rerun. */
  requestTraining(): void {
    this.dependencies.tasks.runInBackground('model_training_failed', this.runRefresh);
  }

  /**
   * Trains if a night was added or deleted. Each late sample recomputes its night, so such changes
   * wait for the next `requestTraining`.
   */
  handleNightsChanged(): void {
    this.dependencies.tasks.runInBackground('model_training_failed', async () => {
      const nightIds = (await this.loadTrainingNights()).map(({ id }) => id);
      if (!dequal(nightIds, this.nightIds)) await this.runRefresh();
    });
  }

  private loadTrainingNights(): Promise<Night[]> {
    return this.dependencies.database.read((transaction) =>
      listLatestStagedNights(transaction, MAX_TRAINING_NIGHT_COUNT, MIN_TRAINING_NIGHT_MIN),
    );
  }

  private async refreshModel(): Promise<void> {
    const { database } = this.dependencies;
    const nights = await this.loadTrainingNights();
    this.nightIds = nights.map(({ id }) => id);
    const fingerprint = createFingerprint(nights);
    if (fingerprint === this.fingerprint) return;

    this.store.setState({ isTraining: true });
    try {
      const result = { fingerprint, ...(await this.trainModel(nights)) };
      await database.write((transaction) => saveTrainingResult(transaction, result));
      this.applyResult(result);
    } finally {
      this.store.setState({ isTraining: false });
    }
  }

  private async trainModel(nights: readonly Night[]): Promise<Omit<TrainingResult, 'fingerprint'>> {
    const { clock, database } = this.dependencies;
    const pause = (): Promise<void> => clock.yieldToEventLoop();
    const examplesByNight: TrainingExample[][] = [];
    for (const night of nights) {
      const recorded = await database.read((transaction) => loadRecordedNight(transaction, night));
      const examples = await runInSlices(createNightExamples(recorded), pause);
      if (examples) examplesByNight.push(examples);
    }
    const model = await runInSlices(trainPersonalModel(examplesByNight), pause);
    return { model, usableNightCount: examplesByNight.length };
  }

  private applyResult({ fingerprint, model, usableNightCount }: TrainingResult): void {
    this.fingerprint = fingerprint;
    this.store.setState({ model, usableNightCount, nightCount: model ? usableNightCount : 0 });
  }
}

async function loadRecordedNight(transaction: Transaction, night: Night): Promise<RecordedNight> {
  const heartRate = await listBiometrics(transaction, night.id, 'heartRate');
  return {
    startTapAt: night.isStarted ? night.startAt : null,
    segments: await listStageSegments(transaction, night.id),
    heartRate: heartRate.map(({ at, value }) => ({ at, bpm: value })),
  };
}
