import type { ScenarioHealth } from './scenario';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { FakeHealthStore, NewHealthSample } from '../fakes/fake-health-store';

export interface HealthDelivery {
  at: Timestamp;
  samples: NewHealthSample[];
}

export function scheduleHealthSamples(
  healthStore: FakeHealthStore,
  health: Partial<ScenarioHealth>,
): void {
  for (const { at, samples } of listHealthDeliveries(health)) healthStore.addSamples(samples, at);
}

/** In time order. A sample is delivered at its `createdAt`, or else at its end. */
export function listHealthDeliveries({
  sleepSamples = [],
  heartRate = [],
  hrv = [],
  wristTemperature = [],
}: Partial<ScenarioHealth>): HealthDelivery[] {
  const deliveries = new Map<Timestamp, NewHealthSample[]>();
  const addSample = (sample: NewHealthSample, createdAt = sample.endAt): void => {
    const delivery = deliveries.get(createdAt) ?? [];
    delivery.push(sample);
    deliveries.set(createdAt, delivery);
  };

  for (const { stage, start, end, source: name, createdAt } of sleepSamples) {
    const source = name === 'watch' || name === 'phone' ? name : 'other';
    addSample({ type: 'sleep', stage, source, startAt: start, endAt: end }, createdAt);
  }
  for (const { at, bpm, createdAt } of heartRate) {
    addSample({ type: 'heartRate', value: bpm, startAt: at, endAt: at }, createdAt);
  }
  for (const { at, sdnnMs, createdAt } of hrv) {
    addSample({ type: 'hrv', value: sdnnMs, startAt: at, endAt: at }, createdAt);
  }
  for (const { start, end, celsius, createdAt } of wristTemperature) {
    addSample({ type: 'wristTemperature', value: celsius, startAt: start, endAt: end }, createdAt);
  }

  return [...deliveries]
    .map(([at, samples]) => ({ at, samples }))
    .sort((first, second) => first.at - second.at);
}
