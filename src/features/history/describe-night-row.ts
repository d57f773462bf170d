import { formatDuration, formatLongDuration } from '../../domain/format/duration-format';
import type { Formatter } from '../../domain/format/formatter';
import type { Night, NightState } from '../../domain/sleep/night';

const STATUS_LABELS: Record<NightState, string | null> = {
  active: 'In progress',
  processing: 'Waiting for your watch',
  complete: null,
  incomplete: 'Incomplete',
  nap: 'Nap',
};

interface NightRowDescription {
  title: string;
  subtitle: string;
  /** Why the night has no score. */
  status: string | null;
  spokenLabel: string;
}

export function describeNightRow(night: Night, formatter: Formatter): NightRowDescription {
  const { wakeDate, asleepMin, inBedMin, score, state } = night;
  const status = STATUS_LABELS[state];
  const hasSleep = asleepMin > 0;
  return {
    title: formatter.formatDate(wakeDate, 'short'),
    subtitle: hasSleep ? formatDuration(asleepMin) : `${formatDuration(inBedMin)} in bed`,
    status,
    spokenLabel: [
      formatter.formatDate(wakeDate, 'long'),
      hasSleep
        ? `${formatLongDuration(asleepMin)} asleep`
        : `${formatLongDuration(inBedMin)} in bed`,
      score === null ? status : `score ${score}`,
    ].join(', '),
  };
}
