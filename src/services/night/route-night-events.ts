import { getAutomationConditions } from './automation-conditions';
import type { NightServices } from './night-services';

/** Connects the night's data flow: signals → estimate → live stage → recipes and alarm. */
export function routeNightEvents(services: NightServices): void {
  const { alarmController, healthAccess, healthSync, nightAutomation } = services;
  const { soundPlayer, stageEstimator, stageTracker, tasks, watchLink } = services;

  watchLink.events.on('signals', (signals) => {
    const newestReading = signals.heartRate.at(-1);
    if (newestReading) healthAccess.recordHeartRate(newestReading.at);
    stageEstimator.handleSignals(signals);
  });
  healthSync.events.on('heartRate', (readings) => stageEstimator.handleHealthHeartRate(readings));

  stageEstimator.events.on('estimate', (estimate) => stageTracker.handleEstimate(estimate));
  healthSync.events.on('sleepSamples', (samples) => stageTracker.handleSleepSamples(samples));

  stageTracker.events.on('observation', (observation) => {
    tasks.runInBackground('alarm_observation_failed', () =>
      alarmController.handleObservation(observation),
    );
    tasks.runInBackground('recipe_firing_failed', () =>
      nightAutomation.handleObservation(observation),
    );
  });

  const updateConditions = (): void =>
    tasks.runInBackground('automation_update_failed', () =>
      nightAutomation.updateConditions(getAutomationConditions(services)),
    );
  healthAccess.store.subscribe(updateConditions);
  alarmController.store.subscribe(updateConditions);

  watchLink.events.on('alarmRang', (message, waitUntil) =>
    waitUntil(
      tasks.runGuarded('watch_alarm_failed', () => alarmController.handleWatchMessage(message)),
    ),
  );
  alarmController.events.on('ring', () =>
    tasks.runInBackground('sound_stop_failed', () => soundPlayer.stopSound()),
  );
}
