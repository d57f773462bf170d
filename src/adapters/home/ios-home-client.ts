import {
  convertToDeviceState,
  convertToHome,
  deviceEventSchema,
  homesSchema,
  valuesSchema,
} from './home-payloads';
import type { HomeClient } from '../../platform/home-client';
import { captureErrors } from '../capture-errors';
import { NativeBridge, type NativeDependencies } from '../native-bridge';

export function createIosHomeClient(dependencies: NativeDependencies): HomeClient {
  const { nativeModule } = dependencies;
  const bridge = new NativeBridge(dependencies, 'home_payload_invalid');

  return {
    requestAccess: () => captureErrors(() => nativeModule.requestHome()),
    listHomes: async () => {
      const result = await bridge.runQuery(homesSchema, () => nativeModule.listAccessories());
      return result.map((homes) => homes.map(convertToHome));
    },
    readDevice: async (deviceId) => {
      const result = await bridge.runQuery(valuesSchema, () =>
        nativeModule.readCharacteristics(deviceId),
      );
      return result.map(convertToDeviceState);
    },
    writeCharacteristic: ({ deviceId, characteristic, value }) =>
      captureErrors(() => nativeModule.writeCharacteristic(deviceId, characteristic, value)),
    observeDevices: (deviceIds) =>
      captureErrors(() => nativeModule.observeCharacteristics(deviceIds)),
    subscribe: (listener) =>
      bridge.addListeners({
        onHomesChange: () => listener({ type: 'homesChanged' }),
        onDeviceChange: (payload) =>
          bridge
            .validatePayload(deviceEventSchema, payload)
            .map(({ deviceId, values }) =>
              listener({ type: 'deviceChanged', deviceId, changes: convertToDeviceState(values) }),
            ),
      }),
  };
}
