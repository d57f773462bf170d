import { useEffect, useState } from 'react';

import { useServices } from './use-services';
import { MINUTE_MS } from '../domain/time/duration';
import type { Timestamp } from '../domain/time/timestamp';

/** Returns the start of the current minute, and renders once when it changes. */
export function useCurrentMinute(): Timestamp {
  const { clock } = useServices();
  const [minuteStartAt, setMinuteStartAt] = useState(() => getMinuteStart(clock.now()));

  useEffect(
    () =>
      clock.scheduleAt(minuteStartAt + MINUTE_MS, () =>
        setMinuteStartAt(getMinuteStart(clock.now())),
      ),
    [clock, minuteStartAt],
  );

  return minuteStartAt;
}

function getMinuteStart(at: Timestamp): Timestamp {
  return at - (at % MINUTE_MS);
}
