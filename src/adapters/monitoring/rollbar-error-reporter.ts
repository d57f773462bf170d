import { Client } from 'rollbar-react-native';

import { SECOND_MS } from '../../domain/time/duration';
import type { ErrorReporter } from '../../platform/error-reporter';

const FATAL_SEND_TIMEOUT_MS = 2 * SECOND_MS;

interface MonitoringOptions {
  /** A `post_client_item` token. Without one, nothing is sent. */
  accessToken: string | undefined;
  appVersion: string;
  /** Replaces Rollbar's item endpoint. */
  endpoint?: string;
}

/**
 * Also reports fatal JavaScript errors, so call it once, before the app renders.
 *
 * `Client` starts Rollbar's native crash reporter whenever that module is linked. It sends stacks
 * and device details, so package.json excludes it from autolinking.
 */
export function createRollbarErrorReporter({
  accessToken,
  appVersion,
  endpoint,
}: MonitoringOptions): ErrorReporter {
  if (!accessToken) return { reportError: () => undefined };

  const client = new Client({
    accessToken,
    endpoint,
    codeVersion: appVersion,
    autoInstrument: false,
    captureIp: false,
    captureDeviceInfo: false,
    // Rollbar's own handlers would send the error's message and stack.
    captureUncaught: false,
    captureUnhandledRejections: false,
    includeItemsInTelemetry: false,
  });
  reportFatalErrors(client);

  // A fault can repeat all night, and the times of those reports would reveal when the user slept.
  const reportedCodes = new Set<string>();
  return {
    reportError: (code) => {
      if (reportedCodes.has(code)) return;
      reportedCodes.add(code);
      client.error(code);
    },
  };
}

function reportFatalErrors(client: Client): void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (!isFatal) {
      previousHandler(error, isFatal);
      return;
    }
    // React Native's handler terminates the process, so the report goes first.
    void sendFatalError(client).then(() => previousHandler(error, isFatal));
  });
}

function sendFatalError(client: Client): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FATAL_SEND_TIMEOUT_MS);
    client.critical('fatal_javascript_error', undefined, () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
