import { lastOf } from '../collections';
import type { Instant } from '../time/units';
import { MIN_CHANGE_SECONDS } from './limits';
import { mirrorRide } from './network/mirror';
import { arrivalOf, departureOf, type Stretch } from './network/timedPatterns';
import type { Journey } from './raptor/query';
import type { PlanInputs } from './toQuery';

/** A ride in real time, before it has any names. */
export interface OutlinedRide {
  stretches: Stretch[];
  fromStop: number;
  toStop: number;
  depart: Instant;
  arrive: Instant;
  walkSecondsBefore: number;
  walkSecondsAfter: number;
  /** The least time that the change onto it needs. Zero for the first ride. */
  changeSeconds: number;
  isTimedChange: boolean;
}

/** A journey's rides, brought back from the mirror if it was found there. */
export function outlineOf({ request, period }: PlanInputs, journey: Journey): OutlinedRide[] {
  const { patterns, stops } = period.forward;
  const isMirrored = request.mode === 'arriveBy';
  const rides = isMirrored
    ? journey.rides.map(ride => mirrorRide(ride, patterns)).reverse()
    : journey.rides;
  const walks = isMirrored ? [...journey.walks].reverse() : journey.walks;

  const outline: OutlinedRide[] = [];
  rides.forEach((stretches, at) => {
    const first = stretches[0]!;
    const last = lastOf(stretches);
    const fromStop = patterns.at(first.pattern).stops[first.boardCall]!;
    const before = outline[at - 1];
    const minimum =
      before && (stops.minimumsFrom.get(before.toStop)?.get(fromStop) ?? MIN_CHANGE_SECONDS);
    outline.push({
      stretches,
      fromStop,
      toStop: patterns.at(last.pattern).stops[last.alightCall]!,
      depart: departureOf(patterns.at(first.pattern), first.run, first.boardCall),
      arrive: arrivalOf(patterns.at(last.pattern), last.run, last.alightCall),
      walkSecondsBefore: walks[at]!,
      walkSecondsAfter: walks[at + 1]!,
      changeSeconds: minimum === undefined ? 0 : Math.max(minimum, walks[at]!),
      isTimedChange: minimum === 0,
    });
  });
  return outline;
}
