import { type ReactNode, useId } from 'react';
import { Defs, G, LinearGradient, Stop } from 'react-native-svg';

interface FadingFillProps {
  color: string;
  top: number;
  bottom: number;
  topOpacity: number;
  bottomOpacity?: number;
  /** The SVG shapes to fill. */
  children: ReactNode;
}

export function FadingFill({
  color,
  top,
  bottom,
  topOpacity,
  bottomOpacity = 0,
  children,
}: FadingFillProps): ReactNode {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={top}
          y2={bottom}
        >
          <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
          <Stop offset={1} stopColor={color} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <G fill={`url(#${gradientId})`}>{children}</G>
    </G>
  );
}
