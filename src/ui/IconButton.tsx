import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AccentFill } from './AccentFill';
import { Icon, type IconComponent } from './Icon';
import { colors, radii, sizes } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Spoken by VoiceOver. */
  label: string;
  isPrimary?: boolean;
}

export function IconButton({
  icon,
  label,
  isPrimary = false,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPrimary && styles.filled, style]}
      {...props}
    >
      {isPrimary && <AccentFill />}
      <Icon icon={icon} color={isPrimary ? colors.onAccent : colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  filled: { backgroundColor: colors.fill, borderWidth: 1, borderColor: colors.highlight },
});
