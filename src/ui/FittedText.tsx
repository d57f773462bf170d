import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';
import { type TextVariant, typography } from './theme';

/**
 * iOS shrinks the font but not its line height. In a frame that rounding leaves a fraction lower
 * than the line, no size would fit and the font would drop to 4 pt.
 */
const HEIGHT_TOLERANCE = 1;

/** One line that shrinks to fit its width, and ignores the phone's text size. */
export function FittedText({
  variant,
  style,
  ...props
}: TextProps & { variant: TextVariant }): ReactNode {
  const { lineHeight = 0 } = StyleSheet.flatten([typography[variant], style]);
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      style={[style, { minHeight: lineHeight + HEIGHT_TOLERANCE }]}
      {...props}
    />
  );
}
