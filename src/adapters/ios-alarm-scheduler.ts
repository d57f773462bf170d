import Joi from 'joi';

import { captureErrors } from './capture-errors';
import { NativeBridge, type NativeDependencies } from './native-bridge';
import type { AlarmResponse } from '../domain/alarm/system-alarm';
import type { AlarmScheduler, ScheduledSystemAlarm } from '../platform/alarm-scheduler';
import type { Permission } from '../platform/permission';

const permissionSchema = Joi.string<Permission>().valid('undetermined', 'granted', 'denied');

const alarmsSchema = Joi.array<ScheduledSystemAlarm[]>().items(
  Joi.object<ScheduledSystemAlarm>({
    id: Joi.string(),
    state: Joi.valid('scheduled', 'alerting', 'snoozed'),
  }),
);

const responsesSchema = Joi.array<AlarmResponse[]>().items(
  Joi.object<AlarmResponse>({
    type: Joi.valid('stop', 'snooze'),
    source: Joi.valid('phone', 'watch'),
    at: Joi.number(),
    targetAt: Joi.number().optional().default(null),
  }),
);

export function createIosAlarmScheduler(dependencies: NativeDependencies): AlarmScheduler {
  const { nativeModule } = dependencies;
  const bridge = new NativeBridge(dependencies, 'alarm_payload_invalid');

  return {
    getPermission: () => bridge.runQuery(permissionSchema, () => nativeModule.getAlarmPermission()),
    requestPermission: () =>
      bridge.runQuery(permissionSchema, () => nativeModule.requestAlarmPermission()),
    applyPlan: (plan, idsToStop) =>
      captureErrors(() => nativeModule.applyAlarmPlan(JSON.stringify(plan), idsToStop)),
    listAlarms: async () => {
      const result = await bridge.runQuery(alarmsSchema, () => nativeModule.listAlarms());
      // Swift encodes a UUID in uppercase.
      return result.map((alarms) =>
        alarms.map(({ id, state }) => ({ id: id.toLowerCase(), state })),
      );
    },
    listResponses: () => bridge.runQuery(responsesSchema, () => nativeModule.listAlarmResponses()),
    subscribe: (listener) => bridge.addListeners({ onAlarmChange: listener }),
  };
}
