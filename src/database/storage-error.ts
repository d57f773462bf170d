/** A transaction failed and was rolled back. */
export class StorageError extends Error {
  readonly code: 'storage_full' | 'storage_failed';

  constructor(cause: unknown) {
    const rootMessage = getRootMessage(cause);
    super(`Database transaction was rolled back: ${rootMessage}`, { cause });
    this.name = 'StorageError';
    this.code = rootMessage.includes('disk is full') ? 'storage_full' : 'storage_failed';
  }
}

/** Drizzle wraps SQLite's error in its own. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootMessage(error.cause);
}
