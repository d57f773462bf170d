import type { AlarmScheduler } from './alarm-scheduler';
import type { AppLifecycle } from './app-lifecycle';
import type { AudioPlayer } from './audio-player';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { ErrorReporter } from './error-reporter';
import type { FileSharer } from './file-sharer';
import type { HealthStore } from './health-store';
import type { HomeClient } from './home-client';
import type { HomeHub } from './home-hub';
import type { Notifier } from './notifier';
import type { PhoneSystem } from './phone-system';
import type { Shortcuts } from './shortcuts';
import type { SqlConnection } from './sql-connection';
import type { WatchSession } from './watch-session';
import type { WidgetHost } from './widget-host';

/** Everything outside JavaScript. An entry point creates it and hands it to the app. */
export interface Platform {
  alarmScheduler: AlarmScheduler;
  audioPlayer: AudioPlayer;
  billing: Billing;
  clock: Clock;
  /** Returns a random lowercase UUID. */
  createId: () => string;
  errorReporter: ErrorReporter;
  fileSharer: FileSharer;
  healthStore: HealthStore;
  homeClient: HomeClient;
  homeHub: HomeHub;
  lifecycle: AppLifecycle;
  notifier: Notifier;
  phoneSystem: PhoneSystem;
  shortcuts: Shortcuts;
  sqlConnection: SqlConnection;
  watchSession: WatchSession;
  widgetHost: WidgetHost;
}
