import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarterTile } from './StarterTile';
import { listStarterRecipes } from '../../domain/recipes/starter-recipes';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { usePaywallGate } from '../../state/use-paywall-gate';
import { useRecipes } from '../../state/use-recipes';
import { SectionHeader } from '../../ui/SectionHeader';
import { layout, spacing } from '../../ui/theme';

/** A tile opens the editor, since a starter covers every mapped device of its role. */
export function StarterRecipes(): ReactNode {
  const starters = listStarterRecipes(useDeviceCatalog(), useRecipes());
  const openPath = usePaywallGate('recipes');
  if (starters.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title="Starter recipes" />
      <View style={styles.grid}>
        {starters.map((starter) => (
          <View key={starter.key} style={styles.cell}>
            <StarterTile
              starter={starter}
              onPress={() => openPath(`/recipe/new?starter=${starter.key}`)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -layout.gridGap / 2 },
  cell: { width: '50%', padding: layout.gridGap / 2 },
});
