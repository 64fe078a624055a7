import { getOrCreate } from '../../src/transit/collections';

/** Gives each distinct value the next free index. */
export class Numbering<T> {
  private readonly indexes = new Map<T, number>();

  constructor(values: Iterable<T> = []) {
    for (const value of values) {
      this.indexOf(value);
    }
  }

  indexOf(value: T): number {
    return getOrCreate(this.indexes, value, () => this.indexes.size);
  }

  values(): T[] {
    return [...this.indexes.keys()];
  }
}
