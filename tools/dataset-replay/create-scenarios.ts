import type { Scenario } from '../../dev/replay/scenario';
import { createRecipe, LAMP, THERMOSTAT, THREE_SPEED_FAN } from '../../dev/testing/home-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../dev/testing/test-phone';
import { DEFAULT_GOAL_MIN } from '../../src/domain/settings/settings';
import { HOUR_MS } from '../../src/domain/time/duration';
import type { LabeledNight } from '../staging/read-dataset';

const NIGHT_START_AT = parseTime('23:00');
const NO_HEALTH_DATA = { sleepSamples: [], heartRate: [], hrv: [], wristTemperature: [] };

const DEVICES: Scenario['devices'] = [LAMP, { ...THERMOSTAT, mode: 'heat' }, THREE_SPEED_FAN];

const RECIPES = [
  createRecipe('asleep_onset', { 'lamp.brightness': 40, 'thermostat.targetTemp': 19 }),
  createRecipe('core', { 'fan.fanSpeed': 66 }),
  createRecipe('deep', { 'lamp.brightness': 5, 'thermostat.targetTemp': 17 }),
  createRecipe('rem', { 'fan.fanSpeed': 10, 'thermostat.targetTemp': 20 }),
  createRecipe('awake', { 'lamp.brightness': 20 }),
];

/** Delivers each scored epoch as a health sample when it ends. */
export function createHypnogramScenario(night: LabeledNight): Scenario {
  const sleepSamples = night.segments.map(({ stage, startAt, endAt }) => ({
    stage,
    source: 'watch',
    start: NIGHT_START_AT + startAt,
    end: NIGHT_START_AT + endAt,
  }));
  return { ...createBedroomScenario(night), health: { ...NO_HEALTH_DATA, sleepSamples } };
}

/** Delivers only heart rate and motion, from the watch. */
export function createWatchScenario(night: LabeledNight): Scenario {
  const shiftToNight = <T extends { at: number }>(reading: T): T => ({
    ...reading,
    at: NIGHT_START_AT + Math.round(reading.at),
  });
  const heartRate = night.heartRate.map(shiftToNight);
  const motion = night.motion.map(shiftToNight);
  return { ...createBedroomScenario(night), watch: { deliveryIntervalSec: 30, heartRate, motion } };
}

function createBedroomScenario({ durationMs }: LabeledNight): Scenario {
  const nightEndAt = NIGHT_START_AT + durationMs;
  return {
    timeZone: TEST_TIME_ZONE.id,
    startAt: NIGHT_START_AT - HOUR_MS,
    endAt: nightEndAt + HOUR_MS,
    goalMin: DEFAULT_GOAL_MIN,
    hubScheduleEnabled: false,
    devices: DEVICES,
    recipes: RECIPES,
    health: NO_HEALTH_DATA,
    events: [
      { at: NIGHT_START_AT, type: 'startNight' },
      { at: nightEndAt, type: 'endNight' },
    ],
  };
}
