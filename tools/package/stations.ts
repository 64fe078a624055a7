import { uniq } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { getOrCreate, groupBy, itemAt } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import { feedOf } from '../../src/transit/timetable/ids';
import type { Pattern, Station, Stop } from '../../src/transit/timetable/types';
import type { FeedStop, FeedTransfer, FeedTrip } from '../gtfs/types';
import type { Numbering } from './Numbering';

const NAMESAKE_METRES = 150;

export interface BuiltStation extends Station {
  /** How many times on an average day riders can get on or off here. */
  dailyCalls: number;
  /** The codes on its signs. */
  codes: string[];
}

export function buildStations(
  stops: Numbering<FeedStop>,
  transfers: readonly FeedTransfer[],
  patterns: readonly Pattern[],
  dailyCalls: ReadonlyMap<FeedStop, number>,
): BuiltStation[] {
  const patternsAt = new Map<number, Pattern[]>();
  for (const pattern of patterns) {
    for (const stop of new Set(pattern.stops)) {
      getOrCreate(patternsAt, stop, (): Pattern[] => []).push(pattern);
    }
  }
  const callingAt = (stop: FeedStop): Pattern[] => patternsAt.get(stops.indexOf(stop)) ?? [];
  const toStop = (stop: FeedStop): Stop => ({
    index: stops.indexOf(stop),
    id: stop.id,
    name: stop.name,
    lat: stop.lat,
    lon: stop.lon,
    platform: stop.platform,
    parentStationId: stop.parentId,
    patterns: callingAt(stop).map(pattern => pattern.index),
  });

  return groupStops(stops.values(), transfers).map((members, index) => {
    const named = members.find(stop => stop.parent)?.parent ?? itemAt(members, 0);
    return {
      index,
      name: named.name,
      otherNames: uniq([named, ...members].flatMap(stop => stop.otherNames)),
      lat: sum(members.map(stop => stop.lat)) / members.length,
      lon: sum(members.map(stop => stop.lon)) / members.length,
      routes: uniq(members.flatMap(callingAt).map(({ route }) => route)).sort((a, b) => a - b),
      stops: members.map(toStop),
      dailyCalls: sum(members.map(stop => dailyCalls.get(stop) ?? 0)),
      codes: uniq([named, ...members].flatMap(stop => stop.code ?? [])),
    };
  });
}

export function countDailyCalls(trips: readonly FeedTrip[]): Map<FeedStop, number> {
  const dayCount = new Set(uniq(trips.map(trip => trip.days)).flat()).size;
  const calls = new Map<FeedStop, number>();
  groupBy(trips, trip => trip.stopList).forEach((alike, { stops, canBoard, canAlight }) => {
    const dailyRuns = sum(alike.map(trip => trip.days.length)) / dayCount;
    stops
      .filter((_, call) => canBoard[call] || canAlight[call])
      .forEach(stop => calls.set(stop, (calls.get(stop) ?? 0) + dailyRuns));
  });
  return calls;
}

/** The stops under one parent, or one stop that has none. */
type Cluster = FeedStop[];

function groupStops(stops: FeedStop[], transfers: readonly FeedTransfer[]): FeedStop[][] {
  const linksFrom = groupBy(
    transfers.filter(({ rule }) => rule !== 'forbidden'),
    ({ fromId }) => fromId,
  );
  const idsOf = (stop: FeedStop): string[] => [stop.id, stop.parentId ?? stop.id];
  const areLinked = (a: FeedStop, b: FeedStop): boolean =>
    idsOf(a).some(id => linksFrom.get(id)?.some(({ toId }) => idsOf(b).includes(toId)));
  const areOne = (a: FeedStop, b: FeedStop): boolean =>
    areLinked(a, b) ||
    areLinked(b, a) ||
    (isJoinedByDistance(a, b) && metresBetween(a, b) <= NAMESAKE_METRES);

  const clusters = [...groupBy(stops, stop => stop.parentId ?? stop.id).values()];
  return [...groupBy(clusters, nameKey).values()].flatMap(namesakes => chain(namesakes, areOne));
}

/** Two parents in one feed are the operator's word that these are different stations. */
function isJoinedByDistance(a: FeedStop, b: FeedStop): boolean {
  return a.parentId === null || b.parentId === null || feedOf(a.id) !== feedOf(b.id);
}

function nameKey(cluster: Cluster): string {
  const stop = itemAt(cluster, 0);
  return (stop.parent ?? stop).name.toLowerCase();
}

/** Merges clusters that are joined, directly or through others. */
function chain(clusters: Cluster[], areOne: (a: FeedStop, b: FeedStop) => boolean): FeedStop[][] {
  let groups: FeedStop[][] = [];
  for (const cluster of clusters) {
    const joined = groups.filter(group => group.some(a => cluster.some(b => areOne(a, b))));
    groups = [...groups.filter(group => !joined.includes(group)), [...joined.flat(), ...cluster]];
  }
  return groups;
}
