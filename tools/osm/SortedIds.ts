import { sumBy } from 'es-toolkit/math';
import { firstIndexWhere } from '../../src/transit/collections';

/** A fixed set of ids. A Set holds at most 16.7 million, and ids do not fit in 32 bits. */
export class SortedIds {
  private readonly ids: Float64Array;
  private lastFound = 0;

  constructor(lists: readonly ArrayLike<number>[]) {
    this.ids = endToEnd(lists).sort();
  }

  get size(): number {
    return this.ids.length;
  }

  has(id: number): boolean {
    return this.indexOf(id) >= 0;
  }

  indexOf(id: number): number {
    const { ids } = this;
    // Files and ways mostly list nodes in the order of their ids. Of an id that comes twice, the first counts.
    const next = this.lastFound + 1;
    const isNext = ids[next] === id && ids[next - 1] !== id;
    this.lastFound = isNext ? next : firstIndexWhere(ids.length, at => ids[at]! >= id);
    return ids[this.lastFound] === id ? this.lastFound : -1;
  }
}

function endToEnd(lists: readonly ArrayLike<number>[]): Float64Array {
  const all = new Float64Array(sumBy(lists, list => list.length));
  let filled = 0;
  for (const list of lists) {
    all.set(list, filled);
    filled += list.length;
  }
  return all;
}
