import { uniqBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { itemAt, lastOf, neighbours } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import type { ListedCall } from './readStopTimes';
import type { FeedStop } from './types';

type PlacedCall = ListedCall & { stop: FeedStop };
export type Call = PlacedCall & { arrival: number; departure: number };

export type TripFault =
  | 'fewer than two calls'
  | 'two calls of one stop_sequence'
  | 'an unknown stop'
  | 'no first or last time'
  | 'times that run backwards';

/** Puts a trip's calls in order and gives each a time, or says why the trip cannot be used. */
export function cleanCalls(listed: readonly ListedCall[]): Call[] | TripFault {
  const calls = withoutRepeatedRows(listed.toSorted((a, b) => a.sequence - b.sequence));
  if (calls.length < 2) {
    return 'fewer than two calls';
  }
  if (repeatsSequence(calls)) {
    return 'two calls of one stop_sequence';
  }
  if (!calls.every(isPlaced)) {
    return 'an unknown stop';
  }
  if (!isTimed(itemAt(calls, 0)) || !isTimed(lastOf(calls))) {
    return 'no first or last time';
  }
  const timed = calls.filter(isTimed);
  const runsBackwards = timed.some(
    (call, index) =>
      call.departure < call.arrival || call.arrival < (timed[index - 1]?.departure ?? 0),
  );
  if (runsBackwards) {
    return 'times that run backwards';
  }
  const merged = mergeCallsInARow(
    timed.length === calls.length ? timed : fillBlankTimes(calls, timed),
  );
  return merged.length < 2 ? 'fewer than two calls' : merged;
}

/** Some feeds write a layover as two calls at one stop. */
function mergeCallsInARow(calls: readonly Call[]): Call[] {
  const merged: Call[] = [];
  for (const call of calls) {
    const first = merged.at(-1);
    if (first?.stop === call.stop) {
      const pickUps = [first, call].filter(({ canBoard }) => canBoard);
      merged[merged.length - 1] = {
        ...call,
        arrival: first.arrival,
        canAlight: first.canAlight || call.canAlight,
        canBoard: pickUps.length > 0,
        mustBook: pickUps.length > 0 && pickUps.every(({ mustBook }) => mustBook),
      };
    } else {
      merged.push(call);
    }
  }
  return merged;
}

function withoutRepeatedRows(calls: ListedCall[]): ListedCall[] {
  return repeatsSequence(calls) ? uniqBy(calls, call => JSON.stringify(call)) : calls;
}

function repeatsSequence(calls: readonly ListedCall[]): boolean {
  return calls.some((call, index) => call.sequence === calls[index + 1]?.sequence);
}

/** Spreads the time between two timed calls over the blank ones, by straight-line distance. */
function fillBlankTimes(calls: PlacedCall[], timed: Call[]): Call[] {
  const stretches = neighbours(timed).map(([from, to]) => {
    const stretch = calls.slice(calls.indexOf(from), calls.indexOf(to) + 1);
    const hops = neighbours(stretch).map(([a, b]) => metresBetween(a.stop, b.stop));
    const length = sum(hops);
    const between = stretch.slice(1, -1).map((call, index) => {
      const share = length === 0 ? 0 : sum(hops.slice(0, index + 1)) / length;
      const time = from.departure + Math.floor((to.arrival - from.departure) * share);
      return { ...call, arrival: time, departure: time };
    });
    return [from, ...between];
  });
  return [...stretches.flat(), lastOf(timed)];
}

function isPlaced(call: ListedCall): call is PlacedCall {
  return call.stop !== undefined;
}

function isTimed(call: PlacedCall): call is Call {
  return call.arrival !== null;
}
