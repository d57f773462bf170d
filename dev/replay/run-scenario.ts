import { applyEvent } from './apply-event';
import { type AlarmRing, type LiveStageChange, ReplayRecorder } from './replay-recorder';
import type { Scenario } from './scenario';
import { scheduleHealthSamples } from './schedule-health-samples';
import type { Transaction } from '../../src/database/database';
import { listActionLog } from '../../src/database/repositories/action-log-repository';
import { nightsTable } from '../../src/database/schema/nights';
import type { ActionLogEntry } from '../../src/domain/recipes/action-log';
import type { Night } from '../../src/domain/sleep/night';
import { sortByTime } from '../../src/domain/time/timestamp';
import type { ErrorCode } from '../../src/platform/error-reporter';
import { readSleepDebt } from '../../src/services/history/history-queries';
import type { DeviceWrite } from '../fakes/fake-home';
import { TestApp } from '../testing/test-app';
import { createTestPhone } from '../testing/test-phone';

interface StoredState {
  nights: Night[];
  debtMin: number;
  actionLog: ActionLogEntry[];
}

/** The state at the scenario's `endAt`. Each list is in time order. */
export interface ReplayResult extends StoredState {
  liveStages: LiveStageChange[];
  deviceWrites: DeviceWrite[];
  alarmFirings: AlarmRing[];
  hubSceneCount: { maximum: number; final: number };
  errorCodes: ErrorCode[];
}

export async function runScenario(scenario: Scenario): Promise<ReplayResult> {
  const phone = await createTestPhone({ startAt: scenario.startAt, timeZoneId: scenario.timeZone });
  const app = new TestApp(phone);
  const recorder = new ReplayRecorder(app);
  await setUpScenario(app, scenario);

  for (const event of sortByTime(scenario.events).filter(({ at }) => at <= scenario.endAt)) {
    await phone.clock.advanceTo(event.at);
    await applyEvent(app, event);
  }
  await phone.clock.advanceTo(scenario.endAt);

  return {
    ...(await app.readDatabase((transaction) => readStoredState(transaction, scenario))),
    liveStages: recorder.liveStages,
    deviceWrites: phone.home.writes,
    alarmFirings: sortByTime(recorder.listAlarmRings()),
    hubSceneCount: { maximum: phone.hub.maximumSceneCount, final: phone.hub.scenes.length },
    errorCodes: phone.errorReporter.reportedCodes,
  };
}

async function setUpScenario(app: TestApp, scenario: Scenario): Promise<void> {
  const { goalMin, hubScheduleEnabled, health, watch } = scenario;
  scheduleHealthSamples(app.phone.health, health);
  await app.installApp({
    ...scenario,
    settings: { goalMin, isHubScheduleEnabled: hubScheduleEnabled },
  });
  if (watch) {
    app.phone.watch.app.setSignals(watch, watch.deliveryIntervalSec);
    app.phone.watch.app.openApp();
  }
}

async function readStoredState(
  transaction: Transaction,
  { goalMin, endAt }: Scenario,
): Promise<StoredState> {
  const nights = await transaction.select().from(nightsTable).orderBy(nightsTable.startAt);
  const actionLog: ActionLogEntry[] = [];
  for (const { id } of nights) actionLog.push(...(await listActionLog(transaction, id, endAt)));
  const { debtMin } = await readSleepDebt(transaction, goalMin);
  return { nights, debtMin, actionLog: sortByTime(actionLog) };
}
