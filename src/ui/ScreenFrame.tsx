import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Backdrop, type BackdropName } from './Backdrop';
import { FOOTER_FADE_HEIGHT, ScreenFooter } from './ScreenFooter';
import { colors, layout, sizes, spacing } from './theme';
import { useScreenInsets } from './use-screen-insets';

const TOOLBAR_HEIGHT = sizes.touchTarget + spacing.xs;
const OPAQUE_SCROLL_OFFSET = 24;

export interface ScreenFrameProps {
  /** Scrolls with the content. */
  backdrop?: BackdropName | 'none';
  backdropOffset?: number;
  /** A `Toolbar`, fixed above the content. */
  toolbar?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
}

interface ScrollLayout {
  backdrop: ReactNode;
  paddingTop: number;
  paddingBottom: number;
  scrollProps: Pick<
    ScrollViewProps,
    | 'onScroll'
    | 'scrollEventThrottle'
    | 'automaticallyAdjustKeyboardInsets'
    | 'keyboardDismissMode'
    | 'keyboardShouldPersistTaps'
    | 'indicatorStyle'
  >;
}

/** What `Screen` and `ListScreen` share: everything around the scroll view. */
export function ScreenFrame({
  backdrop = 'gradient',
  backdropOffset,
  toolbar,
  footer,
  children: renderScrollView,
}: ScreenFrameProps & { children: (scrollLayout: ScrollLayout) => ReactNode }): ReactNode {
  const insets = useScreenInsets();
  const scrollOffset = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, OPAQUE_SCROLL_OFFSET], [0, 1], 'clamp'),
  }));
  const topBarHeight = insets.top + (toolbar ? TOOLBAR_HEIGHT : 0);

  return (
    <View style={styles.screen}>
      <View style={[styles.topBar, { minHeight: topBarHeight, paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.topBarBackground, barStyle]} />
        {toolbar}
      </View>
      {renderScrollView({
        backdrop: backdrop !== 'none' && <Backdrop name={backdrop} offset={backdropOffset} />,
        paddingTop: topBarHeight,
        paddingBottom: footer ? FOOTER_FADE_HEIGHT : insets.bottom,
        scrollProps: {
          onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y),
          scrollEventThrottle: 16,
          automaticallyAdjustKeyboardInsets: true,
          keyboardDismissMode: 'interactive',
          keyboardShouldPersistTaps: 'handled',
          indicatorStyle: 'white',
        },
      })}
      {footer && <ScreenFooter backgroundColor={colors.background}>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: layout.screenMargin,
  },
  topBarBackground: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
});
