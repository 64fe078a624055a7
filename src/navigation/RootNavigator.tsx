import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { PinsScreen } from '../screens/pins';
import { RegionsScreen } from '../screens/regions';
import { ResultsScreen } from '../screens/results';
import { RideScreen } from '../screens/ride';
import { SavePlaceScreen } from '../screens/savePlace';
import { SearchScreen } from '../screens/search';
import { StopScreen } from '../screens/stop';
import { TripScreen } from '../screens/trip';
import { useColors, useIsDark } from '../theme';
import { guardedLayout } from './guardedLayout';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

/** From iOS 26 a swipe from anywhere goes back, which would take over drags of the map. */
const WITH_MAP = { fullScreenGestureEnabled: false };

/** Detail screens lie over the tabs, so the floating bar never covers a sheet or a footer. */
export const RootNavigator = memo(function Navigator(): ReactElement {
  const colors = { ...DefaultTheme.colors, background: useColors().page };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark: useIsDark(), colors }}>
      <Stack.Navigator screenLayout={guardedLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Stop" component={StopScreen} options={WITH_MAP} />
        <Stack.Screen name="Ride" component={RideScreen} />
        <Stack.Screen name="Pins" component={PinsScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="SavePlace" component={SavePlaceScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Trip" component={TripScreen} options={WITH_MAP} />
        <Stack.Screen name="Regions" component={RegionsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
