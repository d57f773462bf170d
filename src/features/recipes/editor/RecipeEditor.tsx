import { dequal } from 'dequal';
import type { ReactNode } from 'react';

import { RecipeForm } from './RecipeForm';
import { useEditorExit } from './use-editor-exit';
import { useRecipeDraft } from './use-recipe-draft';
import type { RecipeDraft } from '../../../domain/recipes/recipe-draft';
import { useIsUnlocked } from '../../../state/use-paywall-gate';
import { Screen } from '../../../ui/Screen';
import { Toolbar } from '../../../ui/Toolbar';
import { LockedRecipes } from '../LockedRecipes';

/** Holds the draft above the form, so that it survives a subscription that ends during an edit. */
export function RecipeEditor({ initialDraft }: { initialDraft: RecipeDraft }): ReactNode {
  const isUnlocked = useIsUnlocked('recipes');
  const draftState = useRecipeDraft(initialDraft);
  const editorExit = useEditorExit(!dequal(draftState.draft, initialDraft));

  if (isUnlocked) return <RecipeForm {...draftState} {...editorExit} />;
  return (
    <Screen toolbar={<Toolbar leadingButton="close" title={initialDraft.name || 'New recipe'} />}>
      <LockedRecipes />
    </Screen>
  );
}
