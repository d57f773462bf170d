import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../ui/theme';

const STEPS = ['welcome', 'health', 'home'] as const;

export type OnboardingStep = (typeof STEPS)[number];

export function StepIndicator({ step }: { step: OnboardingStep }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${STEPS.indexOf(step) + 1} of ${STEPS.length}`}
      style={styles.indicator}
    >
      {STEPS.map((name) => (
        <View key={name} style={[styles.dot, name === step && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 6,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  dot: { width: 6, height: 6, borderRadius: radii.capsule, backgroundColor: colors.unfocused },
  currentDot: { width: 22, backgroundColor: colors.primary },
});
