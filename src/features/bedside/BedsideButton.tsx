import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { bedsideColors, radii, spacing } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** Both buttons are fixed below the clock, where larger text would leave it no room. */
const MAX_FONT_SCALE = 1.5;

interface BedsideButtonProps extends TouchableProps {
  label: string;
  caption: string | null;
  icon?: IconComponent;
}

/** `children` are drawn behind the label. */
export function BedsideButton({
  label,
  caption,
  icon,
  children,
  style,
  ...props
}: BedsideButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {children}
      <View style={styles.labelRow}>
        {icon && <Icon icon={icon} color={bedsideColors.buttonText} />}
        <Text
          variant="button"
          font="medium"
          color={bedsideColors.buttonText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
      {caption !== null && (
        <Text
          variant="caption"
          align="center"
          color={bedsideColors.clock}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: bedsideColors.outline,
    overflow: 'hidden',
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
