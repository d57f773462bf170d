import type { ActionLogEntry } from '../../domain/recipes/action-log';

const PREVIEW_ROW_COUNT = 5;
const MAX_PROMOTED_PROBLEM_COUNT = 2;

export function isProblemEntry({ result }: ActionLogEntry): boolean {
  return result === 'unreachable' || result === 'failed';
}

/** The first rows of the log, in time order. A late problem displaces one, so that it is seen. */
export function selectLogPreview(entries: readonly ActionLogEntry[]): ActionLogEntry[] {
  const problems = entries.filter(isProblemEntry).slice(0, MAX_PROMOTED_PROBLEM_COUNT);
  const selectedEntries = [...new Set([...problems, ...entries])].slice(0, PREVIEW_ROW_COUNT);
  return entries.filter((entry) => selectedEntries.includes(entry));
}
