import { INITIAL_TEMPERATURE, RECIPES } from './bedroom';
import { listRecipes } from '../../../src/database/repositories/recipe-repository';
import { nightsTable } from '../../../src/database/schema/nights';
import { actionLogTable } from '../../../src/database/schema/recipes';
import { calculateSum } from '../../../src/domain/math/statistics';
import type { ActionLogEntry } from '../../../src/domain/recipes/action-log';
import type { RecipeInput } from '../../../src/domain/recipes/recipe';
import type { StageSegment } from '../../../src/domain/sleep/health-samples';
import { isAsleep } from '../../../src/domain/sleep/stages';
import { MINUTE_MS } from '../../../src/domain/time/duration';
import type { DeviceWrite } from '../../fakes/fake-home';
import type { TestApp } from '../../testing/test-app';

/** Longer than the recipes' transition, and shorter than their cooldown. */
const MAX_ACTION_DURATION_MS = 6 * MINUTE_MS;

export async function findViolations(
  app: TestApp,
  segments: readonly StageSegment[],
  committedLogIds: ReadonlySet<string>,
): Promise<string[]> {
  const { errorReporter, home, hub } = app.phone;
  const { nights, log, recipes } = await app.readDatabase(async (transaction) => ({
    nights: await transaction.select().from(nightsTable),
    log: await transaction.select().from(actionLogTable),
    recipes: await listRecipes(transaction),
  }));
  const [night] = nights;
  const asleepMs = calculateSum(
    segments.filter(({ stage }) => isAsleep(stage)).map(({ startAt, endAt }) => endAt - startAt),
  );
  const recipeWrites = home.writes.filter(
    ({ origin, at }) => origin === 'app' && at < (night?.endAt ?? 0),
  );

  const checks = {
    'exactly one night': nights.length === 1,
    'a complete night with all its sleep':
      night?.state === 'complete' && Math.abs(night.asleepMin - asleepMs / MINUTE_MS) <= 1,
    'each recipe once, with its actions': describeRecipes(recipes) === describeRecipes(RECIPES),
    'each committed log row': [...committedLogIds].every((id) => log.some((row) => row.id === id)),
    'a log row for each write': recipeWrites.every((write) =>
      log.some((row) => isWriteOfRow(write, row)),
    ),
    'no duplicate log row': !log.some((row) => log.some((other) => isDuplicateRow(row, other))),
    'no hub scene': hub.scenes.length === 0,
    'a restored thermostat': home.getDevice('thermostat').state.targetTemp === INITIAL_TEMPERATURE,
    'no reported error': errorReporter.reportedCodes.length === 0,
  };
  return Object.entries(checks).flatMap(([name, isMet]) => (isMet ? [] : `expected ${name}`));
}

function describeRecipes(recipes: readonly RecipeInput[]): string {
  return recipes.map(({ name, actions }) => `${name}:${actions.length}`).join();
}

function isWriteOfRow(write: DeviceWrite, row: ActionLogEntry): boolean {
  const delayMs = write.at - row.at;
  return row.deviceId === write.deviceId && delayMs >= 0 && delayMs <= MAX_ACTION_DURATION_MS;
}

/** The hub may finish an action that a crash interrupted, which rightly makes a second row. */
function isDuplicateRow(row: ActionLogEntry, other: ActionLogEntry): boolean {
  const isSameAction = row.recipeId === other.recipeId && row.deviceId === other.deviceId;
  const isSameOrigin = (row.result === 'scheduled') === (other.result === 'scheduled');
  return (
    row.id !== other.id &&
    isSameAction &&
    isSameOrigin &&
    Math.abs(row.at - other.at) < MAX_ACTION_DURATION_MS
  );
}
