import Joi from 'joi';

import { type Entitlement, ENTITLEMENTS } from '../subscription/entitlement';
import type { Timestamp } from '../time/timestamp';

export const GOAL_RANGE_MIN = { min: 300, max: 660, step: 15 };
export const DEFAULT_GOAL_MIN = 480;

export type TemperatureUnit = 'C' | 'F';

export interface Settings {
  goalMin: number;
  tempUnit: TemperatureUnit;
  /** The server's last answer. Read the current one from the subscription manager. */
  entitlement: Entitlement;
  entitlementExpiresAt: Timestamp | null;
  entitlementWillRenew: boolean | null;
  isOnboarded: boolean;
  /** Sleep that ends after this time is recorded without Start night. */
  firstLaunchAt: Timestamp;
  homeId: string | null;
  /** The phone's time zone when the devices were mapped. */
  homeTimeZoneId: string | null;
  nightLightDeviceId: string | null;
  isHubScheduleEnabled: boolean;
  isBedsideClockHidden: boolean;
  isBedtimeReminderEnabled: boolean;
  isNightReadyNotificationEnabled: boolean;
}

export function createDefaultSettings(now: Timestamp, tempUnit: TemperatureUnit): Settings {
  return {
    goalMin: DEFAULT_GOAL_MIN,
    tempUnit,
    entitlement: 'none',
    entitlementExpiresAt: null,
    entitlementWillRenew: null,
    isOnboarded: false,
    firstLaunchAt: now,
    homeId: null,
    homeTimeZoneId: null,
    nightLightDeviceId: null,
    isHubScheduleEnabled: false,
    isBedsideClockHidden: false,
    isBedtimeReminderEnabled: false,
    isNightReadyNotificationEnabled: false,
  };
}

export const goalMinSchema = Joi.number()
  .min(GOAL_RANGE_MIN.min)
  .max(GOAL_RANGE_MIN.max)
  .multiple(GOAL_RANGE_MIN.step);

const settingsChangesSchema = Joi.object<Partial<Settings>>({
  goalMin: goalMinSchema,
  tempUnit: Joi.valid('C', 'F'),
  entitlement: Joi.valid(...ENTITLEMENTS),
}).unknown();

/** Throws a Joi `ValidationError` that names the field. */
export function assertValidSettings(changes: Partial<Settings>): void {
  const { error } = settingsChangesSchema.validate(changes, { convert: false });
  if (error) throw error;
}
