import type { SimulatedPhone } from '../fakes/simulated-phone';

const SECOND_HOME_ID = 'cabin';

/** A home without a hub, with a lamp and a three-speed fan. */
export function addSecondHome({ home }: SimulatedPhone): void {
  const homeId = SECOND_HOME_ID;
  home.setHome({ id: homeId, name: 'Cabin', hasHub: false });
  home.addDevice({
    id: 'cabin-lamp',
    homeId,
    name: 'Cabin lamp',
    serviceType: 'lightbulb',
    power: true,
    brightness: 70,
  });
  home.addDevice({
    id: 'cabin-fan',
    homeId,
    name: 'Cabin fan',
    serviceType: 'fan',
    fanSpeed: 1,
    range: { min: 0, max: 3, step: 1 },
  });
}

/** Triggers that were installed before the hub's removal never fire. */
export function setHubPresent({ home, hub }: SimulatedPhone, hasHub: boolean): void {
  if (!hasHub) for (const scene of hub.scenes) scene.cancelTrigger();
  home.setHome({ hasHub });
}
