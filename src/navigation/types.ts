import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RideReference } from '../transit/departures/ride';
import type { ModeFilter } from '../transit/modes';
import type { TripEnd } from '../transit/planner/types';

export type TabRoutes = Record<'Nearby' | 'Plan' | 'Alerts' | 'Settings', undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** A station's card hands on its chip and its chosen lines. */
  Stop: { stopId: string; filter?: ModeFilter; lines?: string[] };
  Ride: { packageKey: string; ride: RideReference };
  Pins: undefined;
  /** With `save` and a nickname, what the rider chooses is saved under it at once. */
  Search: { purpose: 'origin' | 'destination' | 'stop' | 'save'; nickname?: string };
  /** The nickname is that of a place that is saved already. */
  SavePlace: { place: TripEnd; nickname?: string };
  Results: undefined;
  Trip: { which: 'chosen' | 'followed' };
  Regions: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
