import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRecipeSteps } from './recipe-steps';
import { RecipeBlockerRow } from './RecipeBlockerRow';
import { RecipeTimeline } from './RecipeTimeline';
import { formatCount } from '../../domain/format/text-format';
import { findRecipeBlocker, type ReadinessInput } from '../../domain/readiness/readiness';
import { listActiveRecipes } from '../../domain/recipes/active-recipes';
import { describeRecipe } from '../../domain/recipes/recipe-sentence';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { useFormatter } from '../../state/use-formatter';
import { useRecipes } from '../../state/use-recipes';
import { RecipeSentence } from '../../ui/RecipeSentence';
import { SectionHeader } from '../../ui/SectionHeader';
import { spacing } from '../../ui/theme';

export function RecipeSection({ readiness }: { readiness: ReadinessInput }): ReactNode {
  const blocker = findRecipeBlocker(readiness);
  // Missing health data has its own card, and can end during the night.
  const hasRecipes = blocker === null || blocker === 'no_health_data';
  const action = {
    label: formatCount(readiness.recipeCount, 'recipe'),
    onPress: () => router.navigate('/recipes'),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title="While you sleep" action={hasRecipes ? action : undefined} />
      {hasRecipes ? (
        <ActiveRecipes alarm={readiness.alarm} />
      ) : (
        <RecipeBlockerRow blocker={blocker} />
      )}
    </View>
  );
}

function ActiveRecipes({ alarm }: Pick<ReadinessInput, 'alarm'>): ReactNode {
  const catalog = useDeviceCatalog();
  const formatter = useFormatter();
  const recipes = listActiveRecipes(useRecipes(), catalog);

  // Only the timeline says that a wake window recipe needs an alarm.
  const needsAlarm = !alarm && recipes[0]?.triggerStage === 'wake_window';
  if (recipes[0] && recipes.length === 1 && !needsAlarm) {
    return <RecipeSentence parts={describeRecipe(recipes[0], catalog, formatter)} />;
  }
  return (
    <RecipeTimeline
      steps={listRecipeSteps(recipes, catalog, formatter)}
      wakeTime={alarm && formatter.formatShortTime(alarm.wakeWindow.startAt)}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.xxs },
});
