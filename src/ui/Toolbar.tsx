import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';
import { Text } from './Text';
import { sizes, spacing } from './theme';
import { useLayoutWidth } from './use-layout-width';
import type { PressHandler } from './use-single-press';

const MAX_FONT_SCALE = 1.3;
const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface ToolbarProps {
  /** A string is set as the screen's heading. */
  title?: ReactNode;
  leadingButton?: keyof typeof LEADING_BUTTONS;
  onBack?: PressHandler;
  trailing?: ReactNode;
}

/** The top bar of a screen above the tabs. */
export function Toolbar({
  title,
  leadingButton = 'back',
  onBack = navigateBack,
  trailing,
}: ToolbarProps): ReactNode {
  const { width: trailingWidth, onLayout } = useLayoutWidth();
  return (
    <View style={styles.toolbar}>
      <View style={{ minWidth: trailingWidth }}>
        <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={onBack} />
      </View>
      <View style={styles.center}>
        {typeof title === 'string' ? (
          <Text
            variant="button"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View onLayout={onLayout} style={styles.trailing}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  center: { flex: 1, alignItems: 'center' },
  trailing: { minWidth: sizes.touchTarget },
});
