import { minBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { neighbours } from '../collections';
import { metresBetween, toPosition } from '../geo';
import type { WalkPath } from './Ground';
import type { Join } from './joins';
import { StreetSearch, type Penalty, type Step } from './StreetSearch';
import { NONE, type Tiles } from './StreetTile';

const STRIDE_METRES = 100;
/** What a turn counts as at the door. It falls to a third of that over the longest walk. */
const TURN_METRES = 35;
const TURN_FALL_PER_METRE = 1 / 750;
/** How much longer a way with no name counts as. */
const NAMELESS_SHARE = 0.1;

const MOST_STREETS = 3;
/** A street that carries less of a walk than this is only crossed or touched. */
const LEAST_SHARE = 0.12;

/** Finds paths that are easy to follow: they go a little further to save a turn or use a named street. */
export class PathFinder {
  private readonly search: StreetSearch;

  constructor(tiles: Tiles, entries: readonly Join[]) {
    this.search = new StreetSearch(tiles, entries, penalty);
  }

  /** The streets must lead to at least one of the exits. */
  pathTo(exits: readonly Join[]): WalkPath {
    const { search } = this;
    const bestExit = (): Join => minBy(exits, exit => search.metresTo(exit))!;
    let searched = 0;
    while (searched < search.metresTo(bestExit()) && !search.isFinished) {
      searched += STRIDE_METRES;
      search.extendTo(searched);
    }
    const steps = search.stepsTo(bestExit());
    return { points: steps.map(step => step.point), streets: mainStreets(steps) };
  }
}

const penalty: Penalty = (tile, lastEdge, edge, walked) => {
  const name = tile.nameOf(edge);
  const turns = lastEdge !== NONE && name !== tile.nameOf(lastEdge);
  // Were all turns alike, the two ways round each block of a grid would tie, and paths would zigzag.
  const forTurn = turns ? TURN_METRES / (1 + walked * TURN_FALL_PER_METRE) : 0;
  return forTurn + (name === '' ? NAMELESS_SHARE * tile.columns.lengths[edge]! : 0);
};

/** The few streets that carry most of a path, in the order in which they come. */
function mainStreets(steps: readonly Step[]): string[] {
  const lengths = new Map<string, number>();
  for (const [last, { point, street }] of neighbours(steps)) {
    const metres = metresBetween(toPosition(last.point), toPosition(point));
    lengths.set(street, (lengths.get(street) ?? 0) + metres);
  }
  const least = LEAST_SHARE * sum([...lengths.values()]);
  const named = [...lengths.keys()].filter(name => name !== '' && lengths.get(name)! > least);
  const longest = [...named]
    .sort((a, b) => lengths.get(b)! - lengths.get(a)!)
    .slice(0, MOST_STREETS);
  return named.filter(name => longest.includes(name));
}
