import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './theme';

/** The tab bar reaches this far into the home indicator's inset. */
const TAB_BAR_INSET_OVERLAP = 10;

export const HasTabBarContext = createContext(false);

interface ScreenInsets {
  /** Where the toolbar starts. */
  top: number;
  /** Clears the home indicator, and the tab bar on a tab. */
  bottom: number;
  tabBarBottom: number;
}

export function useScreenInsets(): ScreenInsets {
  const { top, bottom } = useSafeAreaInsets();
  const hasTabBar = use(HasTabBarContext);
  const tabBarBottom = Math.max(bottom - TAB_BAR_INSET_OVERLAP, spacing.sm);
  return {
    top: Math.max(top + 1, spacing.xl + spacing.xxs),
    bottom: hasTabBar ? tabBarBottom + sizes.tabBar + spacing.md : Math.max(bottom, spacing.md),
    tabBarBottom,
  };
}
