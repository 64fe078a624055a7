import type { LiveFeed } from '../api/LiveFeed';
import type { Region } from '../transit/region/region';
import type { TimeZone } from '../transit/time/zone';
import type { Timetable } from '../transit/timetable/Timetable';
import { requiredContext } from './requiredContext';

export interface OpenRegion {
  /** Starts the key of every query that reads this package. */
  key: string;
  region: Region;
  zone: TimeZone;
  timetable: Timetable;
  liveFeed: LiveFeed;
}

export const [RegionContext, useRegion] = requiredContext<OpenRegion>('Region');
