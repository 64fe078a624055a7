import { minBy } from 'es-toolkit/array';
import { itemAt } from '../../src/transit/collections';
import type { Position } from '../../src/transit/geo';
import type { OsmRelation, OsmWay } from '../osm/types';
import { joinLines } from './joinLines';
import { between, encloses, isRing, signedArea, type Polygon, type Xy } from './plane';

export function toXy({ lat, lon }: Position): Xy {
  return [lon, lat];
}

/** A way is several lines where the extract lacks some of its nodes. */
export function linesOf(way: OsmWay): Xy[][] {
  return way.stretches().map(nodes => nodes.map(toXy));
}

/** An outline that does not close is left out, since there is no telling what it holds. */
export function polygonsOf(area: OsmWay | OsmRelation): Polygon[] {
  const members = 'ways' in area ? area.ways : [{ role: 'outer', way: area }];
  const ringsOf = (isInner: boolean): Xy[][] => {
    const ways = members.filter(({ role }) => (role === 'inner') === isInner);
    return joinLines(ways.flatMap(({ way }) => linesOf(way))).filter(isRing);
  };
  return withHoles(ringsOf(false), ringsOf(true));
}

/** Gives each hole to the smallest outline around it. */
export function withHoles(outlines: readonly Xy[][], holes: readonly Xy[][]): Polygon[] {
  const polygons = outlines.map(outline => ({
    outline,
    area: Math.abs(signedArea(outline)),
    rings: [outline],
  }));
  for (const hole of holes) {
    // A hole may touch its outline at a corner.
    const point = between(itemAt(hole, 0), itemAt(hole, 1), 0.5);
    const around = polygons.filter(({ outline }) => encloses(outline, point));
    minBy(around, ({ area }) => area)?.rings.push(hole);
  }
  return polygons.map(({ rings }) => rings);
}
