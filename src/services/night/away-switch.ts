import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../service-context';

/** "Away tonight". It starts on when the phone is not in the zone where the devices were mapped. */
export class AwaySwitch {
  readonly store = createStore(() => ({ isAway: false }));
  private userChoice: boolean | null = null;

  constructor(
    private readonly dependencies: Pick<ServiceContext, 'clock' | 'settings' | 'tasks'>,
  ) {}

  start(): void {
    const { settings, tasks } = this.dependencies;
    settings.store.subscribe(() => this.publishState());
    tasks.runOnForeground('away_refresh_failed', () => this.publishState());
    this.publishState();
  }

  isAway(): boolean {
    const { clock, settings } = this.dependencies;
    const { homeTimeZoneId } = settings.getSettings();
    const isInOtherZone = homeTimeZoneId !== null && homeTimeZoneId !== clock.getTimeZone().id;
    return this.userChoice ?? isInOtherZone;
  }

  setAway(isAway: boolean): void {
    this.userChoice = isAway;
    this.publishState();
  }

  /** A choice holds for one night. */
  resetChoice(): void {
    this.userChoice = null;
    this.publishState();
  }

  private publishState(): void {
    this.store.setState({ isAway: this.isAway() });
  }
}
