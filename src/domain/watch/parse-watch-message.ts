import Joi from 'joi';

import { WATCH_COMMANDS, WATCH_PROTOCOL_VERSION, type WatchMessage } from './watch-message';
import { MINUTE_MS } from '../time/duration';

type ParsedWatchMessage =
  | { type: 'valid'; message: WatchMessage }
  /** From a newer watch app: the two apps are not updated at the same moment. */
  | { type: 'unsupported' }
  | { type: 'malformed' };

/** A reading from the future would stay the newest observation and hide the real ones. */
const MAX_READING_LEAD_MS = MINUTE_MS;

const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  allowUnknown: true,
  convert: false,
  presence: 'required',
};

const timestampSchema = Joi.number().positive();

const headerSchema = Joi.object<{ version: number; type: string }>({
  version: Joi.number().integer().min(1),
  type: Joi.string(),
}).prefs(VALIDATION_OPTIONS);

const envelopeSchema = Joi.object({ id: Joi.string(), sentAt: timestampSchema }).prefs(
  VALIDATION_OPTIONS,
);

const BODY_SCHEMAS: Record<WatchMessage['type'], Joi.SchemaMap> = {
  signals: {
    // The estimator skips an implausible rate, so that it does not cost the message's others.
    heartRate: Joi.array().items(Joi.object({ at: timestampSchema, bpm: Joi.number() }).optional()),
    motion: Joi.array().items(
      Joi.object({ at: timestampSchema, motionPeakG: Joi.number().min(0) }).optional(),
    ),
  },
  status: {
    batteryPercent: Joi.number().min(0).max(100).allow(null),
    isContinuousTracking: Joi.boolean(),
    confirmedTargetAt: timestampSchema.allow(null),
  },
  command: {
    command: Joi.valid(...WATCH_COMMANDS),
    dismissedTargetAt: timestampSchema.allow(null),
  },
  alarmRang: { targetAt: timestampSchema, reason: Joi.valid('motion', 'deadline', 'phone') },
};

const messageSchemas = new Map<string, Joi.ObjectSchema<WatchMessage>>(
  Object.entries(BODY_SCHEMAS).map(([type, body]) => [type, envelopeSchema.keys(body)]),
);

export function parseWatchMessage(json: string): ParsedWatchMessage {
  const payload = parseJson(json);
  const header = headerSchema.validate(payload);
  if (header.error) return { type: 'malformed' };

  const schema = messageSchemas.get(header.value.type);
  if (!schema || header.value.version > WATCH_PROTOCOL_VERSION) return { type: 'unsupported' };

  const result = schema.validate(payload);
  if (result.error || hasFutureReading(result.value)) return { type: 'malformed' };
  return { type: 'valid', message: result.value };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function hasFutureReading(message: WatchMessage): boolean {
  if (message.type !== 'signals') return false;
  const readings = [...message.heartRate, ...message.motion];
  return readings.some(({ at }) => at > message.sentAt + MAX_READING_LEAD_MS);
}
