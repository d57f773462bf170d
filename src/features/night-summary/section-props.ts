import type { TimeAxis } from './time-axis';
import type { NightSummary } from './use-night-summary';
import type { Formatter } from '../../domain/format/formatter';

export interface SectionProps {
  summary: NightSummary;
  axis: TimeAxis;
  /** Formats times in the zone where the night was slept. */
  formatter: Formatter;
}
