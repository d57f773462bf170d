import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Dot } from './Dot';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, getMaxFontScale, radii, sizes, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { color: colors.primary, backgroundColor: colors.fill, borderColor: 'transparent' },
  outlined: {
    color: colors.secondary,
    backgroundColor: 'transparent',
    borderColor: colors.separator,
  },
  prominent: {
    color: colors.onSelected,
    backgroundColor: colors.selected,
    borderColor: 'transparent',
  },
};

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  labelColor?: string;
  dotColor?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  maxFontSizeMultiplier?: number;
}

export function Chip({
  label,
  variant = 'filled',
  labelColor,
  dotColor,
  icon,
  trailingIcon,
  maxFontSizeMultiplier,
  style,
  ...props
}: ChipProps): ReactNode {
  const { color: variantColor, ...surfaceStyle } = VARIANTS[variant];
  const color = labelColor ?? variantColor;
  return (
    <Touchable style={[styles.chip, surfaceStyle, style]} {...props}>
      {dotColor !== undefined && <Dot color={dotColor} />}
      {icon && <Icon icon={icon} color={color} size={sizes.smallIcon} />}
      <Text
        variant="label"
        font={variant === 'prominent' ? 'semibold' : 'medium'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier ?? getMaxFontScale('label')}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={sizes.smallIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xxs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
