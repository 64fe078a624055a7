import { uniqBy, xorBy } from 'es-toolkit/array';
import type { Cancellation } from '../../transit/live/cancellations';
import type { LiveServices } from './Endpoint';

/** Where cancellations outlast a restart. A run's id names its feed, so all regions share one list. */
export interface CancellationStore {
  get(): Cancellation[];
  update(change: (current: Cancellation[]) => Cancellation[]): Promise<void>;
}

/** The runs known to be canceled, each until it would have ended. */
export class KnownCancellations {
  constructor(
    private readonly clock: LiveServices['clock'],
    private readonly store = storeInMemory(),
  ) {
    // A region with no live times would never get to forget another's.
    this.current();
  }

  /** Forgets the runs that are over, and gives the rest. */
  current(): Cancellation[] {
    return this.revise([], () => false);
  }

  /** Adds what an operator has just said, in place of what that answer overrules. */
  revise(
    heard: readonly Cancellation[],
    isOverruled: (known: Cancellation) => boolean,
  ): Cancellation[] {
    const now = this.clock.now();
    const before = this.store.get();
    const standing = [...heard, ...before.filter(known => !isOverruled(known))];
    const after = uniqBy(standing, ({ runId }) => runId).filter(({ endsAt }) => endsAt >= now);
    if (xorBy(before, after, ({ runId }) => runId).length > 0) {
      // A full disk must not cost the rider their live times.
      this.store.update(() => after).catch(() => undefined);
    }
    return after;
  }
}

function storeInMemory(): CancellationStore {
  let known: Cancellation[] = [];
  return {
    get: () => known,
    update: change => {
      known = change(known);
      return Promise.resolve();
    },
  };
}
