import type { SimulatedPhone } from '../fakes/simulated-phone';

const CHARGED_BATTERY_PERCENT = 82;

/** A charged watch has the app open, so it sends signals and schedules its own alarm. */
export function setWatchDead({ watch }: SimulatedPhone, isDead: boolean): void {
  watch.app.setBattery(isDead ? 1 : CHARGED_BATTERY_PERCENT);
  watch.app.setState(isDead ? 'dead' : 'active');
}
