import type { Position } from '../../src/transit/geo';
import type { Ground } from '../../src/transit/walking/Ground';
import { joinsOf } from '../../src/transit/walking/joins';
import { openGround } from '../../src/transit/walking/openGround';
import { streetGround } from '../../src/transit/walking/streetGround';
import type { StreetTile } from '../../src/transit/walking/StreetTile';
import type { Reporter } from '../cli/Reporter';
import type { OsmData } from '../osm/types';
import { cutTiles } from './cutTiles';
import { dropScraps } from './dropScraps';
import { mergeJunctions } from './mergeJunctions';
import { readShores, readStreets } from './readGround';
import { lineOf, type Street } from './Street';
import { dropDoubles, dropStubs, joinEndToEnd } from './thinOut';

/** Together these leave a quarter of the nodes. Each makes new work for the others, so some run twice. */
const THINNING = [
  dropStubs,
  joinEndToEnd,
  mergeJunctions,
  dropDoubles,
  dropStubs,
  joinEndToEnd,
  dropDoubles,
];

export interface BuiltStreets {
  streetTiles: StreetTile[];
  /** The same ground as the app will have, for measuring the walks between stops. */
  ground: Ground;
}

export function buildStreets(
  osm: OsmData,
  stops: readonly Position[],
  reporter: Reporter,
): BuiltStreets {
  if (osm.extractBounds.length === 0) {
    return { streetTiles: [], ground: openGround() };
  }
  reporter.progress('Joining up the streets');
  const streetTiles = cutTiles(thinnedStreets(osm));
  const tiles = new Map(streetTiles.map(tile => [tile.key, tile]));

  const onMap = stops.filter(stop => joinsOf(tiles, stop).length > 0).length;
  const percent = Math.floor((100 * onMap) / stops.length);
  reporter.progress(`${percent}% of the stops are on the map (${onMap} of ${stops.length})`);
  if (onMap === 0) {
    reporter.warn('No stop has a street near it, so no walk will follow one');
  }
  return {
    streetTiles,
    ground: streetGround(keys => Promise.resolve(keys.flatMap(key => tiles.get(key) ?? []))),
  };
}

function thinnedStreets(osm: OsmData): Street[] {
  // One variable, so that each step frees the streets of the last.
  let streets = readStreets(osm);
  streets = dropScraps(streets, readShores(osm));
  // Further out there are only main roads, and walks between those would seem to be cut off.
  streets = streets.filter(street => lineOf(street).some(osm.isInWalkingRange));
  for (const thin of THINNING) {
    streets = thin(streets);
  }
  return streets;
}
