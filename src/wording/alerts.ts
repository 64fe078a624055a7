import { uniq } from 'es-toolkit/array';
import type { ServiceAlert } from '../transit/live/types';
import { timeInSentence } from '../transit/time/format';
import type { Instant } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { lineName } from '../transit/timetable/lineName';
import type { Route } from '../transit/timetable/types';
import { counted } from './phrases';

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

/** "2 alerts on these lines", or "2 alerts now, 1 upcoming" */
export function alertCountText(current: number, upcoming: number): string {
  if (current === 0) {
    return counted(upcoming, 'upcoming alert');
  }
  const alerts = counted(current, 'alert');
  return upcoming === 0 ? `${alerts} on these lines` : `${alerts} now, ${upcoming} upcoming`;
}

export function lineList(routes: readonly Route[]): string {
  return uniq(routes.map(lineName)).join(', ');
}
