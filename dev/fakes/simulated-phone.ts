import { AppProcess } from './app-process';
import { FakeAlarmScheduler } from './fake-alarm-scheduler';
import { FakeAudioPlayer } from './fake-audio-player';
import { FakeBilling } from './fake-billing';
import { FakeErrorReporter } from './fake-error-reporter';
import { FakeFileSharer } from './fake-file-sharer';
import { FakeHealthStore } from './fake-health-store';
import { FakeHome } from './fake-home';
import { FakeHomeHub } from './fake-home-hub';
import { FakeNotifier } from './fake-notifier';
import { FakePhoneSystem } from './fake-phone-system';
import { FakeShortcuts } from './fake-shortcuts';
import { FakeStorage } from './fake-storage';
import { FakeWatch } from './fake-watch';
import { FakeWidgetHost } from './fake-widget-host';
import { PhoneLock } from './phone-lock';
import { VirtualClock, type VirtualClockOptions } from './virtual-clock';
import type { TimeZone } from '../../src/domain/time/local-time';
import type { Platform } from '../../src/platform/platform';
import type { SqlConnection } from '../../src/platform/sql-connection';

interface SimulatedPhoneOptions extends VirtualClockOptions {
  sqlConnection: SqlConnection;
  createId: () => string;
}

/** A phone, its watch and its home. They keep their state across launches of the app. */
export class SimulatedPhone {
  readonly clock: VirtualClock;
  readonly lock: PhoneLock;
  readonly storage: FakeStorage;
  readonly alarms: FakeAlarmScheduler;
  readonly audio: FakeAudioPlayer;
  readonly billing: FakeBilling;
  readonly health: FakeHealthStore;
  readonly home: FakeHome;
  readonly hub: FakeHomeHub;
  readonly notifier: FakeNotifier;
  readonly shortcuts: FakeShortcuts;
  readonly watch: FakeWatch;
  readonly errorReporter = new FakeErrorReporter();
  readonly fileSharer = new FakeFileSharer();
  readonly system = new FakePhoneSystem();
  readonly widgets = new FakeWidgetHost();
  appProcess: AppProcess | null = null;

  constructor(private readonly options: SimulatedPhoneOptions) {
    this.clock = new VirtualClock(options);
    this.lock = new PhoneLock(this.clock);
    this.storage = new FakeStorage(options.sqlConnection, this.clock);
    this.alarms = new FakeAlarmScheduler(this.clock);
    this.audio = new FakeAudioPlayer(this.clock);
    this.billing = new FakeBilling(this.clock);
    this.health = new FakeHealthStore(this.clock, this.lock);
    this.home = new FakeHome(this.clock);
    this.hub = new FakeHomeHub(this.clock, this.home);
    this.notifier = new FakeNotifier(this.clock);
    this.shortcuts = new FakeShortcuts(this.clock);
    this.watch = new FakeWatch(this.clock);

    this.watch.events.on('alarmDismissal', (targetAt, sentAt) =>
      this.alarms.dismissFromWatch(targetAt, sentAt),
    );
    this.watch.events.on('alarmSnooze', (sentAt) => this.alarms.snoozeFromWatch(sentAt));
    this.health.events.on('samplesChange', (type) => {
      if (type === 'sleep') this.runSleepObserver();
    });
    this.widgets.events.on('notification', (content) =>
      this.notifier.deliverNotification('nightReady', content),
    );
    this.audio.events.on('change', () => void this.suspendWhenIdle());
  }

  /** Starts a new process in the foreground, and returns the platform to hand to the app. */
  launchProcess(): Platform {
    this.terminateApp();
    this.lock.setLocked(false);
    const appProcess = new AppProcess();
    this.appProcess = appProcess;
    return {
      alarmScheduler: this.alarms.connect(appProcess),
      audioPlayer: this.audio.connect(appProcess),
      billing: this.billing.connect(appProcess),
      clock: this.clock.connect(appProcess),
      createId: this.options.createId,
      errorReporter: this.errorReporter,
      fileSharer: this.fileSharer,
      healthStore: this.health.connect(appProcess),
      homeClient: this.home.connect(appProcess),
      homeHub: this.hub.connect(appProcess),
      lifecycle: appProcess.createLifecycle(),
      notifier: this.notifier.connect(appProcess),
      phoneSystem: this.system.connect(appProcess),
      shortcuts: this.shortcuts.connect(appProcess),
      sqlConnection: this.storage.connect(appProcess),
      watchSession: this.watch.connect(appProcess),
      widgetHost: this.widgets.connect(appProcess),
    };
  }

  terminateApp(): void {
    this.appProcess?.setState('terminated');
  }

  /** The app handles its move to the background, and is then suspended unless it plays audio. */
  async lockPhone(): Promise<void> {
    this.lock.setLocked(true);
    this.appProcess?.setState('background');
    await this.suspendWhenIdle();
  }

  async unlockPhone(): Promise<void> {
    this.lock.setLocked(false);
    this.appProcess?.setState('foreground');
    await this.clock.waitForIdle();
  }

  setTimeZone(timeZone: TimeZone): void {
    this.clock.timeZone = timeZone;
    this.alarms.handleTimeZoneChange();
    this.notifier.handleTimeZoneChange();
  }

  /** The Swift health observer, which also runs while JavaScript does not. */
  private runSleepObserver(): void {
    if (this.appProcess?.isForeground() || !this.lock.isHealthDataReadable()) return;
    this.widgets.handleSleepDelivery(this.health.findLatestSleepEndAt());
  }

  private async suspendWhenIdle(): Promise<void> {
    await this.clock.waitForIdle();
    if (this.appProcess?.getState() === 'background' && !this.audio.isPlaying()) {
      this.appProcess.setState('suspended');
    }
  }
}
