import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { colors, fontFamilies, radii, sizes, spacing, typography } from '../../../ui/theme';

const LABEL = 'Recipe name';
/** The toolbar cannot grow, and the name shares it with the Save button. */
export const TOOLBAR_MAX_FONT_SCALE = 1.15;

interface NameFieldProps {
  ref: Ref<TextInput>;
  value: string;
  isInvalid: boolean;
  onChange: (name: string) => void;
}

/** The editor's title. An invisible input covers it until it has the focus. */
export function NameField({ ref, value, isInvalid, onChange }: NameFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const name = value.trim();
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {!isFocused && (
        <View aria-hidden style={styles.title}>
          <Text
            variant="summaryTitle"
            color={name ? colors.primary : colors.tertiary}
            numberOfLines={1}
            maxFontSizeMultiplier={TOOLBAR_MAX_FONT_SCALE}
            style={styles.titleText}
          >
            {name || LABEL}
          </Text>
          <Icon icon={Pencil} size={sizes.smallIcon} />
        </View>
      )}
      <TextInput
        ref={ref}
        aria-label={LABEL}
        value={value}
        placeholder={isFocused ? LABEL : undefined}
        placeholderTextColor={colors.tertiary}
        selectionColor={colors.selected}
        keyboardAppearance="dark"
        returnKeyType="done"
        autoComplete="off"
        maxFontSizeMultiplier={TOOLBAR_MAX_FONT_SCALE}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: isFocused ? colors.primary : 'transparent' }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  focused: { backgroundColor: colors.fill, borderColor: colors.selected },
  invalid: { borderColor: colors.alert },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
  input: {
    position: 'absolute',
    width: '100%',
    height: sizes.touchTarget,
    paddingTop: spacing.xxs,
    paddingHorizontal: spacing.xs,
    fontFamily: fontFamilies.serif,
    fontSize: typography.summaryTitle.fontSize,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
