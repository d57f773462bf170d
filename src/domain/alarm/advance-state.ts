import { applyResponse } from './alarm-response';
import { type AlarmContext, type AlarmState, getTimeoutAt } from './alarm-state';
import {
  applyTimeZoneChange,
  finishOccurrence,
  SAME_MORNING_MS,
  scheduleOccurrence,
} from './occurrence';
import { startDuePhoneRing } from './ring';
import type { AlarmResponse } from './system-alarm';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

/** A stored time that is further ahead than this means that the phone's clock was set back. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface AlarmEnvironment {
  responses: readonly AlarmResponse[];
  isSystemAlerting: boolean;
  /** Whether iOS holds a system alarm or notification, which rings without the app. */
  isScheduled: boolean;
  isNightActive: boolean;
}

/**
 * Brings `state` up to `context.now`, however long JavaScript did not run: the rings that were
 * due, the responses that Swift recorded, and the mornings that nobody answered.
 */
export function advanceState(
  state: AlarmState,
  environment: AlarmEnvironment,
  context: AlarmContext,
): AlarmState {
  const { alarm, now } = context;
  const responses = environment.responses.filter(({ at }) => at <= now + MAX_CLOCK_SKEW_MS);
  const armedAt = state.occurrence?.armedAt ?? now;
  const hasSystemRung = environment.isSystemAlerting || responses.some(({ at }) => at > armedAt);

  let nextState =
    armedAt > now + MAX_CLOCK_SKEW_MS
      ? scheduleOccurrence({ ...state, stoppedAt: null }, { armedAt: now, previous: null }, context)
      : applyTimeZoneChange(state, { ...environment, hasSystemRung }, context);
  for (const response of responses) {
    nextState = expireOccurrences(nextState, response.at - SAME_MORNING_MS, environment, context);
    nextState = applyResponse(startDuePhoneRing(nextState, alarm, response.at), response, context);
  }
  return startDuePhoneRing(expireOccurrences(nextState, now, environment, context), alarm, now);
}

function expireOccurrences(
  state: AlarmState,
  untilAt: Timestamp,
  { isScheduled }: AlarmEnvironment,
  context: AlarmContext,
): AlarmState {
  let nextState = state;
  while (nextState.occurrence) {
    const timeoutAt = getTimeoutAt(nextState.occurrence, context.alarm);
    if (timeoutAt > untilAt) break;
    if (isScheduled) nextState = startDuePhoneRing(nextState, context.alarm, timeoutAt);
    nextState = finishOccurrence(nextState, timeoutAt, context);
  }
  return nextState;
}
