import { useCallback, useState } from 'react';

import type { ActionDraft, RecipeDraft } from '../../../domain/recipes/recipe-draft';

/** The functions keep their identity, so a keystroke does not render the memoized fields again. */
export interface DraftState {
  draft: RecipeDraft;
  updateDraft: (changes: Partial<RecipeDraft>) => void;
  replaceRow: (deviceId: string, nextRow: ActionDraft) => void;
}

export function useRecipeDraft(initialDraft: RecipeDraft): DraftState {
  const [draft, setDraft] = useState(initialDraft);

  const updateDraft = useCallback((changes: Partial<RecipeDraft>) => {
    setDraft((current) => ({ ...current, ...changes }));
  }, []);

  const replaceRow = useCallback((deviceId: string, nextRow: ActionDraft) => {
    setDraft((current) => ({
      ...current,
      actions: current.actions.map((row) => (row.deviceId === deviceId ? nextRow : row)),
    }));
  }, []);

  return { draft, updateDraft, replaceRow };
}
