import { useRef } from 'react';

import type { RecipeInput } from '../../../domain/recipes/recipe';
import type { ErrorCode } from '../../../platform/error-reporter';
import { useDiscardPrompt } from '../../../state/use-discard-prompt';
import { useNativeControls } from '../../../state/use-native-controls';
import { useRunAction } from '../../../state/use-run-action';
import { useServices } from '../../../state/use-services';
import { playHaptic } from '../../../ui/haptics';
import { navigateBack } from '../../../ui/navigate-back';

/** Each function closes the editor if it succeeds, and leaves it as it is otherwise. */
export interface EditorExit {
  saveRecipe: (input: RecipeInput) => Promise<void>;
  deleteRecipe: (recipeId: string) => Promise<void>;
}

/** Any other navigation away from the editor asks first while `hasChanges` is true. */
export function useEditorExit(hasChanges: boolean): EditorExit {
  const { recipeLibrary } = useServices();
  const { showDialog } = useNativeControls();
  const runAction = useRunAction();
  // A ref, because the navigation and a second tap can both come before the next render.
  const isClosing = useRef(false);

  useDiscardPrompt({ hasChanges, isStored: () => isClosing.current });

  const closeAfter = async (errorCode: ErrorCode, action: () => unknown): Promise<void> => {
    if (isClosing.current || !(await runAction(errorCode, action))) return;
    isClosing.current = true;
    playHaptic('success');
    navigateBack();
  };

  return {
    saveRecipe: (input) => closeAfter('recipe_save_failed', () => recipeLibrary.saveRecipe(input)),
    deleteRecipe: async (recipeId) => {
      const isConfirmed = await showDialog({
        title: 'Delete this recipe?',
        message: 'This can’t be undone.',
        actions: [{ value: true, label: 'Delete', isDestructive: true }],
        cancelLabel: 'Cancel',
      });
      if (isConfirmed) {
        await closeAfter('recipe_delete_failed', () => recipeLibrary.deleteRecipe(recipeId));
      }
    },
  };
}
