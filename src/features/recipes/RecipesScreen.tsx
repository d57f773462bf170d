import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedRecipes } from './LockedRecipes';
import { NoRecipes } from './NoRecipes';
import { RecipeList } from './RecipeList';
import { RecipesNotice } from './RecipesNotice';
import { StarterRecipes } from './StarterRecipes';
import { useHubSchedule } from '../../state/use-hub-schedule';
import { useIsUnlocked, usePaywallGate } from '../../state/use-paywall-gate';
import { useRecipes } from '../../state/use-recipes';
import { HubScheduleCard } from '../../ui/HubScheduleCard';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { spacing } from '../../ui/theme';

export function RecipesScreen(): ReactNode {
  const recipes = useRecipes();
  const hubSchedule = useHubSchedule();
  const isUnlocked = useIsUnlocked('recipes');
  const openPath = usePaywallGate('recipes');

  const tabHeader = (
    <TabHeader
      title="Recipes"
      action={
        <IconButton
          isPrimary
          icon={Plus}
          label="New recipe"
          onPress={() => openPath('/recipe/new')}
        />
      }
    />
  );

  if (recipes.length === 0) {
    return (
      <Screen>
        {tabHeader}
        {isUnlocked ? <NoRecipes /> : <LockedRecipes />}
        {isUnlocked && <StarterRecipes />}
      </Screen>
    );
  }

  return (
    <RecipeList
      recipes={recipes}
      header={
        <View style={styles.header}>
          {tabHeader}
          <RecipesNotice />
        </View>
      }
      footer={
        isUnlocked ? (
          <>
            <StarterRecipes />
            <HubScheduleCard style={styles.hubCard} {...hubSchedule} />
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xxs },
  hubCard: { marginTop: spacing.xl },
});
