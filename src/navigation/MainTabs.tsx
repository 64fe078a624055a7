import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AlertsScreen } from '../screens/alerts';
import { NearbyScreen } from '../screens/nearby';
import { PlanScreen } from '../screens/plan';
import { SettingsScreen } from '../screens/settings';
import { FloatingTabBar } from './FloatingTabBar';
import { guardedLayout } from './guardedLayout';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => <FloatingTabBar {...props} />;

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={guardedLayout}
      screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Nearby" component={NearbyScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Alerts" component={AlertsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
