import type { PlatformResult, Unsubscribe } from './platform-result';
import type { HealthSample, HealthSampleType } from '../domain/sleep/health-samples';
import type { Interval, Timestamp } from '../domain/time/timestamp';

export interface HealthChanges {
  samples: HealthSample[];
  deletedIds: string[];
  /** Opaque. Store it only together with the changes that it covers. */
  anchor: string;
  /** The page was full: query again with `anchor`. */
  hasMore: boolean;
}

/** A denied read returns no samples. Queries fail with `locked` while the phone is locked. */
export interface HealthStore {
  requestAccess(): PlatformResult;
  /** Returns the samples that overlap `interval`, in no defined order. */
  querySamples(
    interval: Interval,
    types: readonly HealthSampleType[],
    limitPerType?: number,
  ): PlatformResult<HealthSample[]>;
  /** Returns one page of the changes since `anchor` among samples that end after `sinceAt`. */
  queryChanges(
    type: HealthSampleType,
    anchor: string | null,
    sinceAt: Timestamp,
  ): PlatformResult<HealthChanges>;
  /** Reports that samples of `type` were added or deleted. */
  subscribe(listener: (type: HealthSampleType) => void): Unsubscribe;
}
