import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formatter } from '../../domain/format/formatter';
import { composeSentence, type SentencePart } from '../../domain/recipes/recipe-sentence';
import { useFormatter } from '../../state/use-formatter';
import { RecipeSentence } from '../../ui/RecipeSentence';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';

const EXAMPLE_TEMPERATURE_CELSIUS = 18;

/** Shows a user without a subscription what recipes can do. */
export function RecipeExamples(): ReactNode {
  return (
    <View style={styles.list}>
      {listExamples(useFormatter()).map((parts, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          <RecipeSentence parts={parts} />
        </Fragment>
      ))}
    </View>
  );
}

function listExamples(formatter: Formatter): SentencePart[][] {
  const temperature = formatter.formatDegrees(EXAMPLE_TEMPERATURE_CELSIUS);
  return [
    composeSentence('asleep_onset', [
      { verb: 'fade', noun: { article: 'the', text: 'lights' }, target: 'off', role: 'light' },
    ]),
    composeSentence('deep', [
      {
        verb: 'bring',
        noun: { article: 'the', text: 'room' },
        target: `to ${temperature}`,
        role: 'thermostat',
      },
    ]),
    composeSentence('wake_window', [
      { verb: 'bring', noun: { article: 'the', text: 'lights' }, target: 'up', role: 'light' },
    ]),
  ];
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, marginBottom: spacing.xs } });
