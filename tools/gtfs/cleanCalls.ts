import { sum } from 'es-toolkit/math';
import { itemAt, lastOf, neighbours } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import type { ListedStop } from './readStops';
import type { ListedCall } from './readStopTimes';

type PlacedCall = ListedCall & { stop: ListedStop };
export type Call = PlacedCall & { arrival: number; departure: number };

export interface TripFault {
  reason:
    | 'fewer than two calls'
    | 'an unknown stop'
    | 'no first or last time'
    | 'times that run backwards';
  /** The call at fault, where it is one call. */
  call?: ListedCall;
}

/** Gives each of a trip's calls a place and a time, or says why the trip cannot be used. */
export function cleanCalls(listed: readonly ListedCall[]): Call[] | TripFault {
  const unknown = listed.find(call => !call.stop);
  if (unknown) {
    return { reason: 'an unknown stop', call: unknown };
  }
  const calls = runThroughUnplaced(listed);
  if (calls.length < 2) {
    return { reason: 'fewer than two calls' };
  }
  const untimed = [itemAt(calls, 0), lastOf(calls)].find(call => !isTimed(call));
  if (untimed) {
    return { reason: 'no first or last time', call: untimed };
  }
  const timed = calls.filter(isTimed);
  const backwards = timed.find(
    (call, index) =>
      call.departure < call.arrival || call.arrival < (timed[index - 1]?.departure ?? 0),
  );
  if (backwards) {
    return { reason: 'times that run backwards', call: backwards };
  }
  const merged = mergeCallsInARow(
    timed.length === calls.length ? timed : fillBlankTimes(calls, timed),
  );
  return merged.length < 2 ? { reason: 'fewer than two calls' } : merged;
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

/** An untimed call that so becomes an end of its trip takes the time of the end that was lost. */
function runThroughUnplaced(listed: readonly ListedCall[]): PlacedCall[] {
  const calls = listed.filter(isPlaced);
  if (calls.length === listed.length) {
    return calls;
  }
  return calls.map((call, index) => {
    const isEnd = index === 0 || index === calls.length - 1;
    const { arrival, departure } = index === 0 ? itemAt(listed, 0) : lastOf(listed);
    return isEnd && call.arrival === null ? { ...call, arrival, departure } : call;
  });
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
  return call.stop?.isPlaced === true;
}

function isTimed(call: PlacedCall): call is Call {
  return call.arrival !== null;
}
