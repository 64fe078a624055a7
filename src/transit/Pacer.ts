/** On a phone each pause costs about a frame, so slices are longer than one. */
const SLICE_MILLISECONDS = 24;

const ITEMS_PER_BATCH = 50;

export class CanceledError extends Error {
  constructor() {
    super('The work was canceled');
  }
}

export interface CancelSignal {
  readonly aborted: boolean;
}

interface Sliceable<Batch> {
  length: number;
  slice(start: number, end: number): Batch;
}

/** Lets long work share the JavaScript thread with the screen, and be canceled. */
export class Pacer {
  private sliceStart = Date.now();

  constructor(private readonly signal?: CancelSignal) {}

  /** Call between steps. Pauses when the slice is used up; throws once the work is canceled. */
  async yieldIfDue(): Promise<void> {
    if (Date.now() - this.sliceStart >= SLICE_MILLISECONDS) {
      // Only a timer lets touches through: `await` and `setImmediate` are microtasks.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      this.sliceStart = Date.now();
    }
    if (this.signal?.aborted) {
      throw new CanceledError();
    }
  }

  /** Like an array's `map`, for work that takes up to half a millisecond an item. */
  async map<T, Result>(items: readonly T[], work: (item: T) => Result): Promise<Result[]> {
    const batches: Result[][] = [];
    await this.inBatches(items, ITEMS_PER_BATCH, batch =>
      batches.push(batch.map(item => work(item))),
    );
    return batches.flat();
  }

  /** Works through a list in batches, yielding between them when due. */
  async inBatches<Batch>(
    items: Sliceable<Batch>,
    size: number,
    work: (batch: Batch) => void,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += size) {
      work(items.slice(start, start + size));
      await this.yieldIfDue();
    }
  }
}

/** For work that has no screen to share the thread with. */
export class UnpausedPacer extends Pacer {
  override yieldIfDue(): Promise<void> {
    return Promise.resolve();
  }
}
