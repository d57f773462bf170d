import { AlarmController } from './alarm/alarm-controller';
import { DataExporter } from './export/data-exporter';
import { HealthAccessMonitor } from './health/health-access-monitor';
import { HealthSync } from './health/health-sync';
import { HistoryImporter } from './history/history-importer';
import { NightRecorder } from './history/night-recorder';
import { AwaySwitch } from './night/away-switch';
import { NightController } from './night/night-controller';
import type { NightServices } from './night/night-services';
import { StageTracker } from './night/stage-tracker';
import { StartNightShortcut } from './night/start-night-shortcut';
import {
  type AutomationServices,
  createAutomationServices,
} from './recipes/create-automation-services';
import { BedtimeReminderScheduler } from './reminders/bedtime-reminder-scheduler';
import { ReportGenerator } from './reports/report-generator';
import type { ServiceContext } from './service-context';
import { SoundPlayer } from './sounds/sound-player';
import { PersonalModelTrainer } from './staging/personal-model-trainer';
import { StageEstimator } from './staging/stage-estimator';
import { SubscriptionManager } from './subscription/subscription-manager';
import { WatchLink } from './watch/watch-link';
import { WidgetPublisher } from './widgets/widget-publisher';

export interface Services extends NightServices, AutomationServices {
  bedtimeReminders: BedtimeReminderScheduler;
  dataExporter: DataExporter;
  historyImporter: HistoryImporter;
  nightController: NightController;
  personalModel: PersonalModelTrainer;
  reportGenerator: ReportGenerator;
  startNightShortcut: StartNightShortcut;
  widgetPublisher: WidgetPublisher;
}

/** Constructs the services. They do nothing until `startServices`. */
export function createServices(context: ServiceContext): Services {
  const subscription = new SubscriptionManager(context);
  const watchLink = new WatchLink(context);
  const stageTracker = new StageTracker(context);
  const personalModel = new PersonalModelTrainer(context);
  const healthAccess = new HealthAccessMonitor(context);
  const healthSync = new HealthSync({ ...context, healthAccess });
  const nightRecorder = new NightRecorder({ ...context, healthSync });
  const historyImporter = new HistoryImporter({ ...context, healthSync });

  const nightServices = {
    ...context,
    ...createAutomationServices({ ...context, stageTracker }),
    alarmController: new AlarmController({ ...context, subscription, watchLink }),
    awaySwitch: new AwaySwitch(context),
    healthAccess,
    healthSync,
    nightRecorder,
    soundPlayer: new SoundPlayer(context),
    stageEstimator: new StageEstimator({ ...context, personalModel }),
    stageTracker,
    subscription,
    watchLink,
  };
  const nightController = new NightController(nightServices);
  return {
    ...nightServices,
    bedtimeReminders: new BedtimeReminderScheduler({ ...nightServices, nightController }),
    dataExporter: new DataExporter(context),
    historyImporter,
    nightController,
    personalModel,
    reportGenerator: new ReportGenerator({ ...context, historyImporter, nightRecorder }),
    startNightShortcut: new StartNightShortcut({ ...context, nightController }),
    widgetPublisher: new WidgetPublisher(nightServices),
  };
}
