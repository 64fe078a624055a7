import { sumBy } from 'es-toolkit/math';
import Flatbush from 'flatbush';
import { neighbours } from '../../src/transit/collections';
import {
  boundsOf,
  crosses,
  longitudeScale,
  METRES_PER_DEGREE,
  metresBetween,
  overlaps,
  type Position,
  type Segment,
} from '../../src/transit/geo';
import { WALK_RANGE_METRES } from '../../src/transit/walking/rule';
import { lengthOf, lineOf, otherEnd, streetsByJunction, type Street } from './Street';

/** A network this long is kept, whatever lies beside it. */
const TOWN_METRES = 20_000;
/** A shorter network near a larger one is a scrap, unless water lies between them. */
const HAMLET_METRES = 1000;
/** A gap this narrow is a gate or a link that the map lacks, and no real divide. */
const NARROW_GAP_METRES = 50;

/** Streets that all lead to each other. */
interface Network {
  streets: Street[];
  metres: number;
}

/** Leaves out the paths that lead nowhere, which would strand a door or a stop beside them. */
export function dropScraps(streets: readonly Street[], shores: readonly Position[][]): Street[] {
  if (streets.length === 0) {
    return [];
  }
  const networks = networksOf(streets).sort((a, b) => b.metres - a.metres);
  const gapToLarger = gapFinder(networks);
  const boxedShores = shores.map(line => ({ line, bounds: boundsOf(line) }));
  const isOverWater = (gap: Segment): boolean => {
    const box = boundsOf(gap);
    return boxedShores.some(
      ({ line, bounds }) =>
        overlaps(bounds, box) && neighbours(line).some(shore => crosses(gap, shore)),
    );
  };

  const isReal = ({ metres }: Network, rank: number): boolean => {
    const gap = metres < TOWN_METRES && rank > 0 ? gapToLarger(rank) : null;
    if (!gap) {
      return true;
    }
    const isApart = metresBetween(...gap) > NARROW_GAP_METRES;
    return isApart && (metres >= HAMLET_METRES || isOverWater(gap));
  };
  return networks.filter(isReal).flatMap(network => network.streets);
}

function networksOf(allStreets: readonly Street[]): Network[] {
  const unvisited = streetsByJunction(allStreets);
  const networks: Network[] = [];
  for (const start of unvisited.keys()) {
    const found = new Set<Street>();
    const waiting = [start];
    for (let junction = waiting.pop(); junction; junction = waiting.pop()) {
      for (const street of unvisited.get(junction) ?? []) {
        found.add(street);
        waiting.push(otherEnd(street, junction));
      }
      unvisited.delete(junction);
    }
    const streets = [...found];
    networks.push({ streets, metres: sumBy(streets, lengthOf) });
  }
  return networks;
}

/** Finds the narrowest gap from a network to any before it in the list, within walking range. */
function gapFinder(networks: readonly Network[]): (rank: number) => Segment | null {
  const outlines = networks.map(({ streets }) => streets.flatMap(lineOf));
  const positions = outlines.flat();
  const ranks = outlines.flatMap((outline, rank) => outline.map(() => rank));
  const scale = longitudeScale(positions[0]!.lat);
  const index = new Flatbush(positions.length);
  positions.forEach(({ lat, lon }) => index.add(lon * scale, lat));
  index.finish();

  return rank => {
    const isLarger = (item: number): boolean => ranks[item]! < rank;
    let gap: Segment | null = null;
    for (const from of outlines[rank]!) {
      const degrees: number = (gap ? metresBetween(...gap) : WALK_RANGE_METRES) / METRES_PER_DEGREE;
      const [nearest] = index.neighbors(from.lon * scale, from.lat, 1, degrees, isLarger);
      if (nearest !== undefined) {
        gap = [from, positions[nearest]!];
      }
    }
    return gap;
  };
}
