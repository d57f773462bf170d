import { Mutex } from 'async-mutex';

/**
 * Wraps `task` so that its runs never overlap, and all calls made during one run share the next.
 * A call settles with the first run that starts after it.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
