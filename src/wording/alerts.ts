import { uniq } from 'es-toolkit/array';
import type { ServiceAlert } from '../transit/live/types';
import { timeInSentence } from '../transit/time/format';
import type { Instant } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { lineName } from '../transit/timetable/lineName';
import type { Route } from '../transit/timetable/types';
import { clauses, counted } from './phrases';

export function periodText(
  { activeFrom, activeTo, hasNoStart }: ServiceAlert,
  zone: TimeZone,
  now: Instant,
): string {
  const start = timeInSentence(zone, activeFrom, now);
  const end = activeTo === null ? 'further notice' : timeInSentence(zone, activeTo, now);
  if (hasNoStart) {
    return `First seen ${start}, until ${end}`;
  }
  return `From ${start} ${activeTo === null ? 'until' : 'to'} ${end}`;
}

/** "2 alerts on these lines, and 1 upcoming" */
export function alertCountText(current: number, upcoming: number): string {
  return current === 0
    ? `${counted(upcoming, 'upcoming alert')} on these lines`
    : clauses(
        `${counted(current, 'alert')} on these lines`,
        upcoming > 0 && `and ${upcoming} upcoming`,
      );
}

export function lineList(routes: readonly Route[]): string {
  return uniq(routes.map(lineName)).join(', ');
}
