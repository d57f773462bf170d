import { createHypnogramScenario, createWatchScenario } from './create-scenarios';
import { findViolations } from './find-violations';
import { runScenario } from '../../dev/replay/run-scenario';
import type { Scenario } from '../../dev/replay/scenario';
import { runDatasetCommand } from '../staging/run-dataset-command';

runDatasetCommand('replay:dataset', async (nights) => {
  for (const night of nights) {
    await checkScenario(`${night.subjectId} hypnogram`, createHypnogramScenario(night));
    await checkScenario(`${night.subjectId} watch signals`, createWatchScenario(night));
  }
});

async function checkScenario(name: string, scenario: Scenario): Promise<void> {
  const startMs = performance.now();
  const result = await runScenario(scenario);
  const durationMs = Math.round(performance.now() - startMs);

  const violations = findViolations(scenario, result);
  const actionCount = result.actionLog.filter((entry) => entry.result === 'ok').length;
  if (actionCount === 0) violations.push('no recipe fired');
  if (violations.length > 0) process.exitCode = 1;
  console.log(
    `${name}: ${actionCount} actions, ${result.deviceWrites.length} writes, ${durationMs} ms, ` +
      (violations.join('; ') || 'no violation'),
  );
}
