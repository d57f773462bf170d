import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CardColorContext } from './Card';
import { navigateBack } from './navigate-back';
import { FOOTER_FADE_HEIGHT, ScreenFooter } from './ScreenFooter';
import { SheetHeader } from './SheetHeader';
import { colors, layout, radii, spacing } from './theme';
import { useScreenInsets } from './use-screen-insets';
import type { PressHandler } from './use-single-press';

interface SheetProps {
  title: string;
  /** Shown before the Close button. */
  accessory?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  onClose?: PressHandler;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The content of a route that the root stack presents as a native sheet. */
export function Sheet({
  title,
  accessory,
  footer,
  onClose = navigateBack,
  contentStyle,
  children,
}: SheetProps): ReactNode {
  const insets = useScreenInsets();
  const paddingBottom = footer ? FOOTER_FADE_HEIGHT : insets.bottom;
  return (
    <CardColorContext value={colors.cardOnSheet}>
      {/* A flattened view is no ancestor of its children, so it would miss their escape gesture. */}
      <View collapsable={false} onAccessibilityEscape={onClose} style={styles.sheet}>
        <View style={styles.grabber} />
        <SheetHeader title={title} accessory={accessory} onClose={onClose} />
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
        {footer && <ScreenFooter backgroundColor={colors.sheet}>{footer}</ScreenFooter>}
      </View>
    </CardColorContext>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.sheet },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.unfocused,
  },
  content: { flexGrow: 1, paddingHorizontal: layout.screenMargin, paddingTop: spacing.xs },
});
