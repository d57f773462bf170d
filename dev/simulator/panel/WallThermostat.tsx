import type { ReactNode } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { sceneColors } from './scene-colors';
import { useDevice } from './use-device';
import { getDeviceValue } from '../../../src/domain/devices/device-state';
import { colors, fontFamilies } from '../../../src/ui/theme';
import { useSimulatorFormatter } from '../use-simulator';

export function WallThermostat(): ReactNode {
  const device = useDevice('thermostat');
  const formatter = useSimulatorFormatter();
  if (!device) return null;
  const celsius = device.reachable ? getDeviceValue(device, device.state) : null;
  return (
    <G>
      <Circle
        cx={186}
        cy={88}
        r={14}
        fill={sceneColors.floor}
        stroke={sceneColors.lampOff}
        strokeWidth={2}
      />
      {celsius !== null && (
        <Text
          transform="translate(186 91.5)"
          textAnchor="middle"
          fontSize={10}
          fontFamily={fontFamilies.medium}
          fill={colors.climate}
        >
          {formatter.formatTemperatureValue(celsius)}
        </Text>
      )}
    </G>
  );
}
