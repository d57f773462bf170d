import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { sceneColors } from './scene-colors';
import { useDeviceLevel } from './use-device';
import { colors } from '../../../src/ui/theme';

/** Its blades blur, and its airflow shows, as the speed rises. */
export function CeilingFan(): ReactNode {
  const level = useDeviceLevel('fan');
  if (level === null) return null;
  const intensity = Math.sqrt(level);
  return (
    <G fill={sceneColors.lampOff}>
      <Rect transform="translate(154.5 0)" width={3} height={16} />
      <Path
        d="M148 20c-14-4-30-4-40 0 10 4 26 4 40 1z M164 20c14-4 30-4 40 0-10 4-26 4-40 1z"
        opacity={1 - 0.7 * intensity}
      />
      <Ellipse cx={156} cy={20} rx={48} ry={5} opacity={0.55 * intensity} />
      <Rect transform="translate(146 14)" width={20} height={12} rx={6} />
      <Path
        d="M122 35q34 9 68 0 M132 46q24 7 48 0 M142 57q14 4 28 0"
        fill="none"
        stroke={colors.climate}
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.7 * intensity}
      />
    </G>
  );
}
