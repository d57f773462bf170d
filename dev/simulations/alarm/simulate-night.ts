import { answerAlarm, listRingingControls } from './answer-alarm';
import { type ArrangedNight, arrangeNight } from './arrange-night';
import { planFaults } from './faults';
import { getBackupDelayMs, SNOOZE_MIN } from '../../../src/domain/alarm/alarm';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/duration';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import { Random } from '../../generators/random';
import { type ObservedRing, recordRings } from '../../testing/record-rings';
import type { NightResult } from '../run-simulation';

const STEP_MS = MINUTE_MS / 2;
const MORNING_LENGTH_MS = HOUR_MS;

/** Runs one night and the following days. The same seed gives the same night. */
export async function simulateNight(seed: number): Promise<NightResult> {
  const random = new Random(seed);
  const night = await arrangeNight(random);
  const { app, alarm, targetAt, laterTargetsAt } = night;
  const listRings = recordRings(app.phone);

  const violations = await runMorning(night, listRings, random);
  if (random.nextBoolean(0.8)) app.phone.terminateApp();
  await app.phone.clock.advanceTo(Math.max(...laterTargetsAt) + MORNING_LENGTH_MS);

  const rings = listRings();
  for (const laterTargetAt of laterTargetsAt) {
    const dueAt = laterTargetAt + getBackupDelayMs(alarm);
    if (!hasPhoneRing(rings, dueAt)) violations.push(describeViolation('missed alarm', dueAt));
  }
  for (const { at } of rings) {
    const isInMorning = [targetAt, ...laterTargetsAt].some(
      (target) => at >= target - alarm.windowMin * MINUTE_MS && at < target + 2 * MORNING_LENGTH_MS,
    );
    if (!isInMorning) violations.push(describeViolation('ring before its window', at));
  }
  const [ring] = rings;
  const firstRing = ring ? `${ring.at < targetAt ? 'early' : 'on time'} ${ring.output}` : 'none';
  return { violations, outcome: `First ring ${firstRing}` };
}

/** Applies the faults and answers the alarm until it is stopped. Returns the missed rings. */
async function runMorning(
  { app, alarm, targetAt }: ArrangedNight,
  listRings: () => ObservedRing[],
  random: Random,
): Promise<string[]> {
  const { clock } = app.phone;
  const faults = planFaults(app, targetAt, random);
  const delayMs = getBackupDelayMs(alarm);
  const answerProbability = random.pickItem([0.02, 0.1, 0.4]);
  const windowStartAt = targetAt - alarm.windowMin * MINUTE_MS;
  let snoozedAt: Timestamp | null = null;

  for (let at = windowStartAt; at < targetAt + MORNING_LENGTH_MS; at += STEP_MS) {
    for (const fault of faults.splice(0, faults.filter((fault) => fault.at <= at).length)) {
      await clock.advanceTo(fault.at);
      await fault.applyFault();
    }
    await clock.advanceTo(at);

    if (snoozedAt === null && at === targetAt + delayMs && !hasPhoneRing(listRings(), at)) {
      return [describeViolation('missed alarm', at)];
    }
    if (snoozedAt !== null && at === snoozedAt + SNOOZE_MIN * MINUTE_MS + delayMs) {
      const hasRungAgain = (listRings().at(-1)?.at ?? 0) > snoozedAt;
      const isStillRinging = listRingingControls(app).length > 0;
      if (!hasRungAgain && !isStillRinging) return [describeViolation('missed snooze', at)];
    }

    const answer = random.nextBoolean(answerProbability) ? answerAlarm(app, random) : null;
    if (answer === 'stop') break;
    if (answer === 'snooze') snoozedAt = at;
  }
  await clock.waitForIdle();
  return [];
}

function hasPhoneRing(rings: readonly ObservedRing[], dueAt: Timestamp): boolean {
  return rings.some(({ at, output }) => at === dueAt && output !== 'watch');
}

function describeViolation(problem: string, at: Timestamp): string {
  return `${problem} at ${new Date(at).toISOString()}`;
}
