import { itemAt, lastOf } from '../transit/collections';
import { MAX_COUNTDOWN_MINUTES } from '../transit/departures/countdown';
import type { KeptRides } from '../transit/following/keptRides';
import { spareSeconds, type Change, type TripProblem } from '../transit/following/problems';
import type { TripState } from '../transit/following/tripState';
import { ridesOf } from '../transit/planner/rides';
import { durationText, timeInSentence } from '../transit/time/format';
import { MINUTE, type Instant } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { lineName } from '../transit/timetable/lineName';
import { platformText } from './lines';
import { counted, facts } from './phrases';

export function problemText({ kind, leg, delaySeconds }: TripProblem): string {
  const line = lineName(leg.route);
  const from = leg.from.name;
  const reason = delaySeconds < 0 ? 'An early departure' : 'A delay';
  const texts: Record<TripProblem['kind'], string> = {
    canceled: `The ${line} from ${from} is canceled`,
    deleted: `The ${line} from ${from} is no longer in the timetable`,
    skipsFrom: `The ${line} does not stop at ${from}`,
    skipsTo: `The ${line} does not stop at ${leg.to.name}`,
    late: `The ${line} from ${from} is ${Math.floor(delaySeconds / MINUTE)} min late`,
    tightChange: `${reason} leaves too little time for the ${line} at ${from}`,
    missedChange: `${reason} means you will miss the ${line} at ${from}`,
  };
  return texts[kind];
}

export function spareText(change: Change): string {
  const minutes = Math.floor(spareSeconds(change) / MINUTE);
  if (minutes < 0) {
    return `${durationText(-minutes)} short`;
  }
  return minutes > 0 ? `${durationText(minutes)} to spare` : 'No time to spare';
}

/** What the rider is doing now, or null when the trip has left them with nothing to do. */
export function progressText(
  { progress, itinerary }: TripState,
  zone: TimeZone,
  now: Instant,
): { title: string; detail: string } | null {
  const time = (instant: Instant): string => timeInSentence(zone, instant, now);
  const when = (instant: Instant): string => {
    const minutes = Math.floor((instant - now) / MINUTE);
    if (minutes > MAX_COUNTDOWN_MINUTES) {
      return `at ${time(instant)}`;
    }
    return minutes > 0 ? `in ${minutes} min` : 'now';
  };

  switch (progress.stage) {
    case 'atDoor': {
      const { from, depart } = progress.ride;
      return {
        title: `Leave ${when(itinerary.departAt)}`,
        detail: `For the ${time(depart)} from ${from.name}`,
      };
    }
    case 'boarding': {
      const { from, depart, headsign } = progress.ride;
      return {
        title: `Board at ${from.name} ${when(depart)}`,
        detail: facts(`${time(depart)} to ${headsign}`, platformText(from.platform)),
      };
    }
    case 'onBoard': {
      const { ride, stopsLeft } = progress;
      return stopsLeft.length === 1
        ? { title: 'Get off at the next stop', detail: facts(ride.to.name, time(ride.arrive)) }
        : {
            title: `${counted(stopsLeft.length, 'stop')} to ${ride.to.name}`,
            detail: `Get off at ${time(ride.arrive)}\nNext stop: ${itemAt(stopsLeft, 0).name}`,
          };
    }
    case 'lastWalk':
      return {
        title: `Walk to ${lastOf(itinerary.legs).to.name}`,
        detail: `There at ${time(itinerary.arriveAt)}`,
      };
    case 'arrived':
      return { title: 'You have arrived', detail: lastOf(itinerary.legs).to.name };
    case 'stranded':
      return null;
  }
}

/** Over the results that go on from some kept rides. */
export function keptText(kept: KeptRides): string {
  const { route, to } = lastOf(ridesOf(kept));
  return `Keep to the ${lineName(route)} as far as ${to.name}, then take one of these`;
}
