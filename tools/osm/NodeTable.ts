import { sumBy } from 'es-toolkit/math';
import { firstIndexWhere } from '../../src/transit/collections';
import type { Bounds } from '../../src/transit/geo';
import type { WayNode } from './types';

const UNITS_PER_DEGREE = 1e7;

/**
 * Where each node of an extract lies, in 16 bytes a node.
 * A Map holds at most 16.7 million entries, and ids do not fit in 32 bits.
 */
export class NodeTable {
  private readonly ids: Float64Array;
  private readonly lats: Int32Array;
  private readonly lons: Int32Array;
  private lastFound = 0;

  /** Takes every id, in any order. `place` then gives each its position. */
  constructor(idLists: readonly Float64Array[]) {
    const count = sumBy(idLists, ids => ids.length);
    this.ids = new Float64Array(count);
    this.lats = new Int32Array(count);
    this.lons = new Int32Array(count);
    let filled = 0;
    for (const ids of idLists) {
      this.ids.set(ids, filled);
      filled += ids.length;
    }
    this.ids.sort();
  }

  place({ id, lat, lon }: WayNode): void {
    const index = this.indexFor(id);
    this.lats[index] = Math.round(lat * UNITS_PER_DEGREE);
    this.lons[index] = Math.round(lon * UNITS_PER_DEGREE);
  }

  find(id: number): WayNode | null {
    const index = this.indexFor(id);
    return this.ids[index] === id
      ? { id, lat: this.lats[index]! / UNITS_PER_DEGREE, lon: this.lons[index]! / UNITS_PER_DEGREE }
      : null;
  }

  bounds(): Bounds {
    const least = (units: Int32Array): number => units.reduce((a, b) => Math.min(a, b));
    const most = (units: Int32Array): number => units.reduce((a, b) => Math.max(a, b));
    return {
      south: least(this.lats) / UNITS_PER_DEGREE,
      west: least(this.lons) / UNITS_PER_DEGREE,
      north: most(this.lats) / UNITS_PER_DEGREE,
      east: most(this.lons) / UNITS_PER_DEGREE,
    };
  }

  private indexFor(id: number): number {
    const { ids } = this;
    // Files and ways mostly list nodes in the order of their ids.
    const next = this.lastFound + 1;
    this.lastFound = ids[next] === id ? next : firstIndexWhere(ids.length, at => ids[at]! >= id);
    return this.lastFound;
  }
}
