import { createNanoEvents } from 'nanoevents';

import type { ErrorCode, ErrorReporter } from '../../src/platform/error-reporter';

export class FakeErrorReporter implements ErrorReporter {
  readonly events = createNanoEvents<{ report: (code: ErrorCode, cause: unknown) => void }>();
  readonly reportedCodes: ErrorCode[] = [];

  reportError(code: ErrorCode, cause?: unknown): void {
    this.reportedCodes.push(code);
    this.events.emit('report', code, cause);
  }
}
