/** Larger than any time, and small enough to add to another. */
export const UNREACHED = 1_000_000_000;

/** The earliest time found at each node, and the nodes where the current round has improved it. */
export class NodeTimes {
  readonly seconds: Int32Array;
  readonly isMarked: Uint8Array;
  private readonly markedNodes: Uint32Array;
  private markedCount = 0;

  constructor(nodeCount: number) {
    this.seconds = new Int32Array(nodeCount).fill(UNREACHED);
    this.isMarked = new Uint8Array(nodeCount);
    this.markedNodes = new Uint32Array(nodeCount);
  }

  /** Only for a node that is not marked yet. Callers test that, since on Hermes a call is dear. */
  mark(node: number): void {
    this.isMarked[node] = 1;
    this.markedNodes[this.markedCount++] = node;
  }

  marked(): Uint32Array {
    return this.markedNodes.subarray(0, this.markedCount);
  }

  clearMarks(): void {
    this.isMarked.fill(0);
    this.markedCount = 0;
  }
}
