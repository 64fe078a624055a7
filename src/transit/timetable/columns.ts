import type { Column } from './types';

/** The narrowest typed array that holds the values. */
export function toColumn(values: readonly number[]): Column {
  const largest = values.reduce((a, b) => Math.max(a, b), 0);
  if (largest < 2 ** 8) {
    return Uint8Array.from(values);
  }
  return largest < 2 ** 16 ? Uint16Array.from(values) : Uint32Array.from(values);
}

/** Where each list starts when all are laid end to end, and last, where they end. */
export function offsetsOf(lists: readonly { length: number }[]): Column {
  let end = 0;
  return toColumn([0, ...lists.map(list => (end += list.length))]);
}
