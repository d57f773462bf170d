import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../../ui/haptics';
import { Text } from '../../ui/Text';
import { applyOpacity, colors, layout, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useScreenInsets } from '../../ui/use-screen-insets';

/** As in iOS, the bar keeps its height, and a long press shows a label in large type. */
const MAX_FONT_SCALE = 1.2;
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { tabBarBottom } = useScreenInsets();

  const selectTab = (name: string): void => {
    playHaptic('selection');
    navigation.navigate(name);
  };

  return (
    <View style={[styles.container, { paddingBottom: tabBarBottom }]}>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? colors.primary : colors.secondary;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              // The tab role has no trait on iOS, so VoiceOver would read only the title.
              accessibilityHint={`Tab ${index + 1} of ${state.routes.length}`}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => selectTab(route.name)}
              style={[styles.tab, focused && styles.selectedTab]}
            >
              {tabBarIcon?.({ focused, color, size: sizes.icon })}
              <Text
                variant="caption"
                font="medium"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: layout.screenMargin,
    backgroundColor: colors.background,
  },
  // Scrolling content fades out before it reaches the bar.
  fade: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.capsule,
  },
  selectedTab: { backgroundColor: colors.tabSelected },
});
