import Joi from 'joi';

import { simulateNight } from './simulate-night';

const DEFAULT_NIGHT_COUNT = 1000;

function parseArgument(name: string, text: string | undefined, defaultValue: number): number {
  return Joi.attempt(text, Joi.number().integer().min(1).default(defaultValue).label(name));
}

async function runSimulation(): Promise<void> {
  const nightCount = parseArgument('NIGHT_COUNT', process.argv[2], DEFAULT_NIGHT_COUNT);
  const firstSeed = parseArgument('FIRST_SEED', process.argv[3], 1);
  const firstRingCounts = new Map<string, number>();
  let violationCount = 0;

  for (let seed = firstSeed; seed < firstSeed + nightCount; seed += 1) {
    const { violations, firstRing } = await simulateNight(seed);
    for (const violation of violations) console.error(`Seed ${seed}: ${violation}`);
    violationCount += violations.length;
    firstRingCounts.set(firstRing, (firstRingCounts.get(firstRing) ?? 0) + 1);
  }

  for (const [firstRing, count] of [...firstRingCounts].sort()) {
    console.log(`First ring ${firstRing}: ${count}`);
  }
  console.log(`Nights: ${nightCount}. Violations: ${violationCount}.`);
  process.exitCode = violationCount === 0 ? 0 : 1;
}

// Stays set if the simulation waits forever for a terminated process and Node exits.
process.exitCode = 1;
runSimulation().catch((error: unknown) =>
  console.error(Joi.isError(error) ? error.message : error),
);
