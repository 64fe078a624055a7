import { longitudeScale, METRES_PER_DEGREE, type Position } from '../../../../src/transit/geo';
import type { Xy } from '../../../../tools/map/plane';
import { at } from '../map';

// The town is drawn in metres east and north of its centre.

export function toXy({ lat, lon }: Position): Xy {
  const centre = at(0, 0);
  return [
    Math.round((lon - centre.lon) * METRES_PER_DEGREE * longitudeScale(centre.lat)),
    Math.round((lat - centre.lat) * METRES_PER_DEGREE),
  ];
}

/** One metre of the way from one point to another. */
export function headingOf(from: Xy, to: Xy): Xy {
  const metres = Math.hypot(to[0] - from[0], to[1] - from[1]);
  return [(to[0] - from[0]) / metres, (to[1] - from[1]) / metres];
}

export function leftOf([east, north]: Xy): Xy {
  return [-north, east];
}

export function moved(from: Xy, heading: Xy, metres: number): Xy {
  return [from[0] + heading[0] * metres, from[1] + heading[1] * metres];
}
