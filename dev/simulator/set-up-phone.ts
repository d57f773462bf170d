import type { HealthJournal } from './persistence/health-journal';
import { setWatchDead } from './watch-actions';
import { getZonedDate } from '../../src/domain/time/local-time';
import type { SimulatedPhone } from '../fakes/simulated-phone';
import { planHistory } from '../generators/generate-history';

const HEALTH_NIGHT_COUNT = 21;
const EVENING_BRIGHTNESS_PERCENT = 80;

/** The evening of somebody who has worn a watch to bed, and has just installed the app. */
export function setUpPhone(phone: SimulatedPhone, healthJournal: HealthJournal): void {
  const { timeZone } = phone.clock;
  const now = phone.clock.now();
  const lastWakeDate = getZonedDate(now, timeZone);
  for (const night of planHistory({ nightCount: HEALTH_NIGHT_COUNT, lastWakeDate, timeZone })) {
    healthJournal.addEntry({ night });
  }
  phone.home.changeDevice('lamp', { brightness: EVENING_BRIGHTNESS_PERCENT });
  setWatchDead(phone, false);
}
