import type { WakeWindow } from '../alarm/alarm';
import type { AlarmDelivery } from '../alarm/system-alarm';
import type { Device } from '../devices/device';
import type { Timestamp } from '../time/timestamp';

export interface WatchReadiness {
  isPaired: boolean;
  isAppInstalled: boolean;
  isComplicationEnabled: boolean;
  isContinuousTracking: boolean;
  /** The last reported level. Both are `null` before the first report. */
  batteryPercent: number | null;
  statusAt: Timestamp | null;
}

export interface AlarmReadiness {
  /** `startAt` equals `targetAt` when the alarm cannot ring early. */
  wakeWindow: WakeWindow;
  delivery: AlarmDelivery;
  hapticOnly: boolean;
  isWatchConfirmed: boolean;
}

/** Everything that decides what happens in the coming or active night. */
export interface ReadinessInput {
  now: Timestamp;
  /** `null` while it is unknown. */
  phoneBattery: { percent: number; isCharging: boolean } | null;
  watch: WatchReadiness;
  hasHealthData: boolean;
  /** `null` when no alarm rings in this night. */
  alarm: AlarmReadiness | null;
  homeStatus: 'loading' | 'ready' | 'failed' | 'denied';
  mappedDevices: readonly Pick<Device, 'name' | 'reachable'>[];
  isAway: boolean;
  areRecipesUnlocked: boolean;
  /** The enabled recipes that have a valid action. */
  recipeCount: number;
  /** `failing`: the hub schedule is switched on, but cannot be installed. */
  hubStatus: 'off' | 'ready' | 'failing';
}

export type ReadinessSubject =
  'health' | 'alarm' | 'phoneBattery' | 'watch' | 'complication' | 'watchBattery' | 'devices';

/** The screen on which the user resolves a check. */
export type ReadinessFix = 'systemSettings' | 'alarm' | 'devices';

export interface CheckResult {
  /** `neutral` is a choice of the user's, or an unknown value. */
  status: 'ready' | 'problem' | 'neutral';
  title: string;
  /** For a problem: its consequence, and how to fix it. */
  detail: string;
  /** A phrase for the summary of a night without problems, such as `alarm set`. */
  summary?: string;
  fix?: ReadinessFix;
}

export interface ReadinessCheck extends CheckResult {
  subject: ReadinessSubject;
}

/** Why no recipe runs in this night. */
export type RecipeBlocker =
  'away' | 'locked' | 'home_denied' | 'no_devices' | 'no_recipes' | 'no_health_data';

export function findRecipeBlocker(input: ReadinessInput): RecipeBlocker | null {
  if (input.isAway) return 'away';
  if (!input.areRecipesUnlocked) return 'locked';
  if (input.homeStatus === 'denied') return 'home_denied';
  if (input.mappedDevices.length === 0) return 'no_devices';
  if (input.recipeCount === 0) return 'no_recipes';
  return input.hasHealthData ? null : 'no_health_data';
}
