import Joi from 'joi';

const DEFAULT_NIGHT_COUNT = 1000;

export interface NightResult {
  violations: string[];
  /** A category that the summary counts, to show what the seeds covered. */
  outcome: string;
}

type SimulateNight = (seed: number) => Promise<NightResult>;

/** Runs the seeds that the command line selects: `[NIGHT_COUNT] [FIRST_SEED]`. */
export function runSimulation(simulateNight: SimulateNight): void {
  // Stays set if the simulation waits forever for a terminated process and Node exits.
  process.exitCode = 1;
  simulateNights(simulateNight).catch((error: unknown) =>
    console.error(Joi.isError(error) ? error.message : error),
  );
}

async function simulateNights(simulateNight: SimulateNight): Promise<void> {
  const nightCount = parseArgument('NIGHT_COUNT', process.argv[2], DEFAULT_NIGHT_COUNT);
  const firstSeed = parseArgument('FIRST_SEED', process.argv[3], 1);
  const outcomeCounts = new Map<string, number>();
  let violationCount = 0;

  for (let seed = firstSeed; seed < firstSeed + nightCount; seed += 1) {
    const { violations, outcome } = await simulateNight(seed);
    for (const violation of violations) console.error(`Seed ${seed}: ${violation}`);
    violationCount += violations.length;
    outcomeCounts.set(outcome, (outcomeCounts.get(outcome) ?? 0) + 1);
  }

  for (const [outcome, count] of [...outcomeCounts].sort()) console.log(`${outcome}: ${count}`);
  console.log(`Nights: ${nightCount}. Violations: ${violationCount}.`);
  process.exitCode = violationCount === 0 ? 0 : 1;
}

function parseArgument(name: string, text: string | undefined, defaultValue: number): number {
  return Joi.attempt(text, Joi.number().integer().min(1).default(defaultValue).label(name));
}
