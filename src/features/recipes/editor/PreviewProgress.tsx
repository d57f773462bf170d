import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PREVIEW_HOLD_MS, PREVIEW_RAMP_MS } from '../../../services/recipes/recipe-preview';
import { useServices } from '../../../state/use-services';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { motion, spacing } from '../../../ui/theme';

/** Measures the time since it was mounted, so mount it when the preview starts. */
export function PreviewProgress(): ReactNode {
  const { clock, recipePreview } = useServices();
  const { status, outcomes } = useStore(recipePreview.store);
  const [startAt] = useState(() => clock.now());
  const [now, setNow] = useState(startAt);
  useEffect(
    () => clock.scheduleAt(now + motion.selectionMs, () => setNow(clock.now())),
    [clock, now],
  );

  const isRestoring = status === 'restoring';
  const runningText = outcomes.length === 0 ? 'Changing your devices…' : 'This is how it ends.';
  const progress = Math.min(1, (now - startAt) / (PREVIEW_RAMP_MS + PREVIEW_HOLD_MS));

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Text variant="label">{isRestoring ? 'Putting everything back…' : runningText}</Text>
        <ProgressBar label="Trying the recipe" progress={isRestoring ? 1 : progress} />
      </View>
      <Chip label="Stop" disabled={isRestoring} onPress={() => recipePreview.cancelPreview()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  status: { flex: 1, gap: spacing.xs },
});
