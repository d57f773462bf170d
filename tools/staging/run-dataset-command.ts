import path from 'node:path';

import { DatasetError } from './read-csv';
import { readDataset, type LabeledNight } from './read-dataset';

type DatasetCommand = (nights: LabeledNight[]) => void | Promise<void>;

/** Runs `command` on the dataset that the command line names. Invalid input exits with 1. */
export function runDatasetCommand(scriptName: string, command: DatasetCommand): void {
  Promise.resolve()
    .then(() => command(readDataset(parseDirectoryArgument(scriptName))))
    .catch((error: unknown) => {
      console.error(error instanceof DatasetError ? error.message : error);
      process.exitCode = 1;
    });
}

function parseDirectoryArgument(scriptName: string): string {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || directory.startsWith('-') || extraArguments.length > 0) {
    throw new DatasetError(`Usage: npm run ${scriptName} -- DIRECTORY`);
  }
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '', directory);
}
