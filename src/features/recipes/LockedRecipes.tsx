import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RecipeExamples } from './RecipeExamples';
import { isFeatureUnlocked } from '../../domain/subscription/entitlement';
import { openPaywall } from '../../state/use-paywall-gate';
import { useRecipes } from '../../state/use-recipes';
import { useServices } from '../../state/use-services';
import { Artwork } from '../../ui/Artwork';
import { LockedFeature } from '../../ui/LockedFeature';
import { spacing } from '../../ui/theme';

/** The locked state for a whole screen. */
export function LockedRecipes(): ReactNode {
  const hasRecipes = useRecipes().length > 0;
  return (
    <View style={styles.container}>
      <Artwork name="empty-recipes" fit="contain" style={styles.artwork} />
      {!hasRecipes && <RecipeExamples />}
      <LockedNotice />
    </View>
  );
}

export function LockedNotice(): ReactNode {
  const hasRecipes = useRecipes().length > 0;
  // The entitlement at Start holds for the whole night.
  const isUnlockedTonight = useStore(
    useServices().nightController.store,
    ({ night }) => night !== null && isFeatureUnlocked(night.entitlement, 'recipes'),
  );
  return (
    <LockedFeature
      {...describeLock(hasRecipes, isUnlockedTonight)}
      onUnlock={() => openPaywall()}
      style={styles.notice}
    />
  );
}

function describeLock(
  hasRecipes: boolean,
  isUnlockedTonight: boolean,
): { title: string; message: string } {
  if (!hasRecipes) {
    return {
      title: 'A room that follows your sleep',
      message: 'Recipes change your lights, thermostat and fan gently, stage by stage.',
    };
  }
  return {
    title: isUnlockedTonight ? 'Your recipes pause after tonight' : 'Your recipes are paused',
    message: 'They’re kept as you left them, but they don’t run without Sleep Home Plus.',
  };
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  // Takes the height that the text leaves, so the button stays visible on a small phone.
  artwork: { flexGrow: 1, minHeight: 96, maxHeight: 240, marginBottom: spacing.md },
  notice: { marginTop: spacing.md, marginBottom: spacing.xs },
});
