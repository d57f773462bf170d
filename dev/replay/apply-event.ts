import type { ScenarioEvent } from './scenario';
import type { TestApp } from '../testing/test-app';

/** Does what the sleeper would. A tap inside the app opens the app first. */
export async function applyEvent(app: TestApp, event: ScenarioEvent): Promise<void> {
  const { phone } = app;
  switch (event.type) {
    case 'startNight':
      await app.openApp();
      return app.services.nightController.startNight();
    case 'endNight':
      await app.openApp();
      return app.services.nightController.endNight({ skipAlarm: false });
    case 'importHistory':
      await app.openApp();
      return app.services.historyImporter.importHistory();
    case 'stopAlarm':
      return stopAlarm(app);
    case 'snoozeAlarm':
      return snoozeAlarm(app);
    case 'lockPhone':
      return phone.lockPhone();
    case 'unlockPhone':
    case 'launchApp':
      return app.openApp();
    case 'terminateApp':
      phone.terminateApp();
      return;
    case 'changeDevice':
      phone.home.changeDevice(event.deviceId, event.changes);
  }
}

/** Stop on the system alarm opens the app; Stop on the watch leaves the phone as it is. */
async function stopAlarm(app: TestApp): Promise<void> {
  const { alarms, watch } = app.phone;
  const { phase } = watch.app.alarm;
  if (!alarms.isRinging() && (phase === 'ringing' || phase === 'snoozed')) {
    watch.app.stopAlarm();
    return;
  }
  alarms.stopRinging();
  await app.openApp();
  await app.services.alarmController.stopAlarm();
}

async function snoozeAlarm(app: TestApp): Promise<void> {
  const { alarms, audio, watch } = app.phone;
  if (alarms.isRinging()) {
    alarms.snoozeRinging();
  } else if (watch.app.alarm.phase === 'ringing') {
    watch.app.snoozeAlarm();
  } else if (audio.isAlarmTonePlaying) {
    await app.openApp();
    await app.services.alarmController.snoozeAlarm();
  }
}
