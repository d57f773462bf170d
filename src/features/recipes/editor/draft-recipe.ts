import type { DeviceCatalog } from '../../../domain/devices/device';
import { buildRecipe, type Recipe } from '../../../domain/recipes/recipe';
import type { RecipeDraft, ValueFormat } from '../../../domain/recipes/recipe-draft';
import { validateRow } from '../../../domain/recipes/validate-draft';

const UNSAVED_ID = 'unsaved';

/** The valid rows of `draft`, as the most recently updated recipe. For previews and warnings. */
export function buildDraftRecipe(
  draft: RecipeDraft,
  catalog: DeviceCatalog,
  format: ValueFormat,
): Recipe {
  const actions = draft.actions.flatMap((row) => validateRow(row, catalog, format).unwrapOr([]));
  return buildRecipe({ ...draft, actions }, Number.MAX_SAFE_INTEGER, () => UNSAVED_ID);
}
