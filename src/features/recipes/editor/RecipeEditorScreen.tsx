import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RecipeEditor } from './RecipeEditor';
import { useValueFormat } from './use-value-format';
import {
  convertToDraft,
  createEmptyDraft,
  type RecipeDraft,
} from '../../../domain/recipes/recipe-draft';
import { listStarterRecipes } from '../../../domain/recipes/starter-recipes';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { useRecipes } from '../../../state/use-recipes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Toolbar } from '../../../ui/Toolbar';

type EditorParams = {
  /** A recipe's id, or `new`. */
  id: string;
  /** The key of the starter recipe that a new recipe begins as. */
  starter?: string;
};

export function RecipeEditorScreen(): ReactNode {
  const { id, starter } = useLocalSearchParams<EditorParams>();
  return <RecipeLoader key={id} id={id} starter={starter} />;
}

function RecipeLoader(params: EditorParams): ReactNode {
  const initialDraft = useInitialDraft(params);
  if (initialDraft) return <RecipeEditor initialDraft={initialDraft} />;
  return (
    <Screen toolbar={<Toolbar leadingButton="close" />}>
      <EmptyState
        artwork="empty-recipes"
        title="Recipe not found"
        message="It may have been deleted."
      >
        <Button
          label="Go to Recipes"
          variant="secondary"
          onPress={() => router.dismissTo('/recipes')}
        />
      </EmptyState>
    </Screen>
  );
}

/** The draft as it was when the editor opened, or `null` for an unknown `id`. */
function useInitialDraft({ id, starter }: EditorParams): RecipeDraft | null {
  const recipes = useRecipes();
  const catalog = useDeviceCatalog();
  const format = useValueFormat();
  const [initialDraft] = useState(() => {
    const isNew = id === 'new';
    const source = isNew
      ? listStarterRecipes(catalog, recipes).find(({ key }) => key === starter)?.recipe
      : recipes.find((recipe) => recipe.id === id);
    if (source) return convertToDraft(source, format);
    return isNew ? createEmptyDraft() : null;
  });
  return initialDraft;
}
