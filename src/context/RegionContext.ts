import type { LiveFeed } from '../api/LiveFeed';
import type { Region } from '../transit/region/region';
import type { RegionPackage } from '../transit/RegionPackage';
import type { TimeZone } from '../transit/time/zone';
import { requiredContext } from './requiredContext';

export interface OpenRegion extends RegionPackage {
  /** Starts the key of every query that reads this package. */
  key: string;
  region: Region;
  /** With the rider's 12 or 24 hours. */
  zone: TimeZone;
  liveFeed: LiveFeed;
}

export const [RegionContext, useRegion] = requiredContext<OpenRegion>('Region');
