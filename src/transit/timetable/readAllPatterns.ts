import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Pacer } from '../Pacer';
import type { Timetable } from './Timetable';
import type { Pattern } from './types';

const PATTERNS_PER_QUERY = 128;

/** By pattern index. */
export function readAllPatterns(timetable: Timetable, pacer: Pacer): Promise<Pattern[]> {
  return readPatterns(timetable, range(timetable.info.patternCount), pacer);
}

/** In the order asked. In a large city this is megabytes, so it is read a piece at a time. */
export async function readPatterns(
  timetable: Timetable,
  indexes: readonly number[],
  pacer: Pacer,
): Promise<Pattern[]> {
  const patterns: Pattern[] = [];
  for (const some of chunk(indexes, PATTERNS_PER_QUERY)) {
    patterns.push(...(await timetable.patterns(some)));
    await pacer.yieldIfDue();
  }
  return patterns;
}
