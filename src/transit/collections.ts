/** The item at an index that the data guarantees. A miss means a damaged package or a bug. */
export function itemAt<T>(items: ArrayLike<T>, index: number): T {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`No item at ${index} of ${items.length}`);
  }
  return item;
}

export function lastOf<T>(items: ArrayLike<T>): T {
  return itemAt(items, items.length - 1);
}

export function getOrCreate<K, V>(map: Map<K, V>, key: K, create: () => V): V {
  let value = map.get(key);
  if (value === undefined) {
    value = create();
    map.set(key, value);
  }
  return value;
}

/** Hermes has no `Map.groupBy`, and libraries group into objects, whose keys are only text. */
export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  items.forEach(item => getOrCreate(groups, keyOf(item), (): T[] => []).push(item));
  return groups;
}

/** Each item with the one after it. */
export function neighbours<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [itemAt(items, index), item]);
}

/** Binary search: the first index that passes, or `count`. Every later index must pass too. */
export function firstIndexWhere(count: number, passes: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
