import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTransitionValue } from './animation';
import { playHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Separator } from './Separator';
import { SheetHeader } from './SheetHeader';
import { Text } from './Text';
import { colors, layout, motion, radii, shadows, spacing } from './theme';

const ENTRY_OFFSET = 120;

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  color?: string;
  isDestructive?: boolean;
}

interface ChoiceSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly Choice<Value>[];
  /** Omit it for a menu of commands. */
  selectedValue?: Value;
  onSelect: (value: Value) => unknown;
  /** Called after every dismissal, with or without a selection. Unmount the sheet then. */
  onClose: () => void;
}

/** Picks one option. It opens when it is mounted. */
export function ChoiceSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const pressedOption = useRef<Choice<Value>>(null);
  const hiddenOffset = useReducedMotion() ? 0 : ENTRY_OFFSET;
  const offset = useTransitionValue(isVisible ? 0 : hiddenOffset, motion.sheetMs, hiddenOffset);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const hideSheet = (): void => setIsVisible(false);
  const isFocused = useIsFocused();

  // The sheet would cover a screen that the app pushes, such as the bedside screen. For one that
  // it presents, such as the ringing screen, the stack dismisses the sheet without `onDismiss`.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
  const selectOption = (option: Choice<Value>): void => {
    playHaptic('selection');
    pressedOption.current = option;
    hideSheet();
  };
  // `onSelect` waits for the dismissal, during which iOS cannot present a dialog or a share sheet.
  const handleDismiss = (): void => {
    onClose();
    if (pressedOption.current) onSelect(pressedOption.current.value);
  };

  return (
    <Modal
      transparent
      animationType="fade"
      visible={isVisible}
      onRequestClose={hideSheet}
      onDismiss={handleDismiss}
    >
      <View collapsable={false} onAccessibilityEscape={hideSheet} style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={hideSheet} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.panel, slideStyle]}>
          <SheetHeader title={title} titleVariant="summaryTitle" onClose={hideSheet} />
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xs }]}
          >
            {message !== undefined && (
              <Text variant="secondary" style={styles.message}>
                {message}
              </Text>
            )}
            {options.map((option, index) => (
              <Fragment key={index}>
                {index > 0 && <Separator />}
                <ChoiceRow
                  option={option}
                  isSelected={
                    selectedValue === undefined ? undefined : option.value === selectedValue
                  }
                  onPress={() => selectOption(option)}
                />
              </Fragment>
            ))}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

interface ChoiceRowProps {
  option: Choice<unknown>;
  /** `undefined` for a command. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

function ChoiceRow({ option, isSelected, onPress }: ChoiceRowProps): ReactNode {
  const { label, description, icon, isDestructive } = option;
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={icon && <IconTile icon={icon} color={isDestructive ? colors.alert : option.color} />}
      trailing={isSelected && <Icon icon={Check} color={colors.primary} />}
      isDestructive={isDestructive}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    maxHeight: '90%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadows.topHighlight,
  },
  content: { paddingHorizontal: layout.screenMargin },
  message: { marginBottom: spacing.xs },
});
