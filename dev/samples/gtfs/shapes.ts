import { range } from 'es-toolkit/math';
import { lastOf, neighbours } from '../../../src/transit/collections';
import type { Position } from '../../../src/transit/geo';
import { runsOnRoads, type Course, type Row } from './network';
import { rounded } from './positions';

const POINTS_PER_HOP = 8;

/** Roads run straight from one station to the next, and tracks curve. */
export function shapeRows({ id, line, calls }: Course): Row[] {
  const stations = calls.map(call => call.station);
  return (runsOnRoads(line) ? stations : curveThrough(stations))
    .map(rounded)
    .map(({ lat, lon }, index) => ({
      shape_id: id,
      shape_pt_lat: lat,
      shape_pt_lon: lon,
      shape_pt_sequence: index + 1,
    }));
}

function curveThrough(stations: readonly Position[]): Position[] {
  const hops = neighbours(stations).flatMap(([from, to], index) => {
    const before = stations[index - 1] ?? from;
    const after = stations[index + 2] ?? to;
    return range(POINTS_PER_HOP).map(step => ({
      lat: catmullRom(before.lat, from.lat, to.lat, after.lat, step / POINTS_PER_HOP),
      lon: catmullRom(before.lon, from.lon, to.lon, after.lon, step / POINTS_PER_HOP),
    }));
  });
  return [...hops, lastOf(stations)];
}

/** The spline's value at a share `t` of the way between `from` and `to`. */
function catmullRom(before: number, from: number, to: number, after: number, t: number): number {
  const linear = to - before;
  const quadratic = 2 * before - 5 * from + 4 * to - after;
  const cubic = 3 * (from - to) + after - before;
  return from + (linear * t + quadratic * t ** 2 + cubic * t ** 3) / 2;
}
