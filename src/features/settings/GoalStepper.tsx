import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { formatLongDuration } from '../../domain/format/duration-format';
import { GOAL_RANGE_MIN } from '../../domain/settings/settings';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { DurationValue } from '../../ui/DisplayValue';
import { playHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function GoalStepper(): ReactNode {
  const { goalMin } = useSettings();
  const updateSettings = useUpdateSettings();
  const { min, max, step } = GOAL_RANGE_MIN;

  const saveGoal = async (newGoalMin: number): Promise<void> => {
    playHaptic('selection');
    if (await updateSettings({ goalMin: newGoalMin })) {
      AccessibilityInfo.announceForAccessibility(formatLongDuration(newGoalMin));
    }
  };

  return (
    <View style={styles.container}>
      <Text variant="secondary" align="center">
        Nightly goal
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="Decrease goal"
          disabled={goalMin <= min}
          onPress={() => saveGoal(goalMin - step)}
        />
        <DurationValue durationMin={goalMin} align="center" style={styles.value} />
        <IconButton
          icon={Plus}
          label="Increase goal"
          disabled={goalMin >= max}
          onPress={() => saveGoal(goalMin + step)}
        />
      </View>
      <Text variant="note" align="center">
        Your score and sleep debt are measured against this.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  // Fits the widest goal, so that the buttons stay under the finger.
  value: { minWidth: 216 },
});
