/** Prints the result of a check. A violation makes the process exit with 1. */
export function reportViolations(violations: readonly string[], successMessage: string): void {
  if (violations.length === 0) {
    console.log(successMessage);
    return;
  }
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
