import type { Result } from 'neverthrow';

export const PLATFORM_ERROR_CODES = [
  /** The accessory, the watch or the server cannot be reached. */
  'unreachable',
  'denied',
  'timeout',
  /** The health store is encrypted because the phone is locked. */
  'locked',
  /** HomeKit refused a call because the app is in the background. */
  'background',
  'not_found',
  /** A system limit, such as a home's 100 scenes. */
  'limit_reached',
  /** The phone lacks the feature, or the home lacks a hub. */
  'unavailable',
  /** A native payload failed validation. */
  'invalid_payload',
  'failed',
] as const;

export type PlatformErrorCode = (typeof PLATFORM_ERROR_CODES)[number];

export interface PlatformError {
  code: PlatformErrorCode;
}

/** The promise never rejects. */
export type PlatformResult<T = void> = Promise<Result<T, PlatformError>>;

export type Unsubscribe = () => void;
