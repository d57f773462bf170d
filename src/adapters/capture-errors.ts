import { err, ok } from 'neverthrow';

import { PLATFORM_ERROR_CODES, type PlatformResult } from '../platform/platform-result';

/** Converts a rejection to an error result. An error without a known `code` is `failed`. */
export async function captureErrors<T>(operation: () => T | Promise<T>): PlatformResult<T> {
  try {
    return ok(await operation());
  } catch (error) {
    const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
    return err({ code: PLATFORM_ERROR_CODES.find((knownCode) => knownCode === code) ?? 'failed' });
  }
}
