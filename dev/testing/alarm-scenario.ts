import { type ObservedRing, recordRings } from './record-rings';
import { createTestApp, type TestApp, type TestAppSetup } from './test-app';
import { formatTime, parseTime, type TestPhoneOptions } from './test-phone';
import { listNightFirings } from '../../src/database/repositories/alarm-repository';
import { nightsTable } from '../../src/database/schema/nights';
import type { Alarm } from '../../src/domain/alarm/alarm';
import type { AlarmFiring } from '../../src/domain/alarm/alarm-firing';
import type { SleepStage } from '../../src/domain/sleep/stages';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type {
  AlarmController,
  AlarmControllerState,
} from '../../src/services/alarm/alarm-controller';
import type { Services } from '../../src/services/create-services';
import type { SimulatedPhone } from '../fakes/simulated-phone';

const SAMPLE_DURATION_MS = 5 * MINUTE_MS;

type ScenarioOptions = TestAppSetup & TestPhoneOptions;

/** The whole app with an alarm at 07:00 and a window of 30 min. Times are those of `parseTime`. */
export class AlarmScenario {
  readonly phone: SimulatedPhone;
  private readonly listObservedRings: () => ObservedRing[];

  private constructor(private readonly app: TestApp) {
    this.phone = app.phone;
    this.listObservedRings = recordRings(app.phone);
  }

  /** At 22:00, with the alarm saved. */
  static async createEvening(options: ScenarioOptions = {}): Promise<AlarmScenario> {
    return new AlarmScenario(await createTestApp({ alarm: {}, ...options }));
  }

  /** At 23:00, with the night started. */
  static async createNight(options: ScenarioOptions = {}): Promise<AlarmScenario> {
    const scenario = await AlarmScenario.createEvening(options);
    await scenario.startNight('23:00');
    return scenario;
  }

  get services(): Services {
    return this.app.services;
  }

  get controller(): AlarmController {
    return this.services.alarmController;
  }

  get rings(): ObservedRing[] {
    return this.listObservedRings();
  }

  getState(): AlarmControllerState {
    return this.controller.store.getState();
  }

  isNightActive(): boolean {
    return this.services.nightController.store.getState().night !== null;
  }

  /** Such as `06:41 tone`, `06:41:02 system` or `+1d 07:00 watch`. */
  listRings(): string[] {
    return this.rings.map(({ at, output }) => {
      const dayOffset = Math.floor((at - parseTime('18:00')) / DAY_MS);
      return `${dayOffset === 0 ? '' : `+${dayOffset}d `}${formatTime(at)} ${output}`;
    });
  }

  advanceTo(time: string, dayOffset = 0): Promise<void> {
    return this.phone.clock.advanceTo(parseTime(time, dayOffset));
  }

  launchApp(): Promise<void> {
    return this.app.launchApp();
  }

  async startNight(time: string): Promise<void> {
    await this.advanceTo(time);
    await this.services.nightController.startNight();
    await this.phone.clock.waitForIdle();
  }

  saveAlarm(changes: Partial<Alarm>): Promise<void> {
    return this.controller.saveAlarm({ ...this.getState().alarm, ...changes });
  }

  /** Advances to `endTime` and adds a health sample that ends then. */
  async deliverSample(stage: SleepStage, endTime: string): Promise<void> {
    await this.advanceTo(endTime);
    const endAt = parseTime(endTime);
    const startAt = endAt - SAMPLE_DURATION_MS;
    this.phone.health.addSamples([{ type: 'sleep', source: 'watch', stage, startAt, endAt }]);
    await this.advanceTo(endTime);
  }

  listStoredFirings(): Promise<AlarmFiring[]> {
    const night = { startAt: parseTime('22:00'), endAt: this.phone.clock.now() };
    return this.app.readDatabase((transaction) => listNightFirings(transaction, night));
  }

  async findNightEndAt(): Promise<Timestamp | null> {
    const night = await this.app.readDatabase((transaction) =>
      transaction.select().from(nightsTable).get(),
    );
    return night?.endAt ?? null;
  }
}
