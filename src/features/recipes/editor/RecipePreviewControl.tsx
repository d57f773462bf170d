import { dequal } from 'dequal';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeOutcome } from './preview-outcome';
import { PreviewProgress } from './PreviewProgress';
import type { Recipe } from '../../../domain/recipes/recipe';
import { useServices } from '../../../state/use-services';
import { Button } from '../../../ui/Button';
import { IconLabel } from '../../../ui/IconLabel';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/theme';
import { showInfoToast } from '../../../ui/toasts';

const RESULT_ICONS = {
  ok: { icon: Check, iconColor: colors.climate },
  skipped: { icon: Info },
  cancelled: { icon: Info },
  unreachable: { icon: CircleAlert, color: colors.alert },
  failed: { icon: CircleAlert, color: colors.alert },
};

interface RecipePreviewControlProps {
  recipe: Recipe;
  hasValidActions: boolean;
  /** Called instead of starting the preview when `hasValidActions` is false. */
  onInvalid: () => void;
}

/** "Try it now", with its progress and each device's outcome. Unmounting stops the preview. */
export function RecipePreviewControl({
  recipe,
  hasValidActions,
  onInvalid,
}: RecipePreviewControlProps): ReactNode {
  const { recipePreview } = useServices();
  const { status, outcomes: latestOutcomes } = useStore(recipePreview.store);
  // The store keeps its outcomes after an edit, and after the editor has closed.
  const [previewedActions, setPreviewedActions] = useState<Recipe['actions'] | null>(null);
  const outcomes = dequal(previewedActions, recipe.actions) ? latestOutcomes : [];
  const announcement = outcomes.map(describeOutcome).join('. ');

  useEffect(() => () => recipePreview.cancelPreview(), [recipePreview]);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const startPreview = (): void => {
    if (!hasValidActions) onInvalid();
    else if (recipePreview.startPreview(recipe) === 'started') setPreviewedActions(recipe.actions);
    else
      showInfoToast(
        'A device is busy',
        'A recipe or the night light is using it. Try again later.',
      );
  };

  return (
    <View style={styles.section}>
      {status === 'idle' ? (
        <Button label="Try it now" variant="secondary" icon={Play} onPress={startPreview} />
      ) : (
        <PreviewProgress />
      )}
      {outcomes.length === 0 && (
        <Text variant="note" color={colors.tertiary} align="center">
          Takes a few seconds, then puts everything back.
        </Text>
      )}
      {outcomes.map((outcome) => (
        <IconLabel key={outcome.deviceId} style={styles.outcome} {...RESULT_ICONS[outcome.result]}>
          {describeOutcome(outcome)}
        </IconLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginBottom: spacing.md },
  outcome: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
