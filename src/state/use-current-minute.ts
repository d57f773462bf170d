import { useEffect, useState } from 'react';

import { useServices } from './use-services';
import { MINUTE_MS } from '../domain/time/duration';
import type { Timestamp } from '../domain/time/timestamp';

/** Returns the start of the current minute, and renders once when it changes. */
export function useCurrentMinute(): Timestamp {
  const { clock } = useServices();
  const [minuteStartAt, setMinuteStartAt] = useState(() => getMinuteStart(clock.now()));

  useEffect(() => {
    let cancelTimer: () => void;
    const updateMinute = (): void => {
      const startAt = getMinuteStart(clock.now());
      setMinuteStartAt(startAt);
      cancelTimer = clock.scheduleAt(startAt + MINUTE_MS, updateMinute);
    };
    updateMinute();
    return () => cancelTimer();
  }, [clock]);

  return minuteStartAt;
}

function getMinuteStart(at: Timestamp): Timestamp {
  return at - (at % MINUTE_MS);
}
