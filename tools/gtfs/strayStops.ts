import { median } from 'es-toolkit/math';
import { itemAt } from '../../src/transit/collections';
import { metresBetween, type Position } from '../../src/transit/geo';
import { HOUR } from '../../src/transit/time/units';

/** A shorter leap may be a fault of the times. */
export const STRAY_METRES = 100_000;

/** No train averages this. */
const TOP_SPEED_MPS = 500_000 / HOUR;

/** Nearer than this, a mirror image can be a real town: that of Paris is in Brittany. */
const MIRROR_METRES = 1_000_000;

interface Visit<Stop> {
  stop: Stop;
  arrival: number | null;
}

/**
 * The stops that cannot be where their feed puts them: most of their trips could not get there in
 * time, or they lie where a lost sign or swapped columns would put a stop of the feed's centre.
 */
export function findStrayStops<Stop extends Position>(
  stops: readonly Stop[],
  trips: Iterable<readonly Visit<Stop>[]>,
): Stop[] {
  const centre = {
    lat: median(stops.map(stop => stop.lat)),
    lon: median(stops.map(stop => stop.lon)),
  };
  // Only these can end a long enough leap, and most cities have none.
  const outliers = new Set(stops.filter(stop => metresBetween(stop, centre) > STRAY_METRES / 2));
  if (outliers.size === 0) {
    return [];
  }

  const doubts = new Map<Stop, number>();
  for (const visits of trips) {
    if (visits.some(({ stop }) => outliers.has(stop))) {
      const missed = outOfReach(visits, centre);
      for (const { stop } of visits) {
        doubts.set(stop, (doubts.get(stop) ?? 0) + (missed.has(stop) ? 1 : -1));
      }
    }
  }
  return [...outliers].filter(stop => (doubts.get(stop) ?? 0) > 0 || isMirrored(stop, centre));
}

/** Follows a trip both ways from its most central stop, which is the least likely to be wrong. */
function outOfReach<Stop extends Position>(
  visits: readonly Visit<Stop>[],
  centre: Position,
): Set<Stop> {
  const distances = visits.map(({ stop }) => metresBetween(stop, centre));
  const mostCentral = distances.indexOf(Math.min(...distances));
  const missed = new Set<Stop>();
  for (const step of [1, -1]) {
    let reached = mostCentral;
    for (let next = reached + step; next in visits; next += step) {
      if (canTravel(visits, Math.min(reached, next), Math.max(reached, next))) {
        reached = next;
      } else {
        missed.add(itemAt(visits, next).stop);
      }
    }
  }
  return missed;
}

function canTravel(visits: readonly Visit<Position>[], from: number, to: number): boolean {
  const metres = metresBetween(itemAt(visits, from).stop, itemAt(visits, to).stop);
  if (metres <= STRAY_METRES) {
    return true;
  }
  const times = visits.map(({ arrival }) => arrival);
  const start = times.slice(0, from + 1).findLast(time => time !== null) ?? -Infinity;
  const end = times.slice(to).find(time => time !== null) ?? Infinity;
  return metres <= TOP_SPEED_MPS * Math.abs(end - start);
}

function isMirrored(stop: Position, centre: Position): boolean {
  const { lat, lon } = stop;
  const images = [
    { lat, lon: -lon },
    { lat: -lat, lon },
    { lat: -lat, lon: -lon },
    { lat: lon, lon: lat },
  ];
  return (
    metresBetween(stop, centre) > MIRROR_METRES &&
    images.some(image => metresBetween(image, centre) <= STRAY_METRES)
  );
}
