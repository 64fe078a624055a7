import { maxBy } from 'es-toolkit/array';
import { getOrCreate, itemAt, lastOf } from '../../src/transit/collections';
import { distance, isRing, type Xy } from './plane';

/**
 * Joins lines that share an end into longer lines and rings. At a fork it goes as straight on as it can.
 * Lines are turned round to fit, unless their direction means something, as a coastline's does.
 */
export function joinLines(lines: readonly Xy[][], { keepsDirection = false } = {}): Xy[][] {
  const unused = new Set(lines.filter(line => line.length > 1));
  const linesAt = new Map<string, Xy[][]>();
  for (const line of unused) {
    for (const end of isRing(line) ? [] : [itemAt(line, 0), lastOf(line)]) {
      getOrCreate(linesAt, end.join(), (): Xy[][] => []).push(line);
    }
  }

  /** Adds to the end of a line for as long as another begins there. */
  function extend(joined: Xy[], isBackwards: boolean): Xy[] {
    while (!isRing(joined)) {
      const end = lastOf(joined);
      const choices = (linesAt.get(end.join()) ?? []).flatMap(line => {
        const startsHere = distance(itemAt(line, 0), end) === 0;
        const fits = unused.has(line) && (!keepsDirection || startsHere !== isBackwards);
        return fits ? { line, onward: startsHere ? line : [...line].reverse() } : [];
      });
      const before = itemAt(joined, joined.length - 2);
      const next = maxBy(choices, ({ onward }) => straightness(before, end, itemAt(onward, 1)));
      if (!next) {
        break;
      }
      unused.delete(next.line);
      joined.push(...next.onward.slice(1));
    }
    return joined;
  }

  const joinedLines = [];
  for (const line of unused) {
    unused.delete(line);
    joinedLines.push(extend(extend([...line], false).reverse(), true).reverse());
  }
  return joinedLines;
}

/** The cosine of the turn at a corner. */
function straightness(before: Xy, corner: Xy, after: Xy): number {
  const bearing = (from: Xy, to: Xy): number => Math.atan2(to[1] - from[1], to[0] - from[0]);
  return Math.cos(bearing(corner, after) - bearing(before, corner));
}
