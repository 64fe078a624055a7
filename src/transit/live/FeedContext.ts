import type { Pacer } from '../Pacer';
import type { LiveSource } from '../region/liveSource';
import type { Timetable } from '../timetable/Timetable';
import type { Coverage } from './coverage';
import type { RunIndex } from './RunIndex';
import type { StationFinder } from './StationFinder';

/** What it takes to make sense of one source's answers. */
export interface FeedContext {
  source: LiveSource;
  coverage: Coverage;
  timetable: Timetable;
  stations: StationFinder;
  runs: RunIndex;
  pacer: Pacer;
}
