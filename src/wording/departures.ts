import { compact, difference } from 'es-toolkit/array';
import { groupBy, itemAt } from '../transit/collections';
import {
  countdownMinutes,
  expectedAt,
  MAX_COUNTDOWN_MINUTES,
} from '../transit/departures/countdown';
import { mustBook } from '../transit/departures/schedule';
import type { Departure } from '../transit/departures/types';
import { clockDigits, clockTime } from '../transit/time/format';
import type { Instant } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { lineTowards } from '../transit/timetable/lineName';
import { splitHeadsign } from './headsigns';
import { platformText, REPLACEMENT_BUS } from './lines';
import { counted, clauses, facts } from './phrases';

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
    ...marksOf(departure),
    minutes < (walkMinutes ?? 0) && 'too soon to walk to',
  );
}

/** What a rider must know to get on. */
export function boardingMarks(departure: Departure): string[] {
  return compact([platformText(departure.platform), mustBook(departure) && 'Book ahead']);
}

/** The same, after "live" or "scheduled". */
export function marksOf(departure: Departure): string[] {
  return [departure.estimatedAt === null ? 'scheduled' : 'live', ...boardingMarks(departure)];
}

/**
 * A row is named and marked for its first departure. This says where later ones differ:
 * "08:07 to Mill · 08:12 scheduled".
 */
export function rowNotes(departures: readonly Departure[], zone: TimeZone): string {
  const first = itemAt(departures, 0);
  return notesOn(departures, zone, departure =>
    clauses(otherWay(departure, first.headsign), ...difference(marksOf(departure), marksOf(first))),
  );
}

/** "08:07, 08:22 to Mill", for the departures that do not show a headsign. */
export function destinationNotes(
  departures: readonly Departure[],
  headsign: string,
  zone: TimeZone,
): string {
  return notesOn(departures, zone, departure => otherWay(departure, headsign));
}

function otherWay({ headsign }: Departure, usual: string): string {
  if (headsign === usual) {
    return '';
  }
  const { destination } = splitHeadsign(headsign);
  return `to ${destination === splitHeadsign(usual).destination ? headsign : destination}`;
}

function notesOn(
  departures: readonly Departure[],
  zone: TimeZone,
  noteOn: (departure: Departure) => string,
): string {
  const byNote = groupBy(departures, noteOn);
  byNote.delete('');
  const notes = Array.from(byNote, ([note, noted]) => {
    const times = noted.map(departure => clockDigits(zone, expectedAt(departure)));
    return `${clauses(...times)} ${note}`;
  });
  return facts(...notes);
}
