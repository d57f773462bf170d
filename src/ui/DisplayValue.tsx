import { Fragment, type ReactNode } from 'react';

import { Span, Text, type TextProps } from './Text';
import { colors, typography } from './theme';
import { formatLongDuration, getDurationParts } from '../domain/format/duration-format';

type DisplayVariant = 'displayLarge' | 'displaySmall';

interface DisplayProps extends Omit<TextProps, 'children'> {
  variant?: DisplayVariant;
}

/** A large number with its unit at half size, such as 56 bpm. */
export function DisplayValue({
  value,
  unit,
  variant = 'displayLarge',
  ...props
}: DisplayProps & { value: string; unit: string }): ReactNode {
  return (
    <Text variant={variant} {...props}>
      {value}
      <Unit variant={variant} text={` ${unit}`} />
    </Text>
  );
}

/** A large duration, such as 7h 24m. */
export function DurationValue({
  durationMin,
  variant = 'displayLarge',
  ...props
}: DisplayProps & { durationMin: number }): ReactNode {
  return (
    <Text variant={variant} aria-label={formatLongDuration(durationMin)} {...props}>
      {getDurationParts(durationMin).map(({ value, unit }) => (
        <Fragment key={unit}>
          {value}
          <Unit variant={variant} text={unit === 'h' ? 'h ' : unit} />
        </Fragment>
      ))}
    </Text>
  );
}

function Unit({ variant, text }: { variant: DisplayVariant; text: string }): ReactNode {
  return (
    <Span
      color={colors.secondary}
      style={{ fontSize: typography[variant].fontSize / 2, letterSpacing: 0 }}
    >
      {text}
    </Span>
  );
}
