import { groupBy, itemAt } from '../collections';
import { feedOf, gtfsIdOf } from '../timetable/ids';
import type { Stop } from '../timetable/types';
import type { Visit } from '../timetable/visits';
import type { FeedContext } from './FeedContext';
import type { StopUpdate } from './tripUpdate';
import type { StationVisits } from './types';

/** A place in a station that a feed can send a train to. */
export interface Platform {
  /** The package's stop. A platform that no trip uses goes under one beside it. */
  stop: Stop;
  code: string | null;
  /** The feed's own ids for the stops under the same parent station. */
  siblingIds: string[];
  /** The timetable's visits to the whole station. */
  visits: readonly Visit[];
}

/** By the feed's own stop id. */
export type Platforms = ReadonlyMap<string, Platform>;

export function platformsOf(
  { source, timetable }: FeedContext,
  stations: readonly StationVisits[],
): Platforms {
  const platforms = new Map<string, Platform>();
  for (const { station, visits } of stations) {
    const own = station.stops.filter(({ id }) => source.feeds.includes(feedOf(id)));
    groupBy(own, stop => stop.parentStationId ?? stop.id).forEach((stops, parentId) => {
      const siblingIds = stops.map(({ id }) => gtfsIdOf(id));
      const add = (id: string, code: string | null, stop: Stop): void => {
        platforms.set(gtfsIdOf(id), { stop, code, siblingIds, visits });
      };
      const spare = timetable.info.sparePlatforms?.[parentId] ?? {};
      stops.forEach(stop => add(stop.id, stop.platform, stop));
      Object.entries(spare).forEach(([id, code]) => add(id, code, itemAt(stops, 0)));
    });
  }
  return platforms;
}

export function livePlatform(platforms: Platforms, update: StopUpdate): string | null {
  return update.track || (platforms.get(update.assignedStopId || update.stopId)?.code ?? null);
}
