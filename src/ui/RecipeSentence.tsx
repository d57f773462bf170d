import type { ReactNode } from 'react';

import { ROLE_ICONS } from './device-roles';
import { Span, Text } from './Text';
import { colors } from './theme';
import { TRIGGER_COLORS } from './triggers';
import { NO_BREAK_SPACE } from '../domain/format/text-format';
import type { SentencePart } from '../domain/recipes/recipe-sentence';

const SUBJECT_COLORS: Record<NonNullable<SentencePart['subject']>, string> = {
  ...TRIGGER_COLORS,
  light: ROLE_ICONS.light.color,
  thermostat: ROLE_ICONS.thermostat.color,
  fan: ROLE_ICONS.fan.color,
  ignore: colors.primary,
};

/** Keeps a value such as "5%" from wrapping to a line of its own. */
const LAST_SPACE_PATTERN = / (?=\S+$)/;

export function RecipeSentence({ parts }: { parts: readonly SentencePart[] }): ReactNode {
  return (
    <Text variant="bodySerif">
      {parts.map(({ text, subject }, index) =>
        subject === null ? (
          text
        ) : (
          <Span key={index} color={SUBJECT_COLORS[subject]}>
            {text.replace(LAST_SPACE_PATTERN, NO_BREAK_SPACE)}
          </Span>
        ),
      )}
    </Text>
  );
}
