import { MINUTE, type Instant } from '../time/units';
import { ridesOf } from './rides';
import type { Itinerary, PlanRequest } from './types';

type Timing = Pick<PlanRequest, 'mode' | 'time'>;
export type When = { mode: 'now' } | Timing;

/** What the rider asked. Earlier and Later move away from it, and never replace it. */
export interface Question extends Omit<PlanRequest, 'modes' | 'walkSpeedMps'> {
  leavesNow?: boolean;
  /** Each tap of Earlier, or each of Later, that has not been undone by the other. */
  steps?: Timing[];
}

export type StepDirection = 'earlier' | 'later';

const DIRECTIONS: Record<Timing['mode'], StepDirection> = {
  arriveBy: 'earlier',
  departAt: 'later',
};

export function timingFor(when: When, now: Instant): Omit<Question, 'origin' | 'destination'> {
  const timing: Timing = when.mode === 'now' ? { mode: 'departAt', time: now } : when;
  return { ...timing, leavesNow: when.mode === 'now', notBefore: now, steps: [] };
}

export function whenOf({ leavesNow, mode, time }: Question): When {
  return leavesNow ? { mode: 'now' } : { mode, time };
}

/** The same question, asked some time after it first was. */
export function askedAgain(question: Question, now: Instant): Question {
  const { leavesNow, steps = [] } = question;
  const stepsAhead = steps.filter(({ time }) => !leavesNow || time > now);
  return { ...question, ...timingFor(whenOf(question), now), steps: stepsAhead };
}

/** The same trip at a time that the rider has picked. */
export function askedAt(question: Question, when: When, now: Instant): Question {
  const { origin, destination, avoid } = question;
  return { origin, destination, avoid, ...timingFor(when, now) };
}

/** What the planner is asked. A step back may show trips that have already left. */
export function atLastStep(request: PlanRequest, { steps }: Question): PlanRequest {
  const step = steps?.at(-1);
  return step ? { ...request, ...step, notBefore: undefined } : request;
}

export function directionOf({ steps }: Question): StepDirection | null {
  const step = steps?.at(-1);
  return step ? DIRECTIONS[step.mode] : null;
}

/** The question one step on from the trips that answer it, or null where there is none. */
export function stepped(
  question: Question,
  direction: StepDirection,
  shown: readonly Itinerary[],
): Question | null {
  const { steps = [] } = question;
  if (steps.length > 0 && directionOf(question) !== direction) {
    return { ...question, steps: steps.slice(0, -1) };
  }

  // A walk can start at any time, so only a trip with a ride has neighbours.
  const [fastest] = shown;
  const ridden = shown.find(itinerary => ridesOf(itinerary).length > 0);
  if (!fastest || !ridden) {
    return null;
  }
  const step: Timing =
    direction === 'later'
      ? {
          mode: 'departAt',
          time: startOfMinute(Math.max(fastest.departAt, ridden.departAt)) + MINUTE,
        }
      : { mode: 'arriveBy', time: startOfMinute(Math.min(fastest.arriveAt, ridden.arriveAt)) - 1 };
  return { ...question, steps: [...steps, step] };
}

function startOfMinute(instant: Instant): Instant {
  return instant - (instant % MINUTE);
}
