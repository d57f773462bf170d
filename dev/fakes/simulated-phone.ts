import { AppProcess } from './app-process';
import { FakeErrorReporter } from './fake-error-reporter';
import { FakeFileSharer } from './fake-file-sharer';
import { FakePhoneSystem } from './fake-phone-system';
import { FakeStorage } from './fake-storage';
import { PhoneLock } from './phone-lock';
import { VirtualClock, type VirtualClockOptions } from './virtual-clock';
import type { Platform } from '../../src/platform/platform';
import type { SqlConnection } from '../../src/platform/sql-connection';

export interface SimulatedPhoneOptions extends VirtualClockOptions {
  sqlConnection: SqlConnection;
  createId: () => string;
}

/** A phone, its watch and its home. They keep their state across launches of the app. */
export class SimulatedPhone {
  readonly clock: VirtualClock;
  readonly lock: PhoneLock;
  readonly storage: FakeStorage;
  readonly errorReporter = new FakeErrorReporter();
  readonly fileSharer = new FakeFileSharer();
  readonly system = new FakePhoneSystem();
  appProcess: AppProcess | null = null;

  constructor(private readonly options: SimulatedPhoneOptions) {
    this.clock = new VirtualClock(options);
    this.lock = new PhoneLock(this.clock);
    this.storage = new FakeStorage(options.sqlConnection, this.clock);
  }

  /** Starts a new process in the foreground, and returns the platform to hand to the app. */
  launchProcess(): Platform {
    this.terminateApp();
    this.lock.setLocked(false);
    const appProcess = new AppProcess();
    this.appProcess = appProcess;
    return {
      clock: this.clock.connect(appProcess),
      createId: this.options.createId,
      errorReporter: this.errorReporter,
      fileSharer: this.fileSharer,
      lifecycle: appProcess.createLifecycle(),
      phoneSystem: this.system.connect(appProcess),
      sqlConnection: this.storage.connect(appProcess),
    };
  }

  terminateApp(): void {
    this.appProcess?.setState('terminated');
  }

  /** The app handles its move to the background, and is then suspended unless it plays audio. */
  async lockPhone(): Promise<void> {
    this.lock.setLocked(true);
    this.appProcess?.setState('background');
    await this.clock.waitForIdle();
    this.appProcess?.setState('suspended');
  }

  async unlockPhone(): Promise<void> {
    this.lock.setLocked(false);
    this.appProcess?.setState('foreground');
    await this.clock.waitForIdle();
  }
}
