import { boundsOf, widened, type Position } from '../geo';
import type { Ground, WalkPath, Walks } from './Ground';
import { closeJoinsOf, joinsOf, type Join } from './joins';
import { openWalks } from './openGround';
import { PathFinder } from './PathFinder';
import { LONG_WAY_ROUND_METRES, MAX_WALK_METRES, WALK_RANGE_METRES } from './rule';
import { StreetSearch } from './StreetSearch';
import { tileKeysIn, type StreetTile, type Tiles } from './StreetTile';

const LONGEST_WAY_METRES = MAX_WALK_METRES + LONG_WAY_ROUND_METRES;
/** A way that strays further from its door than this cannot come back into range in time. */
const STRAY_METRES = (LONGEST_WAY_METRES + WALK_RANGE_METRES) / 2;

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
  private paths?: PathFinder;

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
    const search = (this.shortest ??= new StreetSearch(this.tiles, this.entries));
    const allowed = ordinary + LONG_WAY_ROUND_METRES;
    const isShortEnough = (exit: Join): boolean => search.metresTo(exit) <= allowed;
    search.extendTo(allowed);
    // Most walks are ordinary, and any one way that is short enough shows it.
    const closeExits = closeJoinsOf(this.tiles, end);
    if (closeExits.some(isShortEnough)) {
      return ordinary;
    }

    const exits = joinsOf(this.tiles, end, closeExits);
    if (exits.length === 0 || exits.some(isShortEnough)) {
      return ordinary;
    }
    search.extendTo(MAX_WALK_METRES);
    const metres = Math.min(...exits.map(exit => search.metresTo(exit)));
    return metres <= MAX_WALK_METRES ? metres : null;
  }

  pathTo(end: Position): WalkPath {
    const exits = this.metresTo(end) === null ? [] : joinsOf(this.tiles, end);
    if (exits.length === 0) {
      return this.ordinary.pathTo(end);
    }
    this.paths ??= new PathFinder(this.tiles, this.entries);
    return this.paths.pathTo(exits);
  }
}
