import type { Column } from '../../timetable/types';
import type { Layer } from './layers';
import type { ListedPattern, Stretch, TimedPattern, TimedPatterns } from './timedPatterns';

// In the mirror every instant is negated and vehicles run backwards, so "the latest departure"
// becomes "the earliest arrival". The searches never know which side they are on.

export function mirrorLayer(layer: Layer): Layer {
  return {
    ...layer,
    minimumsFrom: layer.minimumsTo,
    minimumsTo: layer.minimumsFrom,
  };
}

/** Most searches in the mirror ride few patterns, so each is mirrored when it is first wanted. */
export class MirroredPatterns {
  private readonly mirrored: (TimedPattern | undefined)[];

  constructor(private readonly patterns: readonly ListedPattern[]) {
    this.mirrored = new Array<TimedPattern | undefined>(patterns.length);
  }

  at(index: number): TimedPattern {
    return (this.mirrored[index] ??= mirrorPattern(this.patterns[index]!, this.patterns));
  }
}

export function mirrorRide(stretches: readonly Stretch[], patterns: TimedPatterns): Stretch[] {
  return stretches.map(stretch => mirrorStretch(stretch, patterns.at(stretch.pattern))).reverse();
}

function mirrorStretch(stretch: Stretch, pattern: TimedPattern): Stretch {
  const lastCall = pattern.callCount - 1;
  return {
    pattern: stretch.pattern,
    run: mirrorRun(stretch.run, pattern),
    boardCall: lastCall - stretch.alightCall,
    alightCall: lastCall - stretch.boardCall,
  };
}

function mirrorPattern(pattern: ListedPattern, all: readonly TimedPattern[]): TimedPattern {
  const { longestSeconds, callCount, runCount } = pattern;
  const lastRow = pattern.arrivals.length - pattern.callCount;
  const arrivals = reversedFrom(longestSeconds, pattern.departures);
  const hasDwells = pattern.arrivals !== pattern.departures;
  return {
    callCount,
    runCount,
    stops: reversed(pattern.stops),
    canBoard: reversed(pattern.canAlight),
    canAlight: reversed(pattern.canBoard),
    arrivals,
    departures: hasDwells ? reversedFrom(longestSeconds, pattern.arrivals) : arrivals,
    longestSeconds,
    starts: reversedFrom(-longestSeconds, pattern.starts),
    rows: reversedFrom(lastRow, pattern.rows),
    continuations: pattern.predecessors
      .map(({ run, otherPattern, otherRun }) => ({
        run: mirrorRun(run, pattern),
        otherPattern,
        otherRun: mirrorRun(otherRun, all[otherPattern]!),
      }))
      .reverse(),
  };
}

function mirrorRun(run: number, { runCount }: TimedPattern): number {
  return runCount - 1 - run;
}

function reversed(values: Column): Column {
  return values.slice().reverse();
}

/** Each value taken from a total, last first. */
function reversedFrom<Values extends Column | Float64Array>(total: number, values: Values): Values {
  const result = values.slice() as Values;
  const last = values.length - 1;
  for (let at = 0; at <= last; at++) {
    result[last - at] = total - values[at]!;
  }
  return result;
}
