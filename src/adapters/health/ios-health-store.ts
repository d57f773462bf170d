import Joi from 'joi';

import { parseHealthSample } from './parse-health-sample';
import {
  BIOMETRIC_TYPES,
  type HealthSample,
  type HealthSampleType,
} from '../../domain/sleep/health-samples';
import type { HealthChanges, HealthStore } from '../../platform/health-store';
import { captureErrors } from '../capture-errors';
import { NativeBridge, type NativeDependencies } from '../native-bridge';

interface ChangesPayload extends Omit<HealthChanges, 'samples'> {
  samples: unknown[];
}

const samplesSchema = Joi.array<unknown[]>();

const changesSchema = Joi.object<ChangesPayload>({
  samples: samplesSchema,
  deletedIds: Joi.array().items(Joi.string()),
  anchor: Joi.string(),
  hasMore: Joi.boolean(),
});

const eventSchema = Joi.object<{ type: HealthSampleType }>({
  type: Joi.valid('sleep', ...BIOMETRIC_TYPES),
});

export function createIosHealthStore(dependencies: NativeDependencies): HealthStore {
  const { nativeModule } = dependencies;
  const bridge = new NativeBridge(dependencies, 'health_payload_invalid');

  const parseSamples = (payloads: readonly unknown[]): HealthSample[] => {
    const samples = payloads.map(parseHealthSample).filter((sample) => sample !== null);
    if (samples.length < payloads.length) bridge.reportInvalidPayload();
    return samples;
  };

  return {
    requestAccess: () => captureErrors(() => nativeModule.requestHealth()),
    querySamples: async ({ startAt, endAt }, types, limitPerType) => {
      const result = await bridge.runQuery(samplesSchema, () =>
        nativeModule.querySamples(startAt, endAt, types, limitPerType ?? null),
      );
      return result.map(parseSamples);
    },
    queryChanges: async (type, anchor, sinceAt) => {
      const result = await bridge.runQuery(changesSchema, () =>
        nativeModule.querySampleChanges(type, anchor, sinceAt),
      );
      return result.map((changes) => ({
        ...changes,
        samples: parseSamples(changes.samples),
      }));
    },
    subscribe: (listener) => {
      void captureErrors(() => nativeModule.observeSleepSamples());
      return bridge.addListeners({
        onHealthChange: (payload) =>
          bridge.validatePayload(eventSchema, payload).map(({ type }) => listener(type)),
      });
    },
  };
}
