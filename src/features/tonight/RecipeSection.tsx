import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listActiveRecipes, listRecipeSteps } from './recipe-steps';
import { RecipeBlockerRow } from './RecipeBlockerRow';
import { RecipeTimeline } from './RecipeTimeline';
import { formatCount } from '../../domain/format/text-format';
import { findRecipeBlocker, type ReadinessInput } from '../../domain/readiness/readiness';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { useFormatter } from '../../state/use-formatter';
import { useRecipes } from '../../state/use-recipes';
import { SectionHeader } from '../../ui/SectionHeader';
import { spacing } from '../../ui/theme';

export function RecipeSection({ readiness }: { readiness: ReadinessInput }): ReactNode {
  const catalog = useDeviceCatalog();
  const formatter = useFormatter();
  const recipes = listActiveRecipes(useRecipes(), catalog);
  const blocker = findRecipeBlocker(readiness);
  // Missing health data has its own card, and can end during the night.
  const hasTimeline = blocker === null || blocker === 'no_health_data';
  const action = {
    label: formatCount(recipes.length, 'recipe'),
    onPress: () => router.navigate('/recipes'),
  };
  const wakeTime = readiness.alarm && formatter.formatShortTime(readiness.alarm.wakeWindow.startAt);

  return (
    <View style={styles.section}>
      <SectionHeader title="While you sleep" action={hasTimeline ? action : undefined} />
      {hasTimeline ? (
        <RecipeTimeline steps={listRecipeSteps(recipes, catalog, formatter)} wakeTime={wakeTime} />
      ) : (
        <RecipeBlockerRow blocker={blocker} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.xxs },
});
