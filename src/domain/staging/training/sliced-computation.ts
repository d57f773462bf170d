/** A long computation that yields every few milliseconds, so that its caller can pause it. */
export type SlicedComputation<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(computation: SlicedComputation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}

export async function runInSlices<Result>(
  computation: SlicedComputation<Result>,
  pause: () => Promise<void>,
): Promise<Result> {
  let step = computation.next();
  while (!step.done) {
    await pause();
    step = computation.next();
  }
  return step.value;
}
