import type { Entitlement } from '../../src/domain/subscription/entitlement';
import { DAY_MS } from '../../src/domain/time/duration';
import { CATALOG, TRIAL_DAYS } from '../app-store/catalog';
import type { SimulatedPhone } from '../fakes/simulated-phone';

const REMAINING_DAYS: Record<Entitlement, number> = {
  none: 0,
  trial: TRIAL_DAYS,
  active: CATALOG.annual.periodDays,
  expired: 0,
};

/** Sets an annual plan whose period begins now, or for `expired` ends now. */
export function setEntitlement({ billing, clock }: SimulatedPhone, entitlement: Entitlement): void {
  billing.setEntitlement(entitlement, clock.now() + REMAINING_DAYS[entitlement] * DAY_MS, 'annual');
}
