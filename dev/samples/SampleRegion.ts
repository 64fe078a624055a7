import type { RegionDefinition } from '../../tools/region/definition';

export interface SamplePlace {
  name: string;
  lat: number;
  lon: number;
}

/** A region with one invented feed, which is named after the region's id. */
export interface SampleRegion {
  definition: RegionDefinition;
  /** CSV text by file name, such as `stops.txt`. */
  tables: () => Record<string, string>;
  places: SamplePlace[];
}
