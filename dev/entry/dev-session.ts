import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { mirrorAudio } from './mirror-audio';
import { waitForMacrotask } from './wait-for-macrotask';
import { getDeviceTimeZone } from '../../src/adapters/device-time-zone';
import { createSqliteConnection } from '../../src/adapters/sqlite-connection';
import type { Timestamp } from '../../src/domain/time/timestamp';
import { AppRuntime } from '../../src/services/app-runtime';
import type { Services } from '../../src/services/create-services';
import { addSampleDevices } from '../fakes/sample-home';
import { SimulatedPhone } from '../fakes/simulated-phone';

const DATABASE_FILE_NAME = 'sleep-home-dev.db';
const EVENING_TIME = { hour: 22, minute: 12 };
const TICK_INTERVAL_MS = 100;

export interface DevSessionOptions {
  /** Defaults to this evening. */
  startAt?: Timestamp;
  /** Virtual milliseconds per real millisecond. At 0, only timers that are already due fire. */
  clockSpeed?: number;
}

interface DevSessionState {
  runtime: AppRuntime;
  launchCount: number;
  clockSpeed: number;
}

declare global {
  /** A Playwright test sets it before the page loads. */
  var devSessionOptions: DevSessionOptions | undefined;
  /** For Playwright tests and the browser's console. */
  var devSession: DevSession | undefined;
}

/** The simulated phone of the dev entry, and the app that runs on it. */
export class DevSession {
  readonly phone: SimulatedPhone;
  readonly store: StoreApi<DevSessionState>;

  constructor({ startAt, clockSpeed = 1 }: DevSessionOptions = {}) {
    this.phone = new SimulatedPhone({
      startAt: startAt ?? new Date().setHours(EVENING_TIME.hour, EVENING_TIME.minute, 0, 0),
      timeZone: getDeviceTimeZone(),
      waitForMacrotask,
      sqlConnection: createSqliteConnection(DATABASE_FILE_NAME),
      createId: randomUUID,
    });
    addSampleDevices(this.phone.home);
    this.phone.errorReporter.events.on('report', (code, cause) => console.error(code, cause));
    this.store = createStore(() => ({
      runtime: new AppRuntime(this.phone.launchProcess()),
      launchCount: 1,
      clockSpeed,
    }));
  }

  /** Throws unless `isReady()`. */
  get services(): Services {
    const state = this.store.getState().runtime.store.getState();
    if (state.status !== 'ready') throw new Error(`The runtime's status is ${state.status}.`);
    return state.services;
  }

  isReady(): boolean {
    return this.store.getState().runtime.store.getState().status === 'ready';
  }

  /** Launches the app and starts the clock. */
  start(): void {
    mirrorAudio(this.phone);
    void this.store.getState().runtime.launch();
    void this.runClock();
  }

  /** Terminates the app's process and launches a new one. The phone keeps its state. */
  async relaunchApp(): Promise<void> {
    const runtime = new AppRuntime(this.phone.launchProcess());
    this.store.setState(({ launchCount }) => ({ runtime, launchCount: launchCount + 1 }));
    await runtime.launch();
  }

  setClockSpeed(clockSpeed: number): void {
    this.store.setState({ clockSpeed });
  }

  openPath(path: string): void {
    router.navigate(path);
  }

  private async runClock(): Promise<never> {
    let previousTickAt = Date.now();
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
      const elapsedMs = Date.now() - previousTickAt;
      previousTickAt += elapsedMs;
      await this.phone.clock.advanceBy(elapsedMs * this.store.getState().clockSpeed);
    }
  }
}
