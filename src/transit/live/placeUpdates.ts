import type { StopUpdate } from './tripUpdate';

/** What is known about a run's calls. */
export interface CallFacts {
  /** The feed's own stop id for each call. */
  stopIds: readonly string[];
  /** The ids of the other platforms of a stop's station. */
  platformsBeside: (stopId: string) => readonly string[];
  /** Each call's `stop_sequence`. These are slow to read, and seldom needed. */
  readSequences: () => Promise<readonly number[]>;
}

/**
 * Finds the call that each stop update is about. The stop's id comes first, because real feeds'
 * sequence numbers disagree with their own timetables.
 */
export async function placeUpdates(
  updates: readonly StopUpdate[],
  facts: CallFacts,
): Promise<Map<number, StopUpdate>> {
  const placed = new Map<number, StopUpdate>();
  const strays: StopUpdate[] = [];
  let previous = -1;

  for (const update of updates) {
    const calls = callsAt(update.stopId, facts);
    let call = calls[0];
    if (calls.length > 1) {
      const sequences = update.sequence === null ? [] : await facts.readSequences();
      call = chooseVisit(calls, previous, at => sequences[at] === update.sequence);
    }
    if (call !== undefined) {
      placed.set(call, update);
      previous = call;
    } else if (update.sequence !== null) {
      strays.push(update);
    }
  }

  if (strays.length > 0) {
    placeBySequence(strays, await facts.readSequences(), placed);
  }
  return placed;
}

function callsAt(stopId: string, { stopIds, platformsBeside }: CallFacts): number[] {
  const id = stopIds.includes(stopId)
    ? stopId
    : (platformsBeside(stopId).find(other => stopIds.includes(other)) ?? stopId);
  const calls: number[] = [];
  for (let call = stopIds.indexOf(id); call >= 0; call = stopIds.indexOf(id, call + 1)) {
    calls.push(call);
  }
  return calls;
}

function chooseVisit(
  calls: readonly number[],
  previous: number,
  hasSequence: (call: number) => boolean,
): number | undefined {
  return calls.find(hasSequence) ?? calls.find(call => call > previous);
}

/** A stop that the run lacks may be a track of its own, but only sound numbers can say so. */
function placeBySequence(
  strays: readonly StopUpdate[],
  sequences: readonly number[],
  placed: Map<number, StopUpdate>,
): void {
  const numbersAgree = Array.from(placed).every(
    ([call, update]) => sequences[call] === update.sequence,
  );
  for (const update of strays) {
    const call = sequences.findIndex(sequence => sequence === update.sequence);
    if (call >= 0 && !placed.has(call) && (numbersAgree || update.stopId === '')) {
      placed.set(call, update);
    }
  }
}
