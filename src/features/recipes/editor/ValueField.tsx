import { type ReactNode, useRef } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import type { ValueAttribute } from '../../../domain/recipes/recipe-schema';
import { useSettings } from '../../../state/use-settings';
import { Text } from '../../../ui/Text';
import {
  applyOpacity,
  colors,
  fontFamilies,
  getMaxFontScale,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../ui/theme';

interface ValueFieldProps {
  label: string;
  attribute: ValueAttribute;
  value: string;
  color: string;
  isFocused: boolean;
  isInvalid: boolean;
  onChange: (valueText: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** A number followed by its unit. */
export function ValueField({
  label,
  attribute,
  value,
  color,
  isFocused,
  isInvalid,
  onChange,
  onFocusChange,
}: ValueFieldProps): ReactNode {
  const { tempUnit } = useSettings();
  const inputRef = useRef<TextInput>(null);
  const unit = attribute === 'targetTemp' ? `°${tempUnit}` : '%';
  const textColor = isInvalid ? colors.primary : color;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      <View style={styles.value}>
        {/* A hidden copy of the text gives the input its width, so the unit follows the digits. */}
        <Text aria-hidden variant="rowTitle" numberOfLines={1} style={styles.hiddenText}>
          {value || '0'}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={`${label} in ${unit}`}
          value={value}
          inputMode={unit === '°C' ? 'decimal' : 'numeric'}
          returnKeyType="done"
          keyboardAppearance="dark"
          selectTextOnFocus
          selectionColor={colors.selected}
          maxFontSizeMultiplier={getMaxFontScale('rowTitle')}
          onChangeText={onChange}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={[styles.input, { color: textColor }]}
        />
      </View>
      <Text aria-hidden variant="rowTitle" color={textColor}>
        {unit}
      </Text>
    </Pressable>
  );
}

export const FIELD_SHAPE = { minWidth: 76, borderRadius: radii.field };

const styles = StyleSheet.create({
  field: {
    ...FIELD_SHAPE,
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.selected },
  invalid: { borderColor: colors.alert, backgroundColor: applyOpacity(colors.alert, 0.08) },
  value: { flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
  hiddenText: { opacity: 0, paddingLeft: 3 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: typography.rowTitle.fontSize,
    textAlign: 'right',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
