import { dequal } from 'dequal';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RecipeForm } from './RecipeForm';
import { useEditorExit } from './use-editor-exit';
import { useValueFormat } from './use-value-format';
import {
  convertToDraft,
  createEmptyDraft,
  type RecipeDraft,
} from '../../../domain/recipes/recipe-draft';
import { listStarterRecipes } from '../../../domain/recipes/starter-recipes';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { useIsUnlocked } from '../../../state/use-paywall-gate';
import { useRecipes } from '../../../state/use-recipes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Toolbar } from '../../../ui/Toolbar';
import { LockedRecipes } from '../LockedRecipes';

interface EditorParams {
  /** A recipe's id, or `new`. */
  id: string;
  /** The key of the starter recipe that a new recipe begins as. */
  starter: string | undefined;
}

export function RecipeEditorScreen(): ReactNode {
  const { id, starter } = useLocalSearchParams<{ id: string; starter?: string }>();
  return <RecipeEditor key={id} id={id} starter={starter} />;
}

/** Holds the draft above the form, so that it survives a subscription that ends during an edit. */
function RecipeEditor(params: EditorParams): ReactNode {
  const isUnlocked = useIsUnlocked('recipes');
  const initialDraft = useInitialDraft(params);
  const [draft, setDraft] = useState(initialDraft);
  const editorExit = useEditorExit(!dequal(draft, initialDraft));

  const updateDraft = (changes: Partial<RecipeDraft>): void =>
    setDraft((current) => current && { ...current, ...changes });

  if (draft && isUnlocked)
    return <RecipeForm draft={draft} updateDraft={updateDraft} {...editorExit} />;

  return (
    <Screen toolbar={<Toolbar leadingButton="close" title={draft?.name || 'Recipes'} />}>
      {draft ? (
        <LockedRecipes />
      ) : (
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
      )}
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
