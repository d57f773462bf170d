import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SimulatorPanel } from './panel/SimulatorPanel';
import { useTransitionValue } from '../../src/ui/animation';
import { Icon } from '../../src/ui/Icon';
import { Text } from '../../src/ui/Text';
import { colors, motion, radii, spacing } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/Touchable';

const PILL_HEIGHT = 34;
/** The space below the app's tab bar. */
const BOTTOM_STRIP_HEIGHT = 22;

/** The panel on a display that has no room beside it, and the button that opens it. */
export function SimulatorSheet(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  if (isOpen) return <OpenSheet onClose={() => setIsOpen(false)} />;

  // iOS keeps the touches on its status bar, so there the button sits beside the home indicator.
  const isInStatusBar = Platform.OS === 'web';
  return (
    <Touchable
      aria-label="Open simulator"
      onPress={() => setIsOpen(true)}
      style={[
        styles.button,
        isInStatusBar ? [styles.topButton, { height: insets.top }] : styles.bottomButton,
      ]}
    >
      <View style={styles.pill}>
        {isInStatusBar && <Icon icon={SlidersHorizontal} color={colors.accent} size={14} />}
        <Text variant="label" maxFontSizeMultiplier={1}>
          Simulator
        </Text>
      </View>
    </Touchable>
  );
}

function OpenSheet({ onClose }: { onClose: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useTransitionValue(0, motion.sheetMs, useSafeAreaFrame().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={{ height: insets.top }} />
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom / 2 }, slideStyle]}>
        <SimulatorPanel onClose={onClose} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', justifyContent: 'center' },
  topButton: { top: 0, alignSelf: 'center' },
  bottomButton: { right: spacing.xxl, bottom: 1, height: BOTTOM_STRIP_HEIGHT },
  pill: {
    flex: 1,
    maxHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.tabSelected,
  },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
});
