import { TabBarHeightContext } from '@Contexts/TabBarHeightContext';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from './routeParams';
import { SCREEN_LOADERS } from './screenLoaders';
import { TabBar } from './TabBar/TabBar';
import { useTabBarMetrics } from './TabBar/useTabBarMetrics';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  const { overhang, barHeight } = useTabBarMetrics();

  return (
    <TabBarHeightContext value={overhang + barHeight}>
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        <Tab.Screen name="Plan" getComponent={SCREEN_LOADERS.Plan} />
        <Tab.Screen name="Focus" getComponent={SCREEN_LOADERS.Focus} />
        <Tab.Screen name="Blocker" getComponent={SCREEN_LOADERS.Blocker} />
        <Tab.Screen name="Insights" getComponent={SCREEN_LOADERS.Insights} />
      </Tab.Navigator>
    </TabBarHeightContext>
  );
}
