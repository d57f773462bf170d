import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../../src/ui/theme';

/** Unlike any screen of the app, so that nobody mistakes the system for it. */
const WALLPAPER_COLORS = ['#03080F', '#0A2233', '#16434F'] as const;

/** The ground of a system screen. It covers the whole display. */
export function Wallpaper({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="region" aria-label={label} style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={WALLPAPER_COLORS}
        style={[
          styles.content,
          { paddingTop: top + spacing.md, paddingBottom: bottom + spacing.md },
        ]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: layout.gridGap, paddingHorizontal: layout.screenMargin },
});
