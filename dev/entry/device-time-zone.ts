import { getCalendars } from 'expo-localization';

import type { TimeZone } from '../../src/domain/time/local-time';

export function getDeviceTimeZone(): TimeZone {
  return {
    id: getCalendars()[0].timeZone ?? 'UTC',
    getUtcOffsetMin: (at) => -new Date(at).getTimezoneOffset(),
  };
}
