import type { Instant } from '../time/units';
import type { Visit } from '../timetable/visits';
import type { FeedContext } from './FeedContext';
import type { Platforms } from './platforms';

/** One pass of matching a file of trip updates to some stations. */
export interface MatchScope extends FeedContext {
  madeAt: Instant;
  /** The timetable's visits to those stations, on the lines that the source covers. */
  visits: readonly Visit[];
  platforms: Platforms;
}
