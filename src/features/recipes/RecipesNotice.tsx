import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { UNLOCK_LABEL } from '../../domain/subscription/subscription-description';
import { useAccessNotice } from '../../state/use-access-notice';
import { useIsUnlockedTonight } from '../../state/use-active-night';
import { openPaywall, useIsUnlocked } from '../../state/use-paywall-gate';
import { useRecipes } from '../../state/use-recipes';
import { useServices } from '../../state/use-services';
import { AccessNotice } from '../../ui/AccessNotice';
import { NoticeCard } from '../../ui/NoticeCard';
import { colors, spacing } from '../../ui/theme';

/** Explains why no recipe can run. Renders nothing when they can. */
export function RecipesNotice(): ReactNode {
  const { deviceRegistry } = useServices();
  const accessNotice = useAccessNotice('home');
  const isHomeDenied = useStore(deviceRegistry.store, ({ access }) => access === 'denied');
  const isUnlocked = useIsUnlocked('recipes');
  const lockText = describeLock(useRecipes().length > 0, useIsUnlockedTonight('recipes'));

  if (!isUnlocked) {
    return (
      <NoticeCard
        icon={Lock}
        iconColor={colors.secondary}
        actions={[{ label: UNLOCK_LABEL, variant: 'prominent', onPress: () => openPaywall() }]}
        style={styles.notice}
        {...lockText}
      />
    );
  }
  if (!isHomeDenied) return null;
  return (
    <AccessNotice
      {...accessNotice}
      consequence="Your recipes can’t run."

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
