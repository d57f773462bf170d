import { type DeviceActivity, listDeviceActivity } from './device-activity';
import type { PlaybackPhase } from './night/night-player';
import type { Snapshot } from './persistence/snapshot-storage';
import { readWorld } from './persistence/world';
import type { Simulator } from './simulator';
import type { FormatterOptions } from '../../src/domain/format/formatter';
import { isObservationFresh, type StageObservation } from '../../src/domain/sleep/live-stage';
import type { ActiveNight } from '../../src/domain/sleep/night';
import { MINUTE_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { NotificationContent } from '../../src/platform/notifier';
import type { FakeWatchAlarm } from '../fakes/fake-watch-alarm';
import type { SimulatedPhone } from '../fakes/simulated-phone';

const MAX_ACTIVITY_COUNT = 5;
const NOTIFICATION_VISIBLE_MS = 60 * MINUTE_MS;

/** What the phone's display shows. `external` is another app, which a link has opened. */
export type PhoneScreen = 'app' | 'lock' | 'home' | 'external';

/** An immutable copy of everything that the simulator's views show. */
export interface SimulatorState extends Snapshot {
  minuteAt: Timestamp;
  clockSpeed: number;
  formatterOptions: FormatterOptions;
  playbackPhase: PlaybackPhase;
  deviceActivities: DeviceActivity[];
  screen: PhoneScreen;
  isAppTerminated: boolean;
  openedUrl: string | null;
  isBedsideDisplayEnabled: boolean;
  isDiskFull: boolean;
  systemAlarmState: 'alerting' | 'snoozed' | null;
  notification: NotificationContent | null;
  watchAlarmPhase: FakeWatchAlarm['phase'];
  isWatchWaitingForPhone: boolean;
  isSetUp: boolean;
  night: ActiveNight | null;
  liveStage: Pick<StageObservation, 'stage' | 'source'> | null;
}

export function readSimulatorState(simulator: Simulator): SimulatorState {
  const { healthJournal, phone, player, session } = simulator;
  const { clock, system, watch } = phone;
  const services = session.isReady() ? session.services : null;
  const settings = services?.settings.getSettings();
  const observation = services?.stageTracker.store.getState().observation;
  const recipeCount = services?.recipeLibrary.store.getState().recipes.length ?? 0;
  return {
    world: readWorld(phone),
    healthEntries: healthJournal.entries,
    plan: player.plan,
    minuteAt: Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
    clockSpeed: session.store.getState().clockSpeed,
    formatterOptions: {
      locale: system.locale,
      timeZone: clock.timeZone,
      tempUnit: settings?.tempUnit ?? system.locale.temperatureUnit,
    },
    playbackPhase: player.getPhase(),
    deviceActivities: listDeviceActivity(phone.home.writes).slice(0, MAX_ACTIVITY_COUNT),
    screen: getPhoneScreen(phone),
    isAppTerminated: session.isTerminated(),
    openedUrl: system.openedUrls.at(-1) ?? null,
    isBedsideDisplayEnabled: system.isBedsideDisplayEnabled,
    isDiskFull: phone.storage.isDiskFull,
    systemAlarmState: getSystemAlarmState(phone),
    notification: findRecentNotification(phone),
    watchAlarmPhase: watch.app.alarm.phase,
    isWatchWaitingForPhone: watch.app.hasUnacknowledgedCommand(),
    isSetUp: settings?.isOnboarded === true && recipeCount > 0,
    night: services?.nightController.store.getState().night ?? null,
    // A suspended app does not expire its observation.
    liveStage:
      observation && isObservationFresh(observation, clock.now())
        ? { stage: observation.stage, source: observation.source }
        : null,
  };
}

function getPhoneScreen({ appProcess, lock }: SimulatedPhone): PhoneScreen {
  if (lock.isLocked()) return 'lock';
  if (appProcess?.getState() === 'terminated') return 'home';
  return appProcess?.isForeground() ? 'app' : 'external';
}

function getSystemAlarmState({ alarms }: SimulatedPhone): SimulatorState['systemAlarmState'] {
  if (alarms.isRinging()) return 'alerting';
  return alarms.listAlarms().some(({ state }) => state === 'snoozed') ? 'snoozed' : null;
}

function findRecentNotification({ clock, notifier }: SimulatedPhone): NotificationContent | null {
  const delivery = notifier.deliveries.at(-1);
  return delivery && clock.now() - delivery.at < NOTIFICATION_VISIBLE_MS ? delivery : null;
}
