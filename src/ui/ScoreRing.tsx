import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useTransitionValue } from './animation';
import { Text } from './Text';
import { colors, motion, scorePartColors } from './theme';
import { layOutScoreArcs, type ScoreArc } from '../domain/scoring/score-arcs';
import type { ScoreParts } from '../domain/sleep/night';

const RING_METRICS = {
  large: { diameter: 128, strokeWidth: 8, textVariant: 'displayMedium' },
  medium: { diameter: 68, strokeWidth: 5, textVariant: 'summaryTitle' },
  small: { diameter: 44, strokeWidth: 3, textVariant: 'bodySerif' },
} as const;

const GAP_PER_STROKE_WIDTH = 1.55;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps {
  /** `null` draws an empty ring for an unscored night. */
  score: number | null;
  /** Without parts, one arc shows the total. */
  parts?: ScoreParts | null;
  size?: keyof typeof RING_METRICS;
}

export function ScoreRing({ score, parts, size = 'large' }: ScoreRingProps): ReactNode {
  const { diameter, strokeWidth, textVariant } = RING_METRICS[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const totalArc: ScoreArc = {
    part: 'duration',
    startOffset: 0,
    trackLength: circumference,
    filledLength: (circumference * (score ?? 0)) / 100,
  };
  const arcs = parts
    ? layOutScoreArcs(parts, circumference, GAP_PER_STROKE_WIDTH * strokeWidth)
    : [totalArc];

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No sleep score' : `Sleep score ${score} out of 100`}
      style={{ width: diameter, height: diameter }}
    >
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-diameter / 2} ${-diameter / 2} ${diameter} ${diameter}`}
      >
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          {arcs.map((arc) => (
            <Arc key={arc.part} arc={arc} radius={radius} />
          ))}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant={textVariant} color={colors.primary} maxFontSizeMultiplier={1}>
          {score ?? '–'}
        </Text>
        {size === 'large' && (
          <Text variant="note" maxFontSizeMultiplier={1.3}>
            Score
          </Text>
        )}
      </View>
    </View>
  );
}

function Arc({ arc, radius }: { arc: ScoreArc; radius: number }): ReactNode {
  const { part, startOffset, trackLength, filledLength } = arc;
  const circumference = 2 * Math.PI * radius;
  const progress = useTransitionValue(1, motion.revealMs, 0);
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - progress.get()) * filledLength,
  }));
  return (
    <G transform={`rotate(${(startOffset / circumference) * 360 - 90})`}>
      <Circle
        r={radius}
        stroke={colors.scoreTrack}
        strokeDasharray={[trackLength, circumference]}
      />
      {filledLength > 0 && (
        <AnimatedCircle
          r={radius}
          stroke={scorePartColors[part]}
          strokeDasharray={[filledLength, circumference]}
          animatedProps={fillProps}
        />
      )}
    </G>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
