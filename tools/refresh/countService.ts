import { range, sumBy } from 'es-toolkit/math';
import { itemAt } from '../../src/transit/collections';
import type { Calendar, Pattern } from '../../src/transit/timetable/types';
import type { DayRange } from '../gtfs/types';

/** Counts how many runs a pattern makes on some service days. */
export function runCounter(
  { firstDay, services }: Calendar,
  { first, last }: DayRange,
): (pattern: Pattern) => number {
  const days = range(first - firstDay, last - firstDay + 1);
  const dayCounts = services.map(service => days.filter(day => service[day] === '1').length);
  return ({ tripServices }) => sumBy([...tripServices], service => itemAt(dayCounts, service));
}

/** Where a rider can turn up and get on. */
export function boardingCalls({ canBoard, bookedCalls }: Pattern): number[] {
  return range(canBoard.length).filter(call => canBoard[call] === 1 && !bookedCalls.includes(call));
}
