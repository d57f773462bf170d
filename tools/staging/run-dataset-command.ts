import path from 'node:path';

import { DatasetError } from './read-csv';
import { readDataset, type LabeledNight } from './read-dataset';

/** Runs `command` on the dataset that the command line names. Invalid input exits with 1. */
export function runDatasetCommand(
  scriptName: string,
  command: (nights: LabeledNight[]) => void,
): void {
  const [directory, ...extraArguments] = process.argv.slice(2);
  try {
    if (!directory || directory.startsWith('-') || extraArguments.length > 0) {
      throw new DatasetError(`Usage: npm run ${scriptName} -- DIRECTORY`);
    }
    // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
    command(readDataset(path.resolve(process.env.INIT_CWD ?? '', directory)));
  } catch (error) {
    if (!(error instanceof DatasetError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
