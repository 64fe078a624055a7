import type { RegionDefinition } from '../../tools/region/definition';
import type { ListedPlace } from '../../tools/search/collectPlaces';
import type { Feature } from '../osm/drawnExtract';

/** A region with one invented feed, which is named after the region's id. */
export interface SampleRegion {
  definition: RegionDefinition;
  /** CSV text by file name, such as `stops.txt`. */
  tables: () => Record<string, string>;
  /** Streets, water and addresses, tagged as in OpenStreetMap. */
  osm?: () => Feature[];
  places: ListedPlace[];
}
