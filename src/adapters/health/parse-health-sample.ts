import {
  BIOMETRIC_TYPES,
  type HealthSample,
  type SleepSample,
} from '../../domain/sleep/health-samples';

/** Indexed by the raw value of `HKCategoryValueSleepAnalysis`. */
const STAGES_BY_VALUE: readonly SleepSample['stage'][] = [
  'inBed',
  'asleepUnspecified',
  'awake',
  'core',
  'deep',
  'rem',
];

const APPLE_BUNDLE_ID_PREFIX = 'com.apple.';
const WATCH_PRODUCT_TYPE_PREFIX = 'Watch';

/**
 * Returns `null` for a malformed payload. An import passes over 50,000 samples through here, so it
 * checks the fields directly and not with a joi schema.
 */
export function parseHealthSample(payload: unknown): HealthSample | null {
  if (typeof payload !== 'object' || payload === null) return null;
  const { id, type, startAt, endAt, value, sourceBundleId, sourceProductType } = payload as Record<
    string,
    unknown
  >;
  if (typeof id !== 'string' || typeof value !== 'number') return null;
  if (typeof startAt !== 'number' || typeof endAt !== 'number' || endAt < startAt) return null;

  if (type === 'sleep') {
    const stage = STAGES_BY_VALUE[value];
    const source = classifySource(String(sourceBundleId), String(sourceProductType));
    return stage ? { type, id, startAt, endAt, stage, source } : null;
  }
  const biometricType = BIOMETRIC_TYPES.find((knownType) => knownType === type);
  return biometricType && value > 0 ? { type: biometricType, id, startAt, endAt, value } : null;
}

/** A third-party watch app has a watch's product type too, so the bundle id decides first. */
function classifySource(bundleId: string, productType: string): SleepSample['source'] {
  if (!bundleId.startsWith(APPLE_BUNDLE_ID_PREFIX)) return 'other';
  return productType.startsWith(WATCH_PRODUCT_TYPE_PREFIX) ? 'watch' : 'phone';
}
