import type { OsmWay, Tags, WayNode } from './types';

const NUMBERS_PER_NODE = 3;

/** A way that holds its nodes as one list of numbers, in a quarter of the memory of objects. */
export class PackedWay implements OsmWay {
  /** Each node's id, latitude and longitude, which are NaN for a node that the extract lacks. */
  private readonly numbers: number[];

  constructor(
    readonly id: number,
    readonly tags: Tags,
    nodes: readonly (WayNode | null)[],
  ) {
    const numbers = new Array<number>(nodes.length * NUMBERS_PER_NODE);
    nodes.forEach((node, index) => {
      const at = index * NUMBERS_PER_NODE;
      numbers[at] = node?.id ?? NaN;
      numbers[at + 1] = node?.lat ?? NaN;
      numbers[at + 2] = node?.lon ?? NaN;
    });
    this.numbers = numbers;
  }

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
