import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, getMaxFontScale, type TextVariant, typography } from './theme';

interface IconLabelProps {
  icon: IconComponent;
  children: ReactNode;
  variant?: TextVariant;
  color?: string;
  iconColor?: string;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A line of text after an icon: a status, a footnote or a field's error. */
export function IconLabel({
  icon,
  children,
  variant = 'note',
  color = colors.secondary,
  iconColor = color,
  isCentered = false,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
}: IconLabelProps): ReactNode {
  return (
    <View style={[styles.row, isCentered && styles.centered, style]}>
      <Icon icon={icon} color={iconColor} size={typography[variant].fontSize + 2} />
      <Text
        variant={variant}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.text}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
