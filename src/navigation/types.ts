import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RideReference } from '../transit/departures/ride';
import type { ModeFilter } from '../transit/modes';

export type TabRoutes = Record<'Nearby' | 'Plan' | 'Alerts' | 'Settings', undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** A station's card hands on its chip and its chosen lines. */
  Stop: { stopId: string; filter?: ModeFilter; lines?: string[] };
  Ride: { packageKey: string; ride: RideReference };
  Pins: undefined;
  Search: { purpose: 'origin' | 'destination' | 'stop' };
  Results: undefined;
  Trip: { which: 'chosen' | 'followed' };
  Regions: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
