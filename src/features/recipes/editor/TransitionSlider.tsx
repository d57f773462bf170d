import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSeconds } from '../../../domain/format/duration-format';
import { MAX_TRANSITION_SEC } from '../../../domain/recipes/recipe';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/theme';

const TITLE = 'How gradually';
const STEP_SEC = 30;

interface TransitionSliderProps {
  transitionSec: number;
  onChange: (transitionSec: number) => void;
}

export function TransitionSlider({ transitionSec, onChange }: TransitionSliderProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text variant="sectionTitle" role="heading">
          {TITLE}
        </Text>
        <Text aria-hidden variant="rowTitle">
          {formatTransition(transitionSec)}
        </Text>
      </View>
      <Slider
        label={TITLE}
        valueText={formatTransition(transitionSec)}
        value={transitionSec}
        min={0}
        max={MAX_TRANSITION_SEC}
        step={STEP_SEC}
        onChange={onChange}
      />
      <View aria-hidden style={[styles.row, styles.limits]}>
        {[0, MAX_TRANSITION_SEC].map((limitSec) => (
          <Text key={limitSec} variant="caption" color={colors.tertiary}>
            {formatTransition(limitSec)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function formatTransition(transitionSec: number): string {
  return transitionSec === 0 ? 'At once' : formatSeconds(transitionSec);
}

const styles = StyleSheet.create({
  section: { marginVertical: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  limits: { marginTop: -spacing.xxs, pointerEvents: 'none' },
});
