import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDeviceTimeZone } from './device-time-zone';
import { mirrorAudio } from './mirror-audio';
import { runClock } from './run-clock';
import { waitForMacrotask } from './wait-for-macrotask';
import { createSqliteConnection } from '../../src/adapters/sqlite-connection';
import type { Timestamp } from '../../src/domain/time/timestamp';
import { AppRuntime } from '../../src/services/app-runtime';
import type { Services } from '../../src/services/create-services';
import { addSampleDevices } from '../fakes/sample-home';
import { SimulatedPhone } from '../fakes/simulated-phone';
import type { StoreNightsOptions } from '../generators/store-generated-nights';
import { loadHistory } from '../simulator/load-history';

const DATABASE_FILE_NAME = 'sleep-home-dev.db';
const EVENING_TIME = { hour: 22, minute: 12 };

interface DevSessionOptions {
  /** Defaults to this evening. */
  startAt?: Timestamp;
  /** Virtual milliseconds per real millisecond. At 0, only timers that are already due fire. */
  clockSpeed?: number;
  /** Defaults to true. Without the simulator, Health is empty and a reload resets every fake. */
  hasSimulator?: boolean;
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

  isTerminated(): boolean {
    return this.phone.appProcess?.getState() === 'terminated';
  }

  /** Call before `start`. */
  async deleteDatabase(): Promise<void> {
    // Deleting a file that does not exist would reject.
    await (await openDatabaseAsync(DATABASE_FILE_NAME)).closeAsync();
    await deleteDatabaseAsync(DATABASE_FILE_NAME);
  }

  /** Starts the clock and launches the app. */
  async start(): Promise<void> {
    mirrorAudio(this.phone);
    void runClock(this.phone.clock, () => this.store.getState().clockSpeed);
    await this.store.getState().runtime.launch();
  }

  /** Brings the app to the foreground from any state, as a tap on its icon does. */
  async openApp(): Promise<void> {
    await (this.isTerminated() ? this.relaunchApp() : this.phone.unlockPhone());
    await this.waitForLaunch();
  }

  /** Terminates the app's process and launches a new one. The phone keeps its state. */
  async relaunchApp(): Promise<void> {
    const runtime = new AppRuntime(this.phone.launchProcess());
    this.store.setState(({ launchCount }) => ({ runtime, launchCount: launchCount + 1 }));
    await runtime.launch();
  }

  /** Stores generated nights with device logs, far faster than an import. */
  async loadHistory(options: StoreNightsOptions): Promise<void> {
    await loadHistory(this.services, options);
  }

  setClockSpeed(clockSpeed: number): void {
    this.store.setState({ clockSpeed });
  }

  openPath(path: string): void {
    router.navigate(path);
  }

  /** The panel is on screen, and can be pressed, while the database is still opening. */
  private async waitForLaunch(): Promise<void> {
    const { store } = this.store.getState().runtime;
    if (store.getState().status !== 'loading') return;
    await new Promise<void>((resolve) => {
      store.subscribe(({ status }) => {
        if (status !== 'loading') resolve();
      });
    });
  }
}
