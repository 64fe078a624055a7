import { getOrCreate } from '../../src/transit/collections';
import { weekdayOf, type Day } from '../../src/transit/time/units';
import type { FeedTables } from './FeedTables';
import type { DayRange } from './types';

export interface Service {
  /** The days that it runs within the build's range, in order. */
  days: Day[];
  /** The last day that the feed plans it for, in or out of the range. */
  lastDay: Day;
}

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const EXCEPTION_ADDED = 1;

export async function readServices(
  tables: FeedTables,
  range: DayRange,
): Promise<Map<string, Service>> {
  if (!tables.has('calendar.txt') && !tables.has('calendar_dates.txt')) {
    throw tables.fault('calendar.txt and calendar_dates.txt are both missing');
  }
  const services = new Map<string, Service>();
  const serviceOf = (id: string): Service =>
    getOrCreate(services, id, () => ({ days: [], lastDay: 0 }));

  await tables.readIfPresent(
    'calendar.txt',
    ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
    row => {
      const service = serviceOf(row.text('service_id'));
      const runsOnWeekday = WEEKDAYS.map(weekday => row.integer(weekday, 0) === 1);
      const end = row.day('end_date');
      for (
        let day = Math.max(row.day('start_date'), range.first);
        day <= Math.min(end, range.last);
        day++
      ) {
        if (runsOnWeekday[weekdayOf(day)]) {
          service.days.push(day);
        }
      }
      if (runsOnWeekday.includes(true)) {
        service.lastDay = Math.max(service.lastDay, end);
      }
    },
  );

  await tables.readIfPresent(
    'calendar_dates.txt',
    ['service_id', 'date', 'exception_type'],
    row => {
      const service = serviceOf(row.text('service_id'));
      const day = row.day('date');
      service.days = service.days.filter(other => other !== day);
      if (row.integer('exception_type') === EXCEPTION_ADDED) {
        service.lastDay = Math.max(service.lastDay, day);
        if (day >= range.first && day <= range.last) {
          service.days.push(day);
        }
      }
    },
  );

  services.forEach(({ days }) => days.sort((a, b) => a - b));
  return services;
}
