import type { Instant } from '../time/units';
import type { Network, Route } from '../timetable/types';
import { HORIZON_SECONDS } from './limits';
import { patternsAt } from './network/layers';
import type { View } from './network/LoadedNetwork';
import { throughRuns } from './network/throughRides';
import { arrivalOf, departureOf, firstRunFrom, type Stretch } from './network/timedPatterns';
import type { OutlinedRide } from './outline';
import type { PlanInputs } from './toQuery';

/** Another way of making a ride. */
export interface Alternative {
  route: Route;
  depart: Instant;
  arrive: Instant;
  /** False where it uses other platforms of the same two stations. */
  hasSameStops: boolean;
}

/** The runs between a ride's two stations from some time on, up to `count` a pattern after the ride. */
export function alternativesTo(
  ride: OutlinedRide,
  from: Instant,
  count: number,
  { parts, network, period }: PlanInputs,
  usable: Uint8Array,
): Alternative[] {
  const view = period.forward;
  const ends = platformsBeside(ride.toStop, network);
  const found: Alternative[] = [];

  for (const stop of platformsBeside(ride.fromStop, network)) {
    for (const index of patternsAt(view.stops, [stop], usable)) {
      const pattern = view.patterns.at(index);
      const { stops } = pattern;
      const alightCall = callAtAny(ends, index, stops.indexOf(stop), view);
      // A loop is boarded at its last visit to the stop, as the ride itself is.
      const boardCall = stops.subarray(0, alightCall ?? stops.length - 1).lastIndexOf(stop);
      const mayGoOn = ride.stretches.length > 1 && pattern.continuations.length > 0;
      if (!pattern.canBoard[boardCall] || (alightCall === null && !mayGoOn)) {
        continue;
      }

      const route = parts.timetable.routes[network.patterns[index]!.route]!;
      const firstRun = firstRunFrom(pattern, boardCall, from);
      const lastRun = firstRunFrom(pattern, boardCall, ride.depart + HORIZON_SECONDS + 1) - 1;
      let laterCount = 0;
      for (let run = firstRun; run <= lastRun && laterCount < count; run++) {
        const end = endOfRide({ pattern: index, run, boardCall }, ends, ride, view, usable);
        const depart = departureOf(pattern, run, boardCall);
        if (end) {
          const hasSameStops = stop === ride.fromStop && end.stop === ride.toStop;
          found.push({ route, depart, arrive: end.arrive, hasSameStops });
          laterCount += depart > ride.depart ? 1 : 0;
        }
      }
    }
  }
  return found;
}

/** Where and when a run, or the vehicle that goes on from it, first sets down at one of the ends. */
function endOfRide(
  boarded: Omit<Stretch, 'alightCall'>,
  ends: readonly number[],
  ride: OutlinedRide,
  view: View,
  usable: Uint8Array,
): { stop: number; arrive: Instant } | null {
  const { pattern, run, boardCall } = boarded;
  const until = departureOf(view.patterns.at(pattern), run, boardCall) + ride.arrive - ride.depart;
  const onward =
    ride.stretches.length > 1
      ? throughRuns(view.patterns, usable, { pattern, firstRun: run, lastRun: run }, until)
      : [];

  for (const stretch of [boarded, ...onward.map(next => ({ ...next, boardCall: 0 }))]) {
    const call = callAtAny(ends, stretch.pattern, stretch.boardCall, view);
    if (call !== null) {
      const stop = view.patterns.at(stretch.pattern).stops[call]!;
      return { stop, arrive: arrivalOf(view.patterns.at(stretch.pattern), stretch.run, call) };
    }
  }
  return null;
}

/** The first call after another where a pattern sets down at one of some stops. */
function callAtAny(
  ends: readonly number[],
  pattern: number,
  afterCall: number,
  view: View,
): number | null {
  const { stops, canAlight } = view.patterns.at(pattern);
  const calls = ends
    .map(stop => stops.indexOf(stop, afterCall + 1))
    .filter(call => canAlight[call]);
  return calls.length > 0 ? Math.min(...calls) : null;
}

/** The stops of a stop's station, itself included. */
function platformsBeside(stop: number, { stops, footpaths }: Network): number[] {
  const nearby = footpaths.targets.subarray(footpaths.offsets[stop], footpaths.offsets[stop + 1]);
  return Array.from(nearby.filter(other => stops[other]!.station === stops[stop]!.station));
}
