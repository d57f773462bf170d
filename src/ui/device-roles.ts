import Fan from 'lucide-react-native/icons/fan';
import Lamp from 'lucide-react-native/icons/lamp';
import Plug from 'lucide-react-native/icons/plug';
import Thermometer from 'lucide-react-native/icons/thermometer';

import type { IconComponent } from './Icon';
import { colors } from './theme';
import type { DeviceRole } from '../domain/devices/device';

/** Props for `Icon` and `IconTile`. */
export const ROLE_ICONS: Record<DeviceRole, { icon: IconComponent; color: string }> = {
  light: { icon: Lamp, color: colors.accent },
  thermostat: { icon: Thermometer, color: colors.climate },
  fan: { icon: Fan, color: colors.climate },
  ignore: { icon: Plug, color: colors.tertiary },
};
