import type { BaseMap } from './map/BaseMap';
import type { Places } from './search/Places';
import type { Timetable } from './timetable/Timetable';
import type { Ground } from './walking/Ground';

/** The parts of an open package, whatever its format. Each reads only its own share of the file. */
export interface RegionPackage {
  timetable: Timetable;
  places: Places;
  ground: Ground;
  /** Null in format 1, and in a region that was built with no extract. */
  baseMap: BaseMap | null;
}
