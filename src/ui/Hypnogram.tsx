import { type ReactNode, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ChartReveal } from './ChartReveal';
import {
  getHypnogramHeight,
  getStageCenterY,
  HYPNOGRAM_METRICS,
  type HypnogramVariant,
  layOutHypnogram,
} from './hypnogram-layout';
import { colors, stageColors } from './theme';
import { useLayoutWidth } from './use-layout-width';
import type { StageSegment } from '../domain/sleep/health-samples';
import { type RecordedStage, SLEEP_STAGES } from '../domain/sleep/stages';
import type { Interval } from '../domain/time/timestamp';

const CONNECTOR_OPACITY = 0.45;

interface ShapeProps {
  segments: readonly StageSegment[];
  variant?: HypnogramVariant;
  /** The time axis. Defaults to the span of `segments`. */
  interval?: Interval;
  /** The other stages are drawn in gray. */
  focusedStages?: readonly RecordedStage[];
}

interface HypnogramProps extends ShapeProps {
  /** The spoken summary. Omit it inside a control that has its own label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Fills the width of its container. */
export function Hypnogram({
  label,
  style,
  variant = 'full',
  ...shapeProps
}: HypnogramProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const height = getHypnogramHeight(variant);
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={[{ height }, style]}
    >
      {width > 0 && (
        <ChartReveal width={width}>
          <Svg width={width} height={height}>
            <HypnogramShapes width={width} variant={variant} {...shapeProps} />
          </Svg>
        </ChartReveal>
      )}
    </View>
  );
}

/** The bars and connectors, for a chart that has its own `Svg`. */
export function HypnogramShapes({
  segments,
  width,
  variant = 'full',
  interval,
  focusedStages,
}: ShapeProps & { width: number }): ReactNode {
  const gradientId = useId();
  const firstSegment = segments[0];
  const lastSegment = segments.at(-1);
  if (!firstSegment || !lastSegment) return null;

  const axis = interval ?? { startAt: firstSegment.startAt, endAt: lastSegment.endAt };
  const { bars, connectors } = layOutHypnogram(segments, axis, width, variant);
  const { barHeight, barRadius } = HYPNOGRAM_METRICS[variant];
  const height = getHypnogramHeight(variant);
  const getColor = (stage: RecordedStage): string =>
    !focusedStages || focusedStages.includes(stage) ? stageColors[stage] : colors.unfocused;

  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          {SLEEP_STAGES.map((stage) => (
            <Stop
              key={stage}
              offset={getStageCenterY(stage, variant) / height}
              stopColor={getColor(stage)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <G fill={`url(#${gradientId})`} fillOpacity={CONNECTOR_OPACITY}>
        {connectors.map((connector, index) => (
          <Rect key={index} {...connector} />
        ))}
      </G>
      {bars.map(({ stage, ...bar }, index) => (
        <Rect
          key={index}
          height={barHeight}
          rx={Math.min(barRadius, bar.width / 2)}
          fill={getColor(stage)}
          {...bar}
        />
      ))}
    </G>
  );
}
