import { HOUR, type Instant } from '../../time/units';
import type { PatternCalls } from './graph';
import type { RunList } from './runLists';

/** Searches cover hours, so a shorter break in service would seldom rule a pattern out. */
const LONG_BREAK_SECONDS = 2 * HOUR;

/** A stretch of time through which a pattern runs with no long break. */
export interface ServiceSpan {
  pattern: number;
  from: Instant;
  to: Instant;
}

export function listServiceSpans(
  patterns: readonly PatternCalls[],
  runs: readonly RunList[],
): ServiceSpan[] {
  return patterns.flatMap(({ longestSeconds }, pattern) => {
    const spans: ServiceSpan[] = [];
    let current: ServiceSpan | undefined;
    runs[pattern]!.starts.forEach(start => {
      if (!current || start > current.to + LONG_BREAK_SECONDS) {
        current = { pattern, from: start, to: start };
        spans.push(current);
      }
      current.to = start + longestSeconds;
    });
    return spans;
  });
}
