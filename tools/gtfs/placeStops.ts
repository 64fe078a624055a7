import { groupBy } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import { UNPLACED, type ListedStop } from './readStops';
import type { ListedCall } from './readStopTimes';
import { findStrayStops, STRAY_METRES } from './strayStops';
import type { TableFlaws } from './TableFlaws';

const STATION_RADIUS_METRES = 2000;

/**
 * Gives a stop whose position is missing or wrong that of its parent. With no parent to go by it
 * stays unplaced, and trips run through it.
 */
export function placeStops(
  stops: readonly ListedStop[],
  trips: readonly (readonly ListedCall[])[],
  flaws: TableFlaws,
): void {
  const unplace = (stop: ListedStop, cause: string): void => {
    stop.isPlaced = false;
    flaws.note(stop.line, `the position ${stop.lat},${stop.lon} ${cause}, so ${UNPLACED}`, cause);
  };

  // A borrowed position can be a stray one too, so it is taken before the search as well as after.
  takeParentsPositions(stops);
  const parents = new Set(stops.map(stop => stop.parent));
  const placed = stops.filter(stop => stop.isPlaced && !parents.has(stop));
  for (const stray of findStrayStops(placed, placedVisits(trips))) {
    unplace(stray, 'is too far from the other stops');
    if (stray.parent && metresBetween(stray, stray.parent) <= STRAY_METRES) {
      stray.parent.isPlaced = false;
    }
  }
  for (const stop of farFromTheirStation(stops)) {
    unplace(stop, `is over ${STATION_RADIUS_METRES / 1000} km from the rest of its station`);
  }
  takeParentsPositions(stops);
}

function takeParentsPositions(stops: readonly ListedStop[]): void {
  for (const stop of stops) {
    if (!stop.isPlaced && stop.parent?.isPlaced) {
      Object.assign(stop, { lat: stop.parent.lat, lon: stop.parent.lon, isPlaced: true });
    }
  }
}

function* placedVisits(
  trips: readonly (readonly ListedCall[])[],
): Generator<{ stop: ListedStop; arrival: number | null }[]> {
  for (const calls of trips) {
    yield calls.flatMap(({ stop, arrival }) => (stop?.isPlaced ? [{ stop, arrival }] : []));
  }
}

/** Where no stop is near the parent, it is the parent's position that is wrong. */
function farFromTheirStation(stops: readonly ListedStop[]): ListedStop[] {
  const placed = stops.filter(stop => stop.isPlaced);
  return [...groupBy(placed, stop => stop.parent)].flatMap(([parent, members]) => {
    const far = members.filter(
      stop => parent?.isPlaced && metresBetween(stop, parent) > STATION_RADIUS_METRES,
    );
    return far.length < members.length ? far : [];
  });
}
