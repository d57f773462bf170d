import type { Characteristic, ValueRange } from './device';

/** HomeKit's defaults, which an accessory may override. */
export const DEFAULT_RANGES: Readonly<Record<Characteristic, ValueRange>> = {
  power: { min: 0, max: 1, step: 1 },
  brightness: { min: 0, max: 100, step: 1 },
  fanSpeed: { min: 0, max: 100, step: 1 },
  targetTemp: { min: 10, max: 38, step: 0.1 },
  heatingThreshold: { min: 0, max: 25, step: 0.1 },
  coolingThreshold: { min: 10, max: 35, step: 0.1 },
};
