import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMissingParts } from './describe-missing-parts';
import {
  calculateScoreBreakdown,
  SCORE_PART_LABELS,
  type ScorePartPoints,
} from '../../domain/scoring/score-breakdown';
import type { Night } from '../../domain/sleep/night';
import { openPaywall, useIsUnlocked } from '../../state/use-paywall-gate';
import { Chip } from '../../ui/Chip';
import { Dot } from '../../ui/Dot';
import { Icon } from '../../ui/Icon';
import { ScoreRing } from '../../ui/ScoreRing';
import { Span, Text } from '../../ui/Text';
import { colors, scorePartColors, sizes, spacing } from '../../ui/theme';

export function ScoreSection({ night }: { night: Night }): ReactNode {
  const isUnlocked = useIsUnlocked('scoreBreakdown');
  const { score, scoreParts } = night;
  if (score === null || scoreParts === null) return null;

  const footnote = describeMissingParts(night);
  return (
    <View style={styles.section}>
      <View style={styles.score}>
        <ScoreRing score={score} parts={isUnlocked ? scoreParts : null} />
        <View style={styles.parts}>
          {calculateScoreBreakdown(score, scoreParts).map((part) => (
            <ScorePartRow key={part.name} part={part} isUnlocked={isUnlocked} />
          ))}
        </View>
      </View>
      {!isUnlocked && (
        <Chip label="See what made your score" icon={Lock} onPress={() => openPaywall()} />
      )}
      {isUnlocked && footnote !== null && (
        <Text variant="note" color={colors.tertiary}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

function ScorePartRow({
  part,
  isUnlocked,
}: {
  part: ScorePartPoints;
  isUnlocked: boolean;
}): ReactNode {
  const { name, percent, points, maxPoints } = part;
  const spokenPoints = percent === null ? 'not counted' : `${points} of ${maxPoints} points`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${SCORE_PART_LABELS[name]}, ${isUnlocked ? spokenPoints : 'locked'}`}
      style={styles.part}
    >
      <Dot color={isUnlocked && percent !== null ? scorePartColors[name] : colors.unfocused} />
      <Text variant="label" font="regular" style={styles.partName}>
        {SCORE_PART_LABELS[name]}
      </Text>
      {!isUnlocked && <Icon icon={Lock} size={sizes.smallIcon} color={colors.tertiary} />}
      {isUnlocked && (
        <Text variant="label" font="regular" color={colors.secondary}>
          {percent !== null && (
            <Span font="medium" color={colors.primary}>
              {points}
            </Span>
          )}
          {percent === null ? '–' : ` / ${maxPoints}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: -spacing.xs },
  // With large text, the parts move below the ring.
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  parts: { flexGrow: 1, maxWidth: '100%' },
  part: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  partName: { flexGrow: 1, flexShrink: 1 },
});
