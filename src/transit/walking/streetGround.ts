import { minBy } from 'es-toolkit/array';
import { boundsOf, widened, type Position } from '../geo';
import type { Ground, WalkPath, Walks } from './Ground';
import { joinsOf, type Join } from './joins';
import { mainStreets } from './mainStreets';
import { openWalks } from './openGround';
import { LONG_WAY_ROUND_METRES, MAX_WALK_METRES, WALK_RANGE_METRES } from './rule';
import { StreetSearch } from './StreetSearch';
import { tileKeysIn, type StreetTile, type Tiles } from './StreetTile';

const LONGEST_WAY_METRES = MAX_WALK_METRES + LONG_WAY_ROUND_METRES;
/** A way that strays further from its door than this cannot come back into range in time. */
const STRAY_METRES = (LONGEST_WAY_METRES + WALK_RANGE_METRES) / 2;
const PATH_STRIDE_METRES = 100;

/**
 * On a grid many ways are equally short, so a path goes a little further to save a turn.
 * Later turns cost less, or else the two ways round each block would tie.
 */
const turnMetres = (walked: number): number => Math.max(35 - walked / 50, 10);

/** Ground on which streets decide the walks that have to go a long way round. */
export function streetGround(readTiles: (keys: number[]) => Promise<StreetTile[]>): Ground {
  return {
    hasStreets: true,
    walksFrom: async doors => {
      const found = await readTiles(tileKeysIn(widened(boundsOf(doors), STRAY_METRES)));
      const tiles = new Map(found.map(tile => [tile.key, tile]));
      const entries = doors.map(door => joinsOf(tiles, door));
      const isOnMap = entries.every(joins => joins.length > 0);
      return isOnMap ? new StreetWalks(doors, tiles, entries.flat()) : openWalks(doors);
    },
  };
}

class StreetWalks implements Walks {
  private readonly ordinary: Walks;
  private shortest?: StreetSearch;
  private plainest?: StreetSearch;

  constructor(
    readonly doors: readonly Position[],
    private readonly tiles: Tiles,
    private readonly entries: readonly Join[],
  ) {
    this.ordinary = openWalks(doors);
  }

  metresTo(end: Position): number | null {
    const ordinary = this.ordinary.metresTo(end);
    if (ordinary === null) {
      return null;
    }
    const exits = joinsOf(this.tiles, end);
    const allowed = ordinary + LONG_WAY_ROUND_METRES;
    if (exits.length === 0 || this.metresByStreet(exits, allowed) <= allowed) {
      return ordinary;
    }
    const metres = this.metresByStreet(exits, MAX_WALK_METRES);
    return metres <= MAX_WALK_METRES ? metres : null;
  }

  pathTo(end: Position): WalkPath {
    const exits = this.metresTo(end) === null ? [] : joinsOf(this.tiles, end);
    if (exits.length === 0) {
      return this.ordinary.pathTo(end);
    }
    const search = (this.plainest ??= new StreetSearch(this.tiles, this.entries, turnMetres));
    const bestExit = (): Join => minBy(exits, exit => search.metresTo(exit))!;
    for (let searched = 0; searched < search.metresTo(bestExit());) {
      searched += PATH_STRIDE_METRES;
      search.extendTo(searched);
    }
    const steps = search.stepsTo(bestExit());
    return { points: steps.map(step => step.point), streets: mainStreets(steps) };
  }

  /** Exact up to the limit. Beyond it there may be a shorter way. */
  private metresByStreet(exits: readonly Join[], limit: number): number {
    const search = (this.shortest ??= new StreetSearch(this.tiles, this.entries));
    search.extendTo(limit);
    return exits.reduce((least, exit) => Math.min(least, search.metresTo(exit)), Infinity);
  }
}
