import type { RecipeInput } from './recipe';
import { canRecipeFire, detectTriggers, INITIAL_TRIGGER_STATE } from './recipe-triggers';
import type { StageSegment } from '../sleep/health-samples';
import { EPOCH_MS } from '../staging/epoch';
import type { Timestamp } from '../time/timestamp';

/**
 * Lists when `recipe` would have fired on a past night, had the live estimates matched `segments`.
 * `wakeWindowStartAt` is when the alarm's window opens on that morning, or `null` without one.
 */
export function listFiringTimes(
  recipe: Pick<RecipeInput, 'triggerStage' | 'actions'>,
  segments: readonly StageSegment[],
  wakeWindowStartAt: Timestamp | null,
): Timestamp[] {
  if (recipe.triggerStage === 'wake_window')
    return wakeWindowStartAt === null ? [] : [wakeWindowStartAt];

  const firingTimes: Timestamp[] = [];
  let triggerState = INITIAL_TRIGGER_STATE;
  for (const { stage, startAt, endAt } of segments) {
    for (let at = startAt; at < endAt; at += EPOCH_MS) {
      const { state, triggers } = detectTriggers(triggerState, {
        stage,
        source: 'estimate',
        observedAt: at,
        stageStartAt: startAt,
      });
      triggerState = state;
      const isTriggered = triggers.includes(recipe.triggerStage);
      if (isTriggered && canRecipeFire(recipe, firingTimes.at(-1) ?? null, at))
        firingTimes.push(at);
    }
  }
  return firingTimes;
}
