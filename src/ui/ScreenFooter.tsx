import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, layout, spacing } from './theme';
import { useScreenInsets } from './use-screen-insets';

/** Scrolling content fades out over this distance above the footer. */
export const FOOTER_FADE_HEIGHT = spacing.sm;

interface ScreenFooterProps {
  backgroundColor: string;
  children: ReactNode;
}

export function ScreenFooter({ backgroundColor, children }: ScreenFooterProps): ReactNode {
  const insets = useScreenInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <LinearGradient
        colors={[applyOpacity(backgroundColor, 0), backgroundColor]}
        style={styles.fade}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: layout.screenMargin },
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
