import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, getMaxFontScale, type TextVariant, typography } from './theme';

interface SpanProps extends NativeTextProps {
  color?: string;
  font?: keyof typeof fontFamilies;
}

export interface TextProps extends SpanProps {
  variant?: TextVariant;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', align, style, ...props }: TextProps): ReactNode {
  return (
    <Span
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { textAlign: align }, style]}
      {...props}
    />
  );
}

/** A run inside a `Text`. It inherits whatever it does not set. */
export function Span({ color, font, style, ...props }: SpanProps): ReactNode {
  return (
    <NativeText
      style={[style, color !== undefined && { color }, font && { fontFamily: fontFamilies[font] }]}
      {...props}
    />
  );
}
