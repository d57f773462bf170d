import { parseTime } from './test-phone';
import type {
  AlarmReadiness,
  ReadinessInput,
  WatchReadiness,
} from '../../src/domain/readiness/readiness';

interface ReadinessOverrides extends Partial<Omit<ReadinessInput, 'watch' | 'alarm'>> {
  watch?: Partial<WatchReadiness>;
  alarm?: Partial<AlarmReadiness> | null;
}

/** An evening without a problem: an audible alarm from 06:30 to 07:00, 3 devices and 4 recipes. */
export function createReadinessInput({
  watch,
  alarm,
  ...overrides
}: ReadinessOverrides = {}): ReadinessInput {
  const defaultAlarm: AlarmReadiness = {
    wakeWindow: { startAt: parseTime('06:30'), targetAt: parseTime('07:00') },
    delivery: 'system',
    hapticOnly: false,
    isWatchConfirmed: false,
  };
  return {
    now: parseTime('22:00'),
    phoneBattery: { percent: 76, isCharging: true },
    watch: {
      isPaired: true,
      isAppInstalled: true,
      isComplicationEnabled: true,
      isContinuousTracking: false,
      batteryPercent: 82,
      statusAt: parseTime('21:50'),
      ...watch,
    },
    hasHealthData: true,
    alarm: alarm === null ? null : { ...defaultAlarm, ...alarm },
    homeStatus: 'ready',
    mappedDevices: ['Bedside lamp', 'Thermostat', 'Ceiling fan'].map((name) => ({
      name,
      reachable: true,
    })),
    isAway: false,
    areRecipesUnlocked: true,
    recipeCount: 4,
    hubStatus: 'off',
    ...overrides,
  };
}
