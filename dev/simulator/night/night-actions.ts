import { getFirstStart, parseSampleFile } from './parse-sample-file';
import { planGeneratedNight, planSampleFile } from './playback-plan';
import type { SleepStage } from '../../../src/domain/sleep/stages';
import { EPOCH_MS } from '../../../src/domain/staging/epoch';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/duration';
import {
  addDays,
  getMinuteOfDay,
  getZonedDate,
  resolveLocalTime,
} from '../../../src/domain/time/local-time';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import type { TextFile } from '../../fakes/fake-file-sharer';
import type { VirtualClock } from '../../fakes/virtual-clock';
import { openOnboardedApp } from '../set-up-app';
import type { Simulator } from '../simulator';

const BEDTIME_MINUTE = 22 * 60 + 30;
/** A night that is played between these times waits for the evening. */
const DAYTIME = { startMinute: 4 * 60, endMinute: 21 * 60 };
const TIME_IN_BED_WITHOUT_ALARM_MS = 8 * HOUR_MS;
/** The sleeper would sleep past the alarm's target, so that it is the alarm that wakes them. */
const OVERSLEEP_MS = 12 * MINUTE_MS;

/** Plays a generated night from now until the alarm. */
export async function playGeneratedNight(simulator: Simulator): Promise<void> {
  const { phone, player, session } = simulator;
  if (!simulator.isNightActive() && isDaytime(phone.clock)) await skipToBedtime(simulator);
  await startNightIfNeeded(simulator);

  const bedtimeAt = phone.clock.now();
  const targetAt = session.services.alarmController.store.getState().nightWindow?.targetAt;
  const wakeAt =
    targetAt === undefined
      ? bedtimeAt + TIME_IN_BED_WITHOUT_ALARM_MS
      : Math.max(targetAt, bedtimeAt) + OVERSLEEP_MS;
  player.loadPlan(planGeneratedNight({ seed: Math.floor(bedtimeAt / HOUR_MS), bedtimeAt, wakeAt }));
  player.resumePlayback();
}

/** Skips to the morning after a night that only the watch recorded. */
export async function sleepWithoutStart(simulator: Simulator): Promise<void> {
  const { healthJournal, phone, session } = simulator;
  if (simulator.isNightActive()) throw new Error('End the night first.');
  await openOnboardedApp(session);
  await phone.lockPhone();
  await skipToBedtime(simulator);

  const bedtimeAt = phone.clock.now();
  const wakeAt = bedtimeAt + TIME_IN_BED_WITHOUT_ALARM_MS;
  await skipTo(simulator, wakeAt + HOUR_MS);
  healthJournal.addEntry({ night: { seed: Math.floor(bedtimeAt / HOUR_MS), bedtimeAt, wakeAt } });
  await session.openApp();
}

/** Rejects, and changes nothing, when the file is invalid. */
export async function playSampleFile(simulator: Simulator, file: TextFile): Promise<void> {
  const { phone, player } = simulator;
  const samples = parseSampleFile(file.text, phone.clock.now(), phone.clock.timeZone);
  if (samples.isErr()) throw new Error(`${file.name}: ${samples.error}`);

  player.loadPlan(null);
  await skipTo(simulator, getFirstStart(samples.value));
  await startNightIfNeeded(simulator);
  player.loadPlan(planSampleFile(file.name, samples.value));
  player.resumePlayback();
}

/** Adds a sample that ends now. Playback pauses, or the next estimate would replace it unseen. */
export async function injectStage(simulator: Simulator, stage: SleepStage): Promise<void> {
  const { healthJournal, phone, player } = simulator;
  if (player.plan) player.pausePlayback();
  await startNightIfNeeded(simulator);
  // On a held clock the sample would otherwise end at Start, where it is not an observation.
  await phone.clock.advanceBy(SECOND_MS);
  const endAt = phone.clock.now();
  healthJournal.addEntry({
    samples: [{ type: 'sleep', stage, source: 'watch', startAt: endAt - EPOCH_MS, endAt }],
  });
  await phone.clock.waitForIdle();
}

export function skipToBedtime(simulator: Simulator): Promise<void> {
  const { clock } = simulator.phone;
  const today = getZonedDate(clock.now(), clock.timeZone);
  const resolveBedtime = (dayCount: number): Timestamp =>
    resolveLocalTime(addDays(today, dayCount), BEDTIME_MINUTE, clock.timeZone);
  return skipTo(simulator, resolveBedtime(resolveBedtime(0) > clock.now() ? 0 : 1));
}

/** Also stops an alarm that rang on the way, which would otherwise still be ringing. */
async function skipTo(simulator: Simulator, at: Timestamp): Promise<void> {
  await simulator.moveClock(at);
  simulator.phone.alarms.stopRinging();
  await simulator.phone.clock.waitForIdle();
}

/** During a night, a locked phone stays locked. */
async function startNightIfNeeded(simulator: Simulator): Promise<void> {
  if (simulator.isNightActive()) return;
  await openOnboardedApp(simulator.session);
  await simulator.session.services.nightController.startNight();
}

function isDaytime(clock: VirtualClock): boolean {
  const minute = getMinuteOfDay(clock.now(), clock.timeZone.getUtcOffsetMin(clock.now()));
  return minute >= DAYTIME.startMinute && minute < DAYTIME.endMinute;
}
