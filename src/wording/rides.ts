import { itemAt, lastOf, neighbours } from '../transit/collections';
import { routesOf, type Ride } from '../transit/planner/rides';
import { timeAfter } from '../transit/time/format';
import { MINUTE } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { feedOf } from '../transit/timetable/ids';
import { lineName } from '../transit/timetable/lineName';
import type { FeedInfo, Route } from '../transit/timetable/types';

/** With longer gaps than this, riders go by the clock. */
const FREQUENT_SECONDS = 20 * MINUTE;

/** Such as Q, 14 or Bx12-SBS: what a vehicle shows on its front. */
const LINE_CODE = /^(\S{1,3}|\S*\d\S*)$/;

/** "every 4 min" on one line, or "then 08:40" for a rare line or one that is about to stop. */
export function frequencyText({ depart, legs }: Ride, zone: TimeZone): string | null {
  const later = itemAt(legs, 0).frequency?.nextDepartures ?? [];
  const [next] = later;
  if (next === undefined) {
    return null;
  }
  const isFrequent =
    later.length > 2 && neighbours([depart, ...later]).every(([a, b]) => b - a <= FREQUENT_SECONDS);
  const minutes = Math.round((lastOf(later) - depart) / later.length / MINUTE);
  return isFrequent
    ? `every\u00a0${Math.max(minutes, 1)}\u00a0min`
    : `then ${timeAfter(zone, next, depart)}`;
}

/** "2 or 3" */
export function linesText(ride: Ride, feeds: readonly FeedInfo[]): string {
  const operator = operatorToName(ride.route, feeds);
  return `${operator ? `${operator} ` : ''}${routesOf(ride).map(lineName).join(' or ')}`;
}

/** Among several operators, a name like "42nd St" does not say what to board. */
export function operatorToName(route: Route, feeds: readonly FeedInfo[]): string | null {
  const name = lineName(route);
  const operator = feeds.find(feed => feed.name === feedOf(route.id))?.operator;
  const isOneOfSeveral = feeds.some(feed => feed.operator !== operator);
  return operator && isOneOfSeveral && !LINE_CODE.test(name) && !name.includes(operator)
    ? operator
    : null;
}
