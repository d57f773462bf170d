import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSeconds } from '../../domain/format/duration-format';
import type { Recipe } from '../../domain/recipes/recipe';
import { describeRecipe } from '../../domain/recipes/recipe-sentence';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { useFormatter } from '../../state/use-formatter';
import { usePaywallGate } from '../../state/use-paywall-gate';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { attachUnits } from '../../ui/attach-units';
import { IconLabel } from '../../ui/IconLabel';
import { RecipeSentence } from '../../ui/RecipeSentence';
import { Switch } from '../../ui/Switch';
import { Span, Text } from '../../ui/Text';
import { applyOpacity, colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface RecipeRowProps {
  recipe: Recipe;
  warnings: readonly string[];
}

export function RecipeRow({ recipe, warnings }: RecipeRowProps): ReactNode {
  const { recipeLibrary } = useServices();
  const sentence = describeRecipe(recipe, useDeviceCatalog(), useFormatter());
  const openPath = usePaywallGate('recipes');
  const runAction = useRunAction();
  const { id, name, enabled, transitionSec } = recipe;

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Edits the recipe"
          onPress={() => openPath(`/recipe/${id}`)}
          style={styles.summary}
        >
          <Text variant="note" color={colors.tertiary}>
            <Span font="medium" color={colors.primary}>
              {name}
            </Span>
            {transitionSec === 0
              ? ' · at once'
              : ` · over ${attachUnits(formatSeconds(transitionSec))}`}
          </Text>
          <RecipeSentence parts={sentence} />
        </Touchable>
        <Switch
          label={name}
          value={enabled}
          onChange={(value) =>
            runAction('recipe_save_failed', () => recipeLibrary.setEnabled(id, value))
          }
        />
      </View>
      {warnings.length > 0 && (
        <View style={styles.badges}>
          {warnings.map((warning, index) => (
            <IconLabel
              key={index}
              icon={TriangleAlert}
              variant="caption"
              color={colors.alert}
              style={styles.badge}
            >
              <Span font="medium">{warning}</Span>
            </IconLabel>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, gap: 3, paddingVertical: 15 },
  badges: { alignItems: 'flex-start', gap: 6, marginTop: -6, marginBottom: 15 },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.field,
    backgroundColor: applyOpacity(colors.alert, 0.11),
  },
});
