import { sumBy } from 'es-toolkit/math';
import { itemAt } from '../../src/transit/collections';
import { MODES, type Mode } from '../../src/transit/modes';
import { Pacer } from '../../src/transit/Pacer';
import type { RegionPackage } from '../../src/transit/RegionPackage';
import { isoDay, type Day } from '../../src/transit/time/units';
import { feedOf } from '../../src/transit/timetable/ids';
import { readAllPatterns } from '../../src/transit/timetable/readAllPatterns';
import type { Timetable } from '../../src/transit/timetable/Timetable';
import type { FeedInfo, TimetableInfo } from '../../src/transit/timetable/types';
import { MODE_NAMES } from '../../src/wording/lines';
import type { DayRange } from '../gtfs/types';
import { boardingCalls, runCounter } from './countService';

/** Low enough for a new season's timetable, or for a week of works that was announced late. */
const LEAST_SHARE_KEPT = 2 / 3;

const WEEK_DAYS = 7;

/** Days on which each operator and mode must keep more than a share of its departures. */
interface Period extends DayRange {
  share: number;
}

type DepartureCounter = (feed: FeedInfo, mode: Mode, days: DayRange) => number;

/** What riders would lose from a day on if the next package took the last one's place. */
export async function findLosses(
  last: RegionPackage,
  next: RegionPackage,
  from: Day,
): Promise<string[]> {
  const losses = await lostService(last.timetable, next.timetable, from);
  const hasLostStreets = last.ground.hasStreets && !next.ground.hasStreets;
  return hasLostStreets ? [...losses, 'the region has no streets left'] : losses;
}

async function lostService(last: Timetable, next: Timetable, from: Day): Promise<string[]> {
  const countLast = await departureCounter(last);
  const countNext = await departureCounter(next);

  const lossOf = (feed: FeedInfo, mode: Mode, period: Period): string[] => {
    const had = countLast(feed, mode, sameWeekdaysBy(last.info.lastDay, period));
    const has = countNext(feed, mode, period);
    const counts = `${has.toLocaleString('en')} of its ${had.toLocaleString('en')}`;
    return had > 0 && has <= had * period.share
      ? [
          `${feed.operator} keeps ${counts} ${MODE_NAMES[mode].toLowerCase()} departures ${datesOf(period)}`,
        ]
      : [];
  };
  const periods = periodsFrom(from, last.info, next.info);
  return last.info.feeds.flatMap(feed =>
    isRunning(feed, last.info) && !isRunning(feed, next.info)
      ? [`${feed.operator} has no service left`]
      : MODES.flatMap(mode => periods.flatMap(period => lossOf(feed, mode, period)).slice(0, 1)),
  );
}

/** The first day and week count on their own: a feed for next season has nothing until it starts. */
function periodsFrom(first: Day, last: TimetableInfo, next: TimetableInfo): Period[] {
  const endOfWeek = Math.min(first + WEEK_DAYS - 1, Math.max(last.lastDay, next.lastDay));
  return [
    { first, last: Math.max(endOfWeek, last.lastDay), share: LEAST_SHARE_KEPT },
    { first, last: endOfWeek, share: LEAST_SHARE_KEPT },
    { first, last: first, share: 0 },
  ];
}

/** The same dates where a package covers them, so that holidays cancel out; else weeks earlier. */
function sameWeekdaysBy(lastDay: Day, { first, last }: DayRange): DayRange {
  const shift = WEEK_DAYS * Math.max(0, Math.ceil((last - lastDay) / WEEK_DAYS));
  return { first: first - shift, last: last - shift };
}

function isRunning({ name }: FeedInfo, { feeds, firstDay }: TimetableInfo): boolean {
  return feeds.some(feed => feed.name === name && feed.lastDay >= firstDay);
}

/** A replacement bus counts for the mode that it replaces, since works come and go. */
async function departureCounter(timetable: Timetable): Promise<DepartureCounter> {
  const patterns = await readAllPatterns(timetable, new Pacer());
  return (feed, mode, days) => {
    const countRuns = runCounter(timetable.info.calendar, days);
    const own = patterns.filter(pattern => {
      const route = itemAt(timetable.routes, pattern.route);
      return feedOf(route.id) === feed.name && (route.replaces ?? route.mode) === mode;
    });
    return sumBy(own, pattern => countRuns(pattern) * boardingCalls(pattern).length);
  };
}

function datesOf({ first, last }: DayRange): string {
  return first === last ? `on ${isoDay(first)}` : `from ${isoDay(first)} to ${isoDay(last)}`;
}
