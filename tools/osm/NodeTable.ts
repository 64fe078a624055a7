import type { Bounds } from '../../src/transit/geo';
import type { SortedIds } from './SortedIds';
import type { WayNode } from './types';

export const UNITS_PER_DEGREE = 1e7;

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** Where each node of an extract lies, in 16 bytes a node. */
export class NodeTable {
  private readonly lats: Int32Array;
  private readonly lons: Int32Array;

  constructor(private readonly ids: SortedIds) {
    this.lats = new Int32Array(ids.size);
    this.lons = new Int32Array(ids.size);
  }

  place({ id, lat, lon }: WayNode): void {
    const index = this.ids.indexOf(id);
    this.lats[index] = toUnits(lat);
    this.lons[index] = toUnits(lon);
  }

  find(id: number): WayNode | null {
    const index = this.ids.indexOf(id);
    return index >= 0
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
}
