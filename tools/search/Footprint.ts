import { longitudeScale, METRES_PER_DEGREE, type Position } from '../../src/transit/geo';

/** A street carries on across a square or a railway, but not across a town. */
const CELL_METRES = 400;
const CELLS_PER_ROW = 2 ** 20;
const AROUND = [-1, 0, 1].flatMap(row => [-1, 0, 1].map(column => row * CELLS_PER_ROW + column));

/** The cells of a coarse grid that some positions lie in. */
export class Footprint {
  private readonly cells: Set<number>;

  constructor(positions: readonly Position[]) {
    this.cells = new Set(positions.map(cellOf));
  }

  /** Whether a cell of the other is, or borders on, one of these. */
  touches(other: Footprint): boolean {
    return [...other.cells].some(cell => AROUND.some(step => this.cells.has(cell + step)));
  }

  add(other: Footprint): void {
    other.cells.forEach(cell => this.cells.add(cell));
  }
}

export interface Cluster<T> {
  items: T[];
  footprint: Footprint;
}

/** Groups the items that touch each other, directly or through others. */
export function clustersOf<T>(
  items: readonly T[],
  positionsOf: (item: T) => Position[],
): Cluster<T>[] {
  let clusters: Cluster<T>[] = [];
  for (const item of items) {
    const own = { items: [item], footprint: new Footprint(positionsOf(item)) };
    const [first, ...others] = clusters.filter(({ footprint }) => footprint.touches(own.footprint));
    if (first) {
      for (const cluster of [own, ...others]) {
        first.items.push(...cluster.items);
        first.footprint.add(cluster.footprint);
      }
      clusters = clusters.filter(cluster => !others.includes(cluster));
    } else {
      clusters.push(own);
    }
  }
  return clusters;
}

function cellOf({ lat, lon }: Position): number {
  const perDegree = METRES_PER_DEGREE / CELL_METRES;
  // One scale for all latitudes keeps the columns straight.
  return (
    Math.floor(lat * perDegree) * CELLS_PER_ROW + Math.floor(lon * perDegree * longitudeScale(45))
  );
}
