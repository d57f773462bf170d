import { randomUUID } from 'expo-crypto';

import { createIosAudioPlayer } from './audio/ios-audio-player';
import { createIosStoreKit } from './billing/ios-store-kit';
import { StoreBilling } from './billing/store-billing';
import { createIosHealthStore } from './health/ios-health-store';
import { createIosHomeClient } from './home/ios-home-client';
import { createIosHomeHub } from './home/ios-home-hub';
import { createIosAlarmScheduler } from './ios-alarm-scheduler';
import { createIosShortcuts } from './ios-shortcuts';
import { createIosWatchSession } from './ios-watch-session';
import { createIosWidgetHost } from './ios-widget-host';
import type { NativeDependencies } from './native-bridge';
import { createSqliteConnection } from './sqlite-connection';
import { IosClock } from './system/ios-clock';
import { iosFileSharer } from './system/ios-file-sharer';
import { iosLifecycle } from './system/ios-lifecycle';
import { createIosNotifier } from './system/ios-notifier';
import { createIosPhoneSystem } from './system/ios-phone-system';
import type { Platform } from '../platform/platform';

const DATABASE_FILE_NAME = 'sleep-home.db';

interface IosPlatformOptions extends NativeDependencies {
  entitlementServerUrl: string;
}

export function createIosPlatform(options: IosPlatformOptions): Platform {
  const { nativeModule, errorReporter, entitlementServerUrl } = options;
  const clock = new IosClock({ nativeModule, lifecycle: iosLifecycle });
  return {
    alarmScheduler: createIosAlarmScheduler(options),
    audioPlayer: createIosAudioPlayer(clock),
    billing: new StoreBilling(createIosStoreKit(options), {
      serverUrl: entitlementServerUrl,
      deviceId: randomUUID(),
    }),
    clock,
    createId: randomUUID,
    errorReporter,
    fileSharer: iosFileSharer,
    healthStore: createIosHealthStore(options),
    homeClient: createIosHomeClient(options),
    homeHub: createIosHomeHub(options),
    lifecycle: iosLifecycle,
    notifier: createIosNotifier(clock),
    phoneSystem: createIosPhoneSystem(),
    shortcuts: createIosShortcuts(options),
    sqlConnection: createSqliteConnection(DATABASE_FILE_NAME, () =>
      nativeModule.createPrivateDirectory(),
    ),
    watchSession: createIosWatchSession(options),
    widgetHost: createIosWidgetHost(nativeModule),
  };
}
