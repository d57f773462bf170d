import type { Services } from './create-services';
import { publishNightState } from './night/publish-night-state';
import { routeNightEvents } from './night/route-night-events';

/** Loads the stored state, resumes an active night, and then catches up with the outside world. */
export async function startServices(services: Services): Promise<void> {
  await loadStoredState(services);

  routeNightEvents(services);
  routeTrainingEvents(services);

  await services.nightController.start();
  publishNightState(services);

  await processMissedEvents(services);
  services.startNightShortcut.start();
  services.widgetPublisher.start();
  services.bedtimeReminders.start();
  await services.dataExporter.removeExternalData();
}

async function loadStoredState(services: Services): Promise<void> {
  services.subscription.start();
  await services.healthAccess.start();
  await services.deviceRegistry.start();
  await services.recipeLibrary.start();
  await services.nightLight.start();
  await services.nightAutomation.start();
  await services.watchLink.start();
  await services.alarmController.start();
  await services.soundPlayer.start();
  await services.personalModel.start();
  await services.nightRecorder.start();
  services.awaySwitch.start();
}

function routeTrainingEvents(services: Services): void {
  const { historyImporter, nightController, nightRecorder, personalModel } = services;
  nightRecorder.events.on('nightsChanged', () => personalModel.handleNightsChanged());
  historyImporter.events.on('finished', () => personalModel.requestTraining());
  nightController.store.subscribe(({ night }) => {
    if (night) personalModel.requestTraining();
  });
}

/** These emit what happened while the app did not run, so the night must be resumed first. */
async function processMissedEvents(services: Services): Promise<void> {
  const { alarmController, tasks, watchLink } = services;
  await tasks.runGuarded('alarm_refresh_failed', () => alarmController.refreshAlarm());
  tasks.runInBackground('watch_inbox_failed', () => watchLink.processInbox());
  services.healthSync.start();
  services.historyImporter.start();
  services.reportGenerator.start();
}
