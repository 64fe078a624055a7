import { HOUR, type Instant } from '../../time/units';
import type { Pattern } from '../../timetable/types';
import type { RunList } from './runLists';

/** Searches cover hours, so a shorter break in service would seldom rule a pattern out. */
const LONG_BREAK_SECONDS = 2 * HOUR;

/** A stretch of time through which a pattern runs with no long break. */
export interface ServiceSpan {
  pattern: number;
  from: Instant;
  to: Instant;
}

export function serviceSpans(
  { index, longestSeconds }: Pattern,
  { starts }: RunList,
): ServiceSpan[] {
  const spans: ServiceSpan[] = [];
  let current: ServiceSpan | undefined;
  starts.forEach(start => {
    if (!current || start > current.to + LONG_BREAK_SECONDS) {
      current = { pattern: index, from: start, to: start };
      spans.push(current);
    }
    current.to = start + longestSeconds;
  });
  return spans;
}
