import { router } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import House from 'lucide-react-native/icons/house';
import Lamp from 'lucide-react-native/icons/lamp';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeBlocker } from '../../domain/readiness/readiness';
import { openPaywall, useIsUnlocked } from '../../state/use-paywall-gate';
import { useRecipes } from '../../state/use-recipes';
import { Card } from '../../ui/Card';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { colors } from '../../ui/theme';

type SetupBlocker = Exclude<RecipeBlocker, 'no_health_data'>;

interface RowContent {
  icon: IconComponent;
  color?: string;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

/** A night keeps the entitlement with which it started. */
const NEXT_NIGHT_CONTENT: RowContent = {
  icon: Blend,
  color: colors.climate,
  title: 'Plus begins with your next night',
  subtitle: 'To use it now, end this night and start again.',
};

/** Says why no recipe runs tonight, and leads to the screen that changes that. */
export function RecipeBlockerRow({ blocker }: { blocker: SetupBlocker }): ReactNode {
  const hasRecipes = useRecipes().length > 0;
  const hasSubscribedSinceStart = useIsUnlocked('recipes') && blocker === 'locked';
  const { icon, color, ...rowProps } = hasSubscribedSinceStart
    ? NEXT_NIGHT_CONTENT
    : getRowContent(blocker, hasRecipes);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={icon} color={color} isRound />}
        hasChevron={rowProps.onPress !== undefined}
        {...rowProps}
      />
    </Card>
  );
}

function getRowContent(blocker: SetupBlocker, hasRecipes: boolean): RowContent {
  switch (blocker) {
    case 'away':
      return { icon: Plane, title: 'Away tonight', subtitle: 'Your home is left alone.' };
    case 'locked':
      return {
        icon: Lock,
        title: hasRecipes ? 'Your recipes are paused' : 'Let the room do the rest',
        subtitle: 'Recipes run with Sleep Home Plus.',
        onPress: () => openPaywall(),
      };
    case 'home_denied':
      return {
        icon: House,
        title: 'Connect your home',
        subtitle: 'Recipes need Home access.',
        onPress: () => router.navigate('/devices'),
      };
    case 'no_devices':
      return {
        icon: Lamp,
        color: colors.accent,
        title: 'Choose your devices',
        subtitle: 'Pick the ones in your bedroom.',
        onPress: () => router.navigate('/devices'),
      };
    case 'no_recipes':
      return {
        icon: Blend,
        color: colors.climate,
        title: hasRecipes ? 'No recipe runs tonight' : 'Add your first recipe',
        subtitle: hasRecipes
          ? 'They’re off, or need a device.'
          : 'Fade the lights as you fall asleep.',
        onPress: () => router.navigate('/recipes'),
      };
  }
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
