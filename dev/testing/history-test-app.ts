import { createTestPhone, parseTime, type TestPhoneOptions } from './test-phone';
import { listEndedNights } from '../../src/database/repositories/night-repository';
import type { Night, NightEndReason } from '../../src/domain/sleep/night';
import { DataExporter } from '../../src/services/export/data-exporter';
import { HealthAccessMonitor } from '../../src/services/health/health-access-monitor';
import { HealthSync } from '../../src/services/health/health-sync';
import { HistoryImporter } from '../../src/services/history/history-importer';
import { readSleepDebt } from '../../src/services/history/history-queries';
import { NightRecorder } from '../../src/services/history/night-recorder';
import { ReportGenerator } from '../../src/services/reports/report-generator';
import { createServiceContext, type ServiceContext } from '../../src/services/service-context';
import type { NewHealthSample } from '../fakes/fake-health-store';
import type { SimulatedPhone } from '../fakes/simulated-phone';

interface HistoryServices extends ServiceContext {
  healthAccess: HealthAccessMonitor;
  healthSync: HealthSync;
  nightRecorder: NightRecorder;
  historyImporter: HistoryImporter;
  reportGenerator: ReportGenerator;
  dataExporter: DataExporter;
}

/** Only the services that turn health samples into nights, on a simulated phone. */
export class HistoryTestApp {
  private constructor(
    readonly phone: SimulatedPhone,
    public services: HistoryServices,
  ) {}

  static async launch(options?: TestPhoneOptions): Promise<HistoryTestApp> {
    const phone = await createTestPhone(options);
    return new HistoryTestApp(phone, await startServices(phone));
  }

  async relaunch(): Promise<void> {
    this.services = await startServices(this.phone);
  }

  /** Times are those of `parseTime`. */
  advanceTo(time: string, dayOffset = 0): Promise<void> {
    return this.phone.clock.advanceTo(parseTime(time, dayOffset));
  }

  /** Adds `samples` as one delivery, waits until the app has handled it and returns their ids. */
  async deliverSamples(samples: readonly NewHealthSample[]): Promise<string[]> {
    const ids = this.phone.health.addSamples(samples);
    await this.phone.clock.waitForIdle();
    return ids;
  }

  async deleteSamples(ids: readonly string[]): Promise<void> {
    this.phone.health.deleteSamples(ids);
    await this.phone.clock.waitForIdle();
  }

  /** Returns the night's id. */
  async startNight(): Promise<string> {
    const night = await this.services.nightRecorder.startNight({
      entitlement: 'active',
      isAway: false,
    });
    return night.id;
  }

  async endNight(reason: NightEndReason = 'user'): Promise<void> {
    const { clock, nightRecorder } = this.services;
    const night = await nightRecorder.findActiveNight();
    if (!night) throw new Error('No night is active.');
    await nightRecorder.endNight(night, {
      reason,
      at: reason === 'automatic' ? night.automaticEndAt : clock.now(),
    });
    await this.phone.clock.waitForIdle();
  }

  /** Starts a night at `startTime`, ends it at `endTime` and returns its id. */
  async trackNight(startTime: string, endTime: string, reason?: NightEndReason): Promise<string> {
    await this.advanceTo(startTime);
    const id = await this.startNight();
    await this.advanceTo(endTime);
    await this.endNight(reason);
    return id;
  }

  /** Oldest first, without the active night. */
  async listNights(): Promise<Night[]> {
    const nights = await this.services.database.read((transaction) =>
      listEndedNights(transaction, Number.MAX_SAFE_INTEGER),
    );
    return nights.reverse();
  }

  async readDebtMin(): Promise<number> {
    const { database, settings } = this.services;
    const { goalMin } = settings.getSettings();
    return (await database.read((transaction) => readSleepDebt(transaction, goalMin))).debtMin;
  }
}

async function startServices(phone: SimulatedPhone): Promise<HistoryServices> {
  const context = await createServiceContext(phone.launchProcess());
  const healthAccess = new HealthAccessMonitor(context);
  const healthSync = new HealthSync({ ...context, healthAccess });
  const nightRecorder = new NightRecorder({ ...context, healthSync });
  const historyImporter = new HistoryImporter({ ...context, healthSync });
  const reportGenerator = new ReportGenerator({ ...context, historyImporter, nightRecorder });
  const services = { healthAccess, nightRecorder, healthSync, historyImporter, reportGenerator };
  for (const service of Object.values(services)) await service.start();
  await phone.clock.waitForIdle();
  return { ...context, ...services, dataExporter: new DataExporter(context) };
}
