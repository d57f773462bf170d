/** Milliseconds since the Unix epoch. Names of this type end in `At`, or are `at` or `now`. */
export type Timestamp = number;

/** The half-open interval `[startAt, endAt)`. */
export interface Interval {
  startAt: Timestamp;
  endAt: Timestamp;
}
