import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { ActionList } from './ActionList';
import { buildDraftRecipe } from './draft-recipe';
import { DraftNotes } from './DraftNotes';
import { FieldError } from './FieldError';
import { LastNightCard } from './LastNightCard';
import { NameField, TOOLBAR_MAX_FONT_SCALE } from './NameField';
import { RecipePreviewControl } from './RecipePreviewControl';
import { TransitionSlider } from './TransitionSlider';
import { TriggerPicker } from './TriggerPicker';
import type { EditorExit } from './use-editor-exit';
import { useFormScroll } from './use-form-scroll';
import type { DraftState } from './use-recipe-draft';
import { useValueFormat } from './use-value-format';
import type { RecipeDraft } from '../../../domain/recipes/recipe-draft';
import { type DraftErrors, validateDraft } from '../../../domain/recipes/validate-draft';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { playHaptic } from '../../../ui/haptics';
import { Screen } from '../../../ui/Screen';
import { Toolbar } from '../../../ui/Toolbar';

export function RecipeForm({
  draft,
  updateDraft,
  replaceRow,
  saveRecipe,
  deleteRecipe,
}: DraftState & EditorExit): ReactNode {
  const catalog = useDeviceCatalog();
  const format = useValueFormat();
  const { scrollRef, contentRef, scrollToView } = useFormScroll();
  const nameRef = useRef<TextInput>(null);
  const firstInvalidRowRef = useRef<View>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { id: recipeId } = draft;
  const recipe = buildDraftRecipe(draft, catalog, format);
  const validation = validateDraft(draft, catalog, format);
  const allErrors = validation.isErr() ? validation.error : null;
  const errors = isSubmitted ? allErrors : omitRequiredErrors(allErrors, draft);
  const hasValidActions = !allErrors?.actionList && !allErrors?.actions.some(Boolean);

  const revealErrors = (): void => {
    setIsSubmitted(true);
    playHaptic('error');
    if (hasValidActions) nameRef.current?.focus();
    else Keyboard.dismiss();
    if (firstInvalidRowRef.current) scrollToView(firstInvalidRowRef.current);
    else scrollRef.current?.scrollTo({ y: 0 });
  };

  const toolbar = (
    <Toolbar
      leadingButton="close"
      title={
        <NameField
          ref={nameRef}
          value={draft.name}
          isInvalid={Boolean(errors?.name)}
          onChange={(name) => updateDraft({ name })}
        />
      }
      trailing={
        <Chip
          label="Save"
          maxFontSizeMultiplier={TOOLBAR_MAX_FONT_SCALE}
          variant={validation.isOk() ? 'prominent' : 'outlined'}
          onPress={() => validation.match(saveRecipe, revealErrors)}
        />
      }
    />
  );

  return (
    <Screen toolbar={toolbar} scrollRef={scrollRef}>
      <View ref={contentRef}>
        {errors?.name && <FieldError message={errors.name} style={styles.nameError} />}
        <TriggerPicker value={draft.triggerStage} updateDraft={updateDraft} />
        <ActionList
          draft={draft}
          errors={errors}
          firstInvalidRowRef={firstInvalidRowRef}
          scrollToView={scrollToView}
          updateDraft={updateDraft}
          replaceRow={replaceRow}
        />
        <DraftNotes recipe={recipe} />
        <TransitionSlider
          transitionSec={draft.transitionSec}
          onChange={(transitionSec) => updateDraft({ transitionSec })}
        />
        <LastNightCard recipe={recipe} />
        <RecipePreviewControl
          recipe={recipe}
          hasValidActions={hasValidActions}
          onInvalid={revealErrors}
        />
        {recipeId !== null && (
          <Button
            label="Delete recipe"
            variant="destructive"
            onPress={() => deleteRecipe(recipeId)}
          />
        )}
      </View>
    </Screen>
  );
}

/** A new recipe has no name and no action yet, which is no error until the user submits it. */
function omitRequiredErrors(errors: DraftErrors | null, draft: RecipeDraft): DraftErrors | null {
  return errors && { ...errors, name: draft.name.trim() ? errors.name : null, actionList: null };
}

const styles = StyleSheet.create({ nameError: { alignItems: 'center' } });
