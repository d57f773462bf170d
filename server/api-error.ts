const STATUS_CODES = {
  invalid_request: 400,
  not_found: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  invalid_signature: 422,
  invalid_environment: 422,
  invalid_bundle_id: 422,
  unknown_product: 422,
  unknown_transaction: 422,
  rate_limited: 429,
  internal_error: 500,
  app_store_unavailable: 503,
} as const;

type ApiErrorCode = keyof typeof STATUS_CODES;

/** The codes for errors that Fastify and its plugins raise. */
const FRAMEWORK_CODES: readonly ApiErrorCode[] = [
  'invalid_request',
  'body_too_large',
  'unsupported_media_type',
  'rate_limited',
];

export class ApiError extends Error {
  readonly statusCode: number;

  /** `reason` is logged and not sent. It must hold nothing from the request. */
  constructor(
    readonly code: ApiErrorCode,
    readonly reason?: string,
  ) {
    super(code);
    this.statusCode = STATUS_CODES[code];
  }
}

/** Drops the message of `error`, which can quote the request. */
export function convertToApiError(error: Error & { statusCode?: number }): ApiError {
  if (error instanceof ApiError) return error;
  const code = FRAMEWORK_CODES.find((candidate) => STATUS_CODES[candidate] === error.statusCode);
  if (code) return new ApiError(code);
  return new ApiError('internal_error', error.stack?.replace(error.message, ''));
}
