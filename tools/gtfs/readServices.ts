import { range } from 'es-toolkit/math';
import { getOrCreate } from '../../src/transit/collections';
import { weekdayOf, type Day } from '../../src/transit/time/units';
import type { FeedTables } from './FeedTables';
import { oncePerKey } from './oncePerKey';
import type { Row } from './Row';
import type { DayRange } from './types';

export interface Service {
  /** The days that it runs within the build's range, in order. */
  days: Day[];
  /** The first and last days that the feed plans it for, in or out of the range. */
  firstDay: Day;
  lastDay: Day;
  /** False where only calendar_dates.txt names it. */
  isWeekly: boolean;
  /** Where it is first named. */
  line: number;
}

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const EXCEPTION_ADDED = 1;
const EXCEPTION_REMOVED = 2;

export async function readServices(
  tables: FeedTables,
  { first, last }: DayRange,
): Promise<Map<string, Service>> {
  const wantedDays = range(last - first + 1).map(offset => first + offset);
  const services = new Map<string, Service>();

  await tables.readIfPresent(
    'calendar.txt',
    ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
    oncePerKey(['service_id'], row => {
      services.set(row.id('service_id'), weeklyService(row, wantedDays));
    }),
  );

  await tables.readIfPresent(
    'calendar_dates.txt',
    ['service_id', 'date', 'exception_type'],
    oncePerKey(['service_id', 'date'], row => {
      const date = row.day('date');
      const isAdded =
        row.oneOf('exception_type', [EXCEPTION_ADDED, EXCEPTION_REMOVED]) === EXCEPTION_ADDED;
      const service = getOrCreate(services, row.id('service_id'), () => ({
        days: [],
        firstDay: Infinity,
        lastDay: 0,
        isWeekly: false,
        line: row.line,
      }));
      service.days = wantedDays.filter(day =>
        day === date ? isAdded : service.days.includes(day),
      );
      if (isAdded) {
        service.firstDay = Math.min(service.firstDay, date);
        service.lastDay = Math.max(service.lastDay, date);
      }
    }),
  );

  if (services.size === 0) {
    throw tables.fault('calendar.txt and calendar_dates.txt are both missing or empty');
  }
  return services;
}

function weeklyService(row: Row, wantedDays: readonly Day[]): Service {
  const runsOnWeekday = WEEKDAYS.map(weekday => row.oneOf(weekday, [0, 1], 0) === 1);
  for (const weekday of WEEKDAYS.filter(column => row.text(column) === '')) {
    row.warn(weekday, 'is not filled in, so it counts as 0');
  }
  const start = row.day('start_date');
  const end = row.day('end_date');
  if (end < start) {
    row.warn('end_date', 'is before start_date, so the row gives no days');
  }
  const everRuns = runsOnWeekday.includes(true) && start <= end;
  return {
    days: wantedDays.filter(day => day >= start && day <= end && runsOnWeekday[weekdayOf(day)]),
    firstDay: everRuns ? start : Infinity,
    lastDay: everRuns ? end : 0,
    isWeekly: true,
    line: row.line,
  };
}
