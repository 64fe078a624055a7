import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Pacer } from '../Pacer';
import type { Timetable } from './Timetable';
import type { Pattern } from './types';

const PATTERNS_PER_QUERY = 64;

/** By pattern index. In a large city this is megabytes, so it is read a piece at a time. */
export async function readAllPatterns(timetable: Timetable, pacer: Pacer): Promise<Pattern[]> {
  const patterns: Pattern[] = [];
  for (const indexes of chunk(range(timetable.info.patternCount), PATTERNS_PER_QUERY)) {
    patterns.push(...(await timetable.patterns(indexes)));
    await pacer.yieldIfDue();
  }
  return patterns;
}
