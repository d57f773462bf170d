import type { TemperatureUnit } from './settings';

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FAHRENHEIT_AT_ZERO_CELSIUS = 32;

/** The result is not rounded. */
export function convertToDisplayUnit(celsius: number, unit: TemperatureUnit): number {
  return unit === 'C' ? celsius : celsius * FAHRENHEIT_PER_CELSIUS + FAHRENHEIT_AT_ZERO_CELSIUS;
}

/** The result is not rounded, so that a whole °F value survives storage in °C. */
export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return unit === 'C' ? value : (value - FAHRENHEIT_AT_ZERO_CELSIUS) / FAHRENHEIT_PER_CELSIUS;
}

/** Converts a difference between two temperatures. */
export function convertDeltaToDisplayUnit(deltaCelsius: number, unit: TemperatureUnit): number {
  return unit === 'C' ? deltaCelsius : deltaCelsius * FAHRENHEIT_PER_CELSIUS;
}
