import type { ReactElement, ReactNode } from 'react';

import { listRecipeWarnings } from './recipe-warnings';
import { RecipeRow } from './RecipeRow';
import { type Recipe, TRIGGER_STAGES } from '../../domain/recipes/recipe';
import { listRecipeOverrides } from '../../domain/recipes/recipe-overrides';
import { useAlarm } from '../../state/use-alarm';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { ListScreen } from '../../ui/ListScreen';
import { Separator } from '../../ui/Separator';

interface RecipeListProps {
  recipes: readonly Recipe[];
  header: ReactElement;
  footer: ReactElement | null;
}

/** Lists the recipes in the order of a night. */
export function RecipeList({ recipes, header, footer }: RecipeListProps): ReactNode {
  const catalog = useDeviceCatalog();
  const isAlarmEnabled = useAlarm().enabled;
  const warningContext = {
    catalog,
    isAlarmEnabled,
    overrides: listRecipeOverrides(recipes, catalog),
  };

  return (
    <ListScreen
      header={header}
      data={TRIGGER_STAGES.flatMap((stage) =>
        recipes.filter((recipe) => recipe.triggerStage === stage),
      )}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => (
        // Without the key, a recycled row's switch would slide to the next recipe's value.
        <RecipeRow
          key={item.id}
          recipe={item}
          warnings={listRecipeWarnings(item, warningContext)}
        />
      )}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={footer}
    />
  );
}
