import { createNanoEvents } from 'nanoevents';

import type { VirtualClock } from './virtual-clock';
import type { WatchContext } from '../../src/domain/watch/watch-context';
import type { WatchMessage } from '../../src/domain/watch/watch-message';
import type { Random } from '../generators/random';

type WatchPayload = WatchMessage | { type: 'context' } | { type: 'ringRequest' };

interface WatchFaults {
  random: Random;
  lossProbability: number;
  duplicateProbability: number;
  delayProbability: number;
  maxDelayMs: number;
}

/** WatchConnectivity between the two devices, which can lose, delay and repeat a transfer. */
export class FakeWatchTransport {
  readonly events = createNanoEvents<{
    messageArrival: (message: WatchMessage) => void;
    contextArrival: (context: WatchContext) => void;
  }>();
  /** The delay of each copy that arrives: `[]` loses the transfer, and `[0, 0]` duplicates it. */
  getDelaysMs: (payload: WatchPayload) => number[] = () => [0];
  private sentContextCount = 0;
  private deliveredContextNumber = 0;

  constructor(private readonly clock: VirtualClock) {}

  /** Applies random faults in both directions. Independent delays also reorder messages. */
  injectFaults({ random, ...faults }: WatchFaults): void {
    this.getDelaysMs = () => {
      if (random.nextBoolean(faults.lossProbability)) return [];
      const copyCount = random.nextBoolean(faults.duplicateProbability) ? 2 : 1;
      return Array.from({ length: copyCount }, () =>
        random.nextBoolean(faults.delayProbability) ? random.nextInteger(1, faults.maxDelayMs) : 0,
      );
    };
  }

  sendMessage(message: WatchMessage): void {
    this.transferPayload(message, () => this.events.emit('messageArrival', message));
  }

  /** As with an application context, an older one never arrives after a newer one. */
  sendContext(context: WatchContext): void {
    this.sentContextCount += 1;
    const contextNumber = this.sentContextCount;
    this.transferPayload({ type: 'context' }, () => {
      if (contextNumber <= this.deliveredContextNumber) return;
      this.deliveredContextNumber = contextNumber;
      this.events.emit('contextArrival', context);
    });
  }

  /** A ring request is never queued: it arrives at once or fails. */
  canDeliverRingRequest(): boolean {
    return this.getDelaysMs({ type: 'ringRequest' }).includes(0);
  }

  private transferPayload(payload: WatchPayload, deliverCopy: () => void): void {
    for (const delayMs of this.getDelaysMs(payload)) {
      if (delayMs === 0) deliverCopy();
      else this.clock.scheduleAt(this.clock.now() + delayMs, deliverCopy);
    }
  }
}
