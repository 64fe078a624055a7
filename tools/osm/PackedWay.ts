import type { OsmWay, Tags, WayNode } from './types';

const NUMBERS_PER_NODE = 3;

/** Each node's id, latitude and longitude, which are NaN for a node that the extract lacks. */
export function packNodes(nodes: readonly (WayNode | null)[]): number[] {
  const numbers: number[] = [];
  nodes.forEach(node => numbers.push(node?.id ?? NaN, node?.lat ?? NaN, node?.lon ?? NaN));
  return numbers;
}

/** A way that holds its nodes as one list of numbers, in a quarter of the memory of objects. */
export class PackedWay implements OsmWay {
  constructor(
    readonly id: number,
    readonly tags: Tags,
    readonly numbers: ArrayLike<number>,
  ) {}

  nodes(): WayNode[] {
    const [first = [], ...others] = this.stretches();
    return first.concat(...others);
  }

  stretches(): WayNode[][] {
    const { numbers } = this;
    let stretch: WayNode[] = [];
    const stretches = [stretch];
    for (let at = 0; at < numbers.length; at += NUMBERS_PER_NODE) {
      if (Number.isNaN(numbers[at])) {
        stretch = [];
        stretches.push(stretch);
      } else {
        stretch.push({ id: numbers[at]!, lat: numbers[at + 1]!, lon: numbers[at + 2]! });
      }
    }
    return stretches.filter(nodes => nodes.length > 0);
  }
}
