import {
  countdownMinutes,
  expectedAt,
  MAX_COUNTDOWN_MINUTES,
} from '../transit/departures/countdown';
import type { Departure } from '../transit/departures/types';
import { clockTime } from '../transit/time/format';
import type { Instant } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { lineTowards } from '../transit/timetable/lineName';
import { REPLACEMENT_BUS } from './lines';
import { counted, clauses } from './phrases';

/** "Q to Coney Island in 5 minutes, scheduled". Screen readers would say "5 min" as metres. */
export function spokenDeparture(
  departure: Departure,
  zone: TimeZone,
  now: Instant,
  walkMinutes: number | null,
): string {
  const minutes = countdownMinutes(departure, now);
  const countdown = minutes === 0 ? 'now' : `in ${counted(minutes, 'minute')}`;
  const when =
    minutes > MAX_COUNTDOWN_MINUTES ? `at ${clockTime(zone, expectedAt(departure))}` : countdown;
  return clauses(
    departure.route.replaces && REPLACEMENT_BUS,
    `${lineTowards(departure)} ${when}`,
    departure.estimatedAt === null ? 'scheduled' : 'live',
    minutes < (walkMinutes ?? 0) && 'too soon to walk to',
  );
}
