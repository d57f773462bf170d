import { isObservationFresh, type StageObservation } from '../../src/domain/sleep/live-stage';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { Services } from '../../src/services/create-services';
import type { TestApp } from '../testing/test-app';

export interface LiveStageChange {
  at: Timestamp;
  stage: StageObservation['stage'] | 'unknown';
  /** For `unknown`, the source of the observation that timed out. */
  source: StageObservation['source'];
}

export interface AlarmRing {
  at: Timestamp;
  source: 'phone' | 'watch';
}

/** Records, across launches, what the sleeper would see and hear but the database does not hold. */
export class ReplayRecorder {
  readonly liveStages: LiveStageChange[] = [];
  private readonly inAppRings: { at: Timestamp }[] = [];
  /** Of the current night. */
  private latestChange: LiveStageChange | null = null;

  constructor(private readonly app: TestApp) {
    app.events.on('launch', (services) => this.subscribeToServices(services));
  }

  listAlarmRings(): AlarmRing[] {
    const { alarms, watch } = this.app.phone;
    return [
      ...[...alarms.firings, ...this.inAppRings].map(({ at }): AlarmRing => ({
        at,
        source: 'phone',
      })),
      ...watch.firings.map(({ at }): AlarmRing => ({ at, source: 'watch' })),
    ];
  }

  private subscribeToServices({ alarmController, stageTracker }: Services): void {
    alarmController.events.on('ring', (ring) => {
      if (ring.isInApp) this.inAppRings.push(ring);
    });
    stageTracker.store.subscribe(({ observation }, previous) => {
      if (observation) this.recordStage(observation);
      else if (previous.observation) this.recordStageEnd(previous.observation);
    });
    const { observation } = stageTracker.store.getState();
    if (observation) this.recordStage(observation);
  }

  private recordStage({ stage, source }: Omit<LiveStageChange, 'at'>): void {
    if (this.latestChange?.stage === stage && this.latestChange.source === source) return;
    this.latestChange = { at: this.app.phone.clock.now(), stage, source };
    this.liveStages.push(this.latestChange);
  }

  /** Only the end of the night clears an observation that is still fresh. */
  private recordStageEnd(observation: StageObservation): void {
    if (isObservationFresh(observation, this.app.phone.clock.now())) this.latestChange = null;
    else this.recordStage({ stage: 'unknown', source: observation.source });
  }
}
