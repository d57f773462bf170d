/** A snake_case literal such as `health_sync_failed`. Never built from user data. */
export type ErrorCode = Lowercase<string>;

export interface ErrorReporter {
  /**
   * Sends `code` and the app version, and nothing else. A failed send is dropped.
   * `cause` never leaves the phone: only the dev entry and tests show it.
   */
  reportError(code: ErrorCode, cause?: unknown): void;
}
