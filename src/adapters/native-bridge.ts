import type Joi from 'joi';
import { err, ok, Result } from 'neverthrow';

import { captureErrors } from './capture-errors';
import type {
  JsonText,
  ModuleEvent,
  SleepHomeModule,
} from '../../modules/sleep-home/sleep-home-module';
import type { ErrorCode, ErrorReporter } from '../platform/error-reporter';
import type { PlatformError, PlatformResult, Unsubscribe } from '../platform/platform-result';

/** Swift omits a key whose value is nil, so such a key is `optional` with a default. */
const VALIDATION_OPTIONS: Joi.ValidationOptions = { presence: 'required', convert: false };

const parseJson = Result.fromThrowable((json: JsonText): unknown => JSON.parse(json));

export interface NativeDependencies {
  nativeModule: SleepHomeModule;
  errorReporter: ErrorReporter;
}

type EventListeners = Partial<Record<ModuleEvent, (payload: unknown) => void>>;

/** Receives one adapter's payloads from Swift. A malformed one is reported as `errorCode`. */
export class NativeBridge {
  constructor(
    private readonly dependencies: NativeDependencies,
    private readonly errorCode: ErrorCode,
  ) {}

  async runQuery<T>(schema: Joi.Schema<T>, query: () => Promise<JsonText>): PlatformResult<T> {
    return (await captureErrors(query))
      .andThen((json) => parseJson(json).mapErr((error) => this.reportInvalidPayload(error)))
      .andThen((payload) => this.validatePayload(schema, payload));
  }

  validatePayload<T>(schema: Joi.Schema<T>, payload: unknown): Result<T, PlatformError> {
    const validation = schema.validate(payload, VALIDATION_OPTIONS);
    return validation.error
      ? err(this.reportInvalidPayload(validation.error))
      : ok(validation.value);
  }

  reportInvalidPayload(cause?: unknown): PlatformError {
    this.dependencies.errorReporter.reportError(this.errorCode, cause);
    return { code: 'invalid_payload' };
  }

  addListeners(listeners: EventListeners): Unsubscribe {
    const subscriptions = Object.entries(listeners).map(([event, listener]) =>
      this.dependencies.nativeModule.addListener(event as ModuleEvent, listener),
    );
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }
}
