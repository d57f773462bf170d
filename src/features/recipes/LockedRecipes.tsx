import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecipeExamples } from './RecipeExamples';
import { RecipesNotice } from './RecipesNotice';
import { useRecipes } from '../../state/use-recipes';
import { Artwork } from '../../ui/Artwork';
import { spacing } from '../../ui/theme';

/** The locked state for a whole screen. */
export function LockedRecipes(): ReactNode {
  const hasRecipes = useRecipes().length > 0;
  return (
    <View style={styles.container}>
      <Artwork name="empty-recipes" fit="contain" style={styles.artwork} />
      {!hasRecipes && <RecipeExamples />}
      <RecipesNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  // Takes the height that the text leaves, so the button stays visible on a small phone.
  artwork: { flexGrow: 1, minHeight: 96, maxHeight: 240, marginBottom: spacing.md },
});
