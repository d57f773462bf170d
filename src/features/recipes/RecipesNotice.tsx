import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useIsUnlockedTonight } from '../../state/use-active-night';
import { openPaywall, useIsUnlocked } from '../../state/use-paywall-gate';
import { useRecipes } from '../../state/use-recipes';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { AccessNotice } from '../../ui/AccessNotice';
import { LockedFeature } from '../../ui/LockedFeature';
import { spacing } from '../../ui/theme';

/** Explains why no recipe can run. Renders nothing when they can. */
export function RecipesNotice(): ReactNode {
  const { deviceRegistry, phoneSystem } = useServices();
  const isHomeDenied = useStore(deviceRegistry.store, ({ access }) => access === 'denied');
  const isUnlocked = useIsUnlocked('recipes');
  const lockText = describeLock(useRecipes().length > 0, useIsUnlockedTonight('recipes'));
  const runAction = useRunAction();

  if (!isUnlocked) {
    return <LockedFeature onUnlock={() => openPaywall()} style={styles.notice} {...lockText} />;
  }
  if (!isHomeDenied) return null;
  return (
    <AccessNotice
      subject="home"
      consequence="Your recipes can’t run."
      onOpenSettings={() => phoneSystem.openSettings()}
      onCheckAgain={() => runAction('home_load_failed', deviceRegistry.refreshDevices)}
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

const styles = StyleSheet.create({ notice: { marginTop: spacing.md, marginBottom: spacing.xs } });
