import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { LaneLayout } from './lane-layout';
import type { Scale } from '../../ui/charts/chart-scale';
import { FadingFill } from '../../ui/charts/FadingFill';
import { DASH_PATTERN } from '../../ui/charts/GridLine';
import { splitIntoRuns } from '../../ui/charts/line-runs';
import { createAreaPath, createLinePath } from '../../ui/charts/svg-paths';
import { ROLE_ICONS } from '../../ui/device-roles';

const LAMP_FILL = { topOpacity: 0.7, bottomOpacity: 0.15 };
const CLIMATE_FILL = { topOpacity: 0.36, bottomOpacity: 0.03 };

/** One device's line over a fading fill. A lamp's line is dashed while it is off. */
export function LaneShapes({ layout, getX }: { layout: LaneLayout; getX: Scale }): ReactNode {
  const { lane, top, bottom, getY } = layout;
  const { color } = ROLE_ICONS[lane.role];
  const isLamp = lane.role === 'light';
  const points = lane.points.map(({ at, value }) => ({
    x: getX(at),
    y: getY(value),
    isDark: isLamp && value === 0,
  }));
  const solidRuns = splitIntoRuns(points, (previous, next) => previous.isDark && next.isDark);
  const dashedRuns = splitIntoRuns(points, (previous, next) => !previous.isDark || !next.isDark);

  return (
    <G>
      <FadingFill color={color} top={top} bottom={bottom} {...(isLamp ? LAMP_FILL : CLIMATE_FILL)}>
        <Path d={createAreaPath(points, bottom)} />
      </FadingFill>
      <G fill="none" stroke={color} strokeLinejoin="round">
        <Path d={solidRuns.map(createLinePath).join('')} strokeWidth={1.5} />
        <Path
          d={dashedRuns.map(createLinePath).join('')}
          strokeDasharray={DASH_PATTERN}
          strokeOpacity={0.5}
        />
      </G>
    </G>
  );
}
