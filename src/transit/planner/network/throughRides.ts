import { firstIndexWhere } from '../../collections';
import type { Instant } from '../../time/units';
import type { Continuation, Stretch, TimedPatterns } from './timedPatterns';

/** A run that riders reach by staying aboard. */
export interface ThroughRun {
  pattern: number;
  run: number;
  /** The run that the vehicle made before this one. Null for the one that was boarded. */
  before: ThroughRun | null;
}

/**
 * Where staying aboard leads from a pattern's runs `firstRun` to `lastRun`: the earliest run of
 * each pattern. A later run may go on where the first does not, so all of them are followed.
 */
export function throughRuns(
  patterns: TimedPatterns,
  usable: Uint8Array,
  boarded: { pattern: number; firstRun: number; lastRun: number },
  until: Instant,
): ThroughRun[] {
  const earliest: ThroughRun[] = [];
  const followed = new Set<Continuation>();
  const queue: (typeof boarded & { before: ThroughRun | null })[] = [{ ...boarded, before: null }];

  for (const { pattern, firstRun, lastRun, before } of queue) {
    const { continuations, starts } = patterns.at(pattern);
    let at = firstIndexWhere(continuations.length, index => continuations[index]!.run >= firstRun);
    for (; at < continuations.length; at++) {
      const continuation = continuations[at]!;
      const { run, otherPattern, otherRun } = continuation;
      if (run > lastRun || starts[run]! > until) {
        break;
      }
      if (usable[otherPattern] && !followed.has(continuation)) {
        followed.add(continuation);
        const next = { pattern: otherPattern, run: otherRun, before: { pattern, run, before } };
        keepIfEarliest(earliest, next);
        queue.push({
          pattern: otherPattern,
          firstRun: otherRun,
          lastRun: otherRun,
          before: next.before,
        });
      }
    }
  }
  return earliest;
}

/** A ride that ends on a run, as one stretch for each trip that the vehicle makes. */
export function stretchesOf(
  patterns: TimedPatterns,
  { pattern, run, before }: ThroughRun,
  boardCall: number,
  alightCall: number,
): Stretch[] {
  if (!before) {
    return [{ pattern, run, boardCall, alightCall }];
  }
  const lastCall = patterns.at(before.pattern).callCount - 1;
  return [
    ...stretchesOf(patterns, before, boardCall, lastCall),
    { pattern, run, boardCall: 0, alightCall },
  ];
}

function keepIfEarliest(earliest: ThroughRun[], candidate: ThroughRun): void {
  const at = earliest.findIndex(({ pattern }) => pattern === candidate.pattern);
  if (at < 0) {
    earliest.push(candidate);
  } else if (candidate.run < earliest[at]!.run) {
    earliest[at] = candidate;
  }
}
