import { Tabs } from 'expo-router/js-tabs';
import Blend from 'lucide-react-native/icons/blend';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Lamp from 'lucide-react-native/icons/lamp';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';
import { Icon } from '../../ui/Icon';
import { colors } from '../../ui/theme';
import { HasTabBarContext } from '../../ui/use-screen-insets';

const TAB_ICON_SIZE = 22;

const TABS = [
  { name: 'index', title: 'Tonight', icon: Moon },
  { name: 'devices', title: 'Devices', icon: Lamp },
  { name: 'recipes', title: 'Recipes', icon: Blend },
  { name: 'history', title: 'History', icon: ChartNoAxesColumn },
];

export function TabsLayout(): ReactNode {
  return (
    <HasTabBarContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              // History's first render is too slow to wait for after a tap.
              lazy: name !== 'history',
              tabBarIcon: ({ focused }) => (
                <Icon
                  icon={icon}
                  size={TAB_ICON_SIZE}
                  color={focused ? colors.primary : colors.tertiary}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
