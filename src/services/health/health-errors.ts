import type { ErrorReporter } from '../../platform/error-reporter';
import type { PlatformError } from '../../platform/platform-result';

/** Access has not been requested yet, or the phone has no health store. */
export function isAccessError({ code }: PlatformError): boolean {
  return code === 'denied' || code === 'unavailable';
}

/** A locked phone and missing access are everyday conditions, so they are not reported. */
export function reportHealthError(errorReporter: ErrorReporter, error: PlatformError): void {
  if (error.code === 'locked' || isAccessError(error)) return;
  errorReporter.reportError('health_query_failed', error);
}
