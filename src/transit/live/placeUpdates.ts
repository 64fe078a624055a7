import type { Platforms } from './platforms';
import type { StopUpdate } from './tripUpdate';

/** For each call of a run, what the feed says about it, if anything. */
export type PlacedUpdates = (StopUpdate | null)[];

/** What is known about a run's calls. */
export interface CallFacts {
  /** The feed's own stop id for each call. Null where its ids are not to be believed. */
  stopIds: readonly (string | null)[];
  /** Each call's `stop_sequence`. May be empty unless `needsSequences`. */
  sequences: readonly number[];
  platforms: Platforms;
}

/** Whether an update has a sequence number, and a stop id that does not settle its call. */
export function needsSequences(
  updates: readonly StopUpdate[],
  stopIds: CallFacts['stopIds'],
): boolean {
  const isSettled = (stopId: string): boolean =>
    stopIds.includes(stopId) && stopIds.indexOf(stopId) === stopIds.lastIndexOf(stopId);
  return updates.some(update => update.sequence !== null && !isSettled(update.stopId));
}

/**
 * Finds the call that each stop update is about. The stop's id comes first, because real feeds'
 * sequence numbers disagree with their own timetables.
 */
export function placeUpdates(updates: readonly StopUpdate[], facts: CallFacts): PlacedUpdates {
  const placed: PlacedUpdates = facts.stopIds.map(() => null);
  const strays: StopUpdate[] = [];
  let previous = -1;
  updates.forEach(update => {
    const call = findCall(update, previous, facts);
    if (call >= 0) {
      placed[call] ??= update;
      previous = call;
    } else if (update.sequence !== null) {
      strays.push(update);
    }
  });
  if (strays.length > 0) {
    placeBySequence(strays, facts.sequences, placed);
  }
  return placed;
}

/** Of a loop's visits to a stop, the sequence number tells which is meant, or else the order. */
function findCall(update: StopUpdate, previous: number, facts: CallFacts): number {
  const { stopIds, sequences } = facts;
  const stopId = timetabledStopId(update.stopId, facts);
  const numbered = update.sequence === null ? -1 : sequences.indexOf(update.sequence);
  if (numbered >= 0 && stopIds[numbered] === stopId) {
    return numbered;
  }
  const next = stopIds.indexOf(stopId, previous + 1);
  return next >= 0 ? next : stopIds.indexOf(stopId);
}

/** A train that has moved to another platform still makes its call at the station. */
function timetabledStopId(stopId: string, { stopIds, platforms }: CallFacts): string {
  const platform = platforms.get(stopId);
  return platform && !stopIds.includes(stopId)
    ? (platform.siblingIds.find(id => stopIds.includes(id)) ?? stopId)
    : stopId;
}

/** A stop that the run lacks may be a track of its own, but only sound numbers can say so. */
function placeBySequence(
  strays: readonly StopUpdate[],
  sequences: readonly number[],
  placed: PlacedUpdates,
): void {
  const numbersAgree = placed.every(
    (update, call) => !update || sequences[call] === update.sequence,
  );
  for (const update of strays) {
    const call = sequences.findIndex(sequence => sequence === update.sequence);
    if (call >= 0 && (numbersAgree || update.stopId === '')) {
      placed[call] ??= update;
    }
  }
}
