import { createNanoEvents } from 'nanoevents';

import type { VirtualClock } from './virtual-clock';
import { MINUTE_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';

const HEALTH_ENCRYPTION_DELAY_MS = 10 * MINUTE_MS;

export class PhoneLock {
  readonly events = createNanoEvents<{ change: () => void }>();
  private lockedAt: Timestamp | null = null;

  constructor(private readonly clock: VirtualClock) {}

  isLocked(): boolean {
    return this.lockedAt !== null;
  }

  isHealthDataReadable(): boolean {
    return this.lockedAt === null || this.clock.now() < this.lockedAt + HEALTH_ENCRYPTION_DELAY_MS;
  }

  setLocked(isLocked: boolean): void {
    if (isLocked === this.isLocked()) return;
    this.lockedAt = isLocked ? this.clock.now() : null;
    this.events.emit('change');
  }
}
