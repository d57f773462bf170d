/** Keeps a statement far below SQLite's parameter limit, and building it off the frame budget. */
const ROWS_PER_STATEMENT = 200;

export function splitIntoBatches<T>(rows: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}
