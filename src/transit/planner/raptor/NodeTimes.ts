/** Larger than any time, and small enough to add to another. */
export const UNREACHED = 1_000_000_000;

/** The earliest time found at each node, and the nodes where the current round has improved it. */
export class NodeTimes {
  /** As each round left them, so `byRound[n]` holds the earliest with at most n rides. */
  readonly byRound: Int32Array[];
  current: Int32Array;
  marked: number[] = [];
  private before: Int32Array;

  constructor(nodeCount: number) {
    this.before = new Int32Array(nodeCount).fill(UNREACHED);
    this.current = this.before.slice();
    this.byRound = [this.current];
  }

  startRound(): void {
    this.before = this.current;
    this.current = this.current.slice();
    this.byRound.push(this.current);
    this.marked = [];
  }

  /** Does nothing where the node's time is already as early. */
  improve(node: number, seconds: number): void {
    const known = this.current[node]!;
    if (seconds < known) {
      this.current[node] = seconds;
      if (known === this.before[node]) {
        this.marked.push(node);
      }
    }
  }
}
