import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { Point } from './chart-scale';

interface BarProps extends Point {
  width: number;
  height: number;
  radius?: number;
  /** Inherited from the parent when omitted. */
  fill?: string;
}

/** An SVG rectangle whose corners stay circular however thin it is. */
export function Bar({ radius = 0, ...props }: BarProps): ReactNode {
  return <Rect rx={Math.min(radius, props.width / 2, props.height / 2)} {...props} />;
}
