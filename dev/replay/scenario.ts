import type { Alarm } from '../../src/domain/alarm/alarm';
import type { RecipeInput } from '../../src/domain/recipes/recipe';
import type {
  HeartRateReading,
  MotionReading,
  SleepSample,
} from '../../src/domain/sleep/health-samples';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { DeviceDefinition, DeviceFields } from '../fakes/fake-home-device';

export const SIMPLE_EVENT_TYPES = [
  'startNight',
  'endNight',
  'importHistory',
  'stopAlarm',
  'snoozeAlarm',
  'lockPhone',
  'unlockPhone',
  'terminateApp',
  'launchApp',
] as const;

export type ScenarioEvent =
  | { at: Timestamp; type: (typeof SIMPLE_EVENT_TYPES)[number] }
  | { at: Timestamp; type: 'changeDevice'; deviceId: string; changes: DeviceFields };

interface Delivered {
  /** When the sample appears in the health store. Defaults to its end. */
  createdAt?: Timestamp;
}

interface Span {
  start: Timestamp;
  end: Timestamp;
}

export interface ScenarioHealth {
  sleepSamples: (Delivered & Span & { stage: SleepSample['stage']; source: string })[];
  heartRate: (Delivered & HeartRateReading)[];
  hrv: (Delivered & { at: Timestamp; sdnnMs: number })[];
  wristTemperature: (Delivered & Span & { celsius: number })[];
}

/** A validated scenario file. docs/replay.md describes the format. */
export interface Scenario {
  timeZone: string;
  startAt: Timestamp;
  endAt: Timestamp;
  goalMin: number;
  entitlementExpiresAt?: Timestamp;
  hubScheduleEnabled: boolean;
  devices: DeviceDefinition[];
  recipes: Omit<RecipeInput, 'id' | 'enabled'>[];
  alarm?: Partial<Alarm>;
  health: ScenarioHealth;
  watch?: { deliveryIntervalSec: number; heartRate: HeartRateReading[]; motion: MotionReading[] };
  events: ScenarioEvent[];
}
