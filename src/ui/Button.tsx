import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AccentFill } from './AccentFill';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useSinglePress } from './use-single-press';

const VARIANTS = {
  primary: { color: colors.onAccent, textVariant: 'button', minHeight: sizes.button },
  secondary: { color: colors.primary, textVariant: 'button', minHeight: sizes.button },
  text: { color: colors.primary, textVariant: 'rowTitle', minHeight: sizes.touchTarget },
  destructive: { color: colors.alert, textVariant: 'rowTitle', minHeight: sizes.touchTarget },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  labelColor?: string;
  icon?: IconComponent;
  isLarge?: boolean;
  /** A pending `onPress` shows the spinner by itself. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant: enabledVariant = 'primary',
  labelColor,
  icon,
  isLarge = false,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { isPending, handlePress } = useSinglePress(isLoading ? undefined : onPress);
  const isBusy = isLoading || isPending;
  // Dimmed amber would be a muddy brown.
  const variant = props.disabled && enabledVariant === 'primary' ? 'secondary' : enabledVariant;
  const { color: variantColor, textVariant, minHeight } = VARIANTS[variant];
  const color = labelColor ?? variantColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        { minHeight: isLarge ? sizes.largeButton : minHeight },
        variant === 'secondary' && styles.secondary,
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && <AccentFill />}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} color={color} />}
        <Text variant={textVariant} color={color} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  secondary: { backgroundColor: colors.buttonSecondary },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
