import type { Ride } from '../planner/rides';
import type { Itinerary } from '../planner/types';
import { MINUTE, type Instant } from '../time/units';
import { lineTowards } from '../timetable/lineName';
import { DELAY_PROBLEMS, type TripProblem } from './problems';
import { isRiddenInFull, type RideState } from './rideStates';

const WARNING_SECONDS = 2 * MINUTE;

/** A time that is always due. */
const AT_ONCE: Instant = 0;

export interface Warning {
  /** Unique within one trip. */
  id: string;
  fireAt: Instant;
  /** After this the warning is of no use. */
  usefulUntil: Instant;
  title: string;
  body: string;
}

/** One at once for each problem, and one before the end of each ride that the rider can get on. */
export function warningsFor(rides: readonly RideState[], itinerary: Itinerary): Warning[] {
  return rides.flatMap((state, index) => {
    const problems = state.problems.map(problemWarning);
    const { ridden } = state;
    if (!ridden) {
      return problems;
    }

    const next = rides[index + 1];
    const isWhole = isRiddenInFull(state);
    const problem = isWhole ? next?.problems[0] : state.problems.at(-1);
    const usualBody = next ? changeText(ridden, next.expected) : endText(itinerary);
    const getOff = {
      // Another stop to get off at needs a warning of its own, even if the first has sounded.
      id: isWhole ? `ride-${index}` : `ride-${index}-${ridden.to.id}`,
      // On a very short ride, the warning waits until the rider is on board.
      fireAt: Math.max(ridden.arrive - WARNING_SECONDS, ridden.depart),
      usefulUntil: ridden.arrive,
      title: `${next && isWhole ? 'Change' : 'Get off'} at ${ridden.to.name}`,
      body: problem ? problemBody(problem) : usualBody,
    };
    return [...problems, getOff];
  });
}

export function problemWarningId(kind: TripProblem['kind'], tripId: string): string {
  return `${kind}-${tripId}`;
}

export function isAboutDelay(warningId: string): boolean {
  return DELAY_PROBLEMS.some(kind => warningId.startsWith(kind));
}

function problemWarning(problem: TripProblem): Warning {
  return {
    id: problemWarningId(problem.kind, problem.leg.tripId),
    fireAt: AT_ONCE,
    usefulUntil: Infinity,
    title: 'Your trip has changed',
    body: problemBody(problem),
  };
}

function problemBody({ kind, leg, delaySeconds }: TripProblem): string {
  const line = lineTowards(leg);
  const what: Record<TripProblem['kind'], string> = {
    canceled: `The ${line} is canceled`,
    deleted: `The ${line} is no longer in the timetable`,
    skipsFrom: `The ${line} does not stop at ${leg.from.name}`,
    skipsTo: `The ${line} does not stop at ${leg.to.name}`,
    late: `The ${line} is ${Math.floor(delaySeconds / MINUTE)} min late`,
    tightChange: `You may miss the ${line}`,
    missedChange: `You will miss the ${line}`,
  };
  return `${what[kind]}. Open the app to plan again.`;
}

function changeText(ride: Ride, next: Ride): string {
  const where = [
    next.from.name !== ride.to.name && next.from.name,
    next.from.platform && `platform ${next.from.platform}`,
  ];
  const from = where.filter(Boolean).join(', ');
  return `Next: ${lineTowards(next)}${from ? `, from ${from}` : ''}.`;
}

function endText({ legs }: Itinerary): string {
  const last = legs.at(-1);
  return last?.kind === 'walk'
    ? `Then walk ${(last.arrive - last.depart) / MINUTE} min to ${last.to.name}.`
    : 'This is the end of your trip.';
}
