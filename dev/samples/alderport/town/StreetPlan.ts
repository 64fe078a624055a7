import { sortBy } from 'es-toolkit/array';
import { getOrCreate, neighbours } from '../../../../src/transit/collections';
import { between, distance, sideOf, type Xy } from '../../../../tools/map/plane';
import type { Tags } from '../../../../tools/osm/types';

export interface Street {
  tags: Tags;
  points: Xy[];
}

/** A straight piece of a street. */
interface Stretch {
  tags: Tags;
  from: Xy;
  to: Xy;
  junctions: Xy[];
}

export interface Crossing {
  stretch: Stretch;
  point: Xy;
}

const CELL_METRES = 300;

// Under Jest, each look-up of a global is slow.
const { floor, min, max } = Math;

/** Streets that get a junction wherever they cross or touch. */
export class StreetPlan {
  private readonly laid: { tags: Tags; stretches: Stretch[] }[] = [];
  private readonly cells = new Map<number, Stretch[]>();

  get count(): number {
    return this.laid.length;
  }

  add({ tags, points }: Street): void {
    const stretches = neighbours(points).map(([from, to]): Stretch => {
      const crossings = this.crossings(from, to);
      crossings.forEach(({ stretch, point }) => stretch.junctions.push(point));
      return { tags, from, to, junctions: crossings.map(({ point }) => point) };
    });
    for (const stretch of stretches) {
      for (const cell of cellsOf(stretch.from, stretch.to)) {
        getOrCreate(this.cells, cell, (): Stretch[] => []).push(stretch);
      }
    }
    this.laid.push({ tags, stretches });
  }

  /** Where a straight line meets the streets, nearest first. */
  crossings(from: Xy, to: Xy): Crossing[] {
    const found: Crossing[] = [];
    for (const cell of cellsOf(from, to)) {
      this.cells.get(cell)?.forEach(stretch => {
        const point = crossingOf(from, to, stretch);
        if (point && !found.some(crossing => crossing.stretch === stretch)) {
          found.push({ stretch, point });
        }
      });
    }
    return found.sort((a, b) => distance(from, a.point) - distance(from, b.point));
  }

  /** Each street, with its junctions among its points. */
  streets(): Street[] {
    return this.laid.map(({ tags, stretches }) => ({
      tags,
      points: stretches.flatMap(({ from, to, junctions }) =>
        sortBy([from, ...junctions, to], [point => distance(from, point)]),
      ),
    }));
  }
}

function crossingOf(start: Xy, end: Xy, { from, to }: Stretch): Xy | null {
  const share = zeroBetween(sideOf(start, end, from), sideOf(start, end, to));
  return isShare(share) && isShare(zeroBetween(sideOf(from, to, start), sideOf(from, to, end)))
    ? between(from, to, share)
    : null;
}

function zeroBetween(first: number, second: number): number {
  return first / (first - second);
}

/** With some slack, so that a street which ends on another meets it. */
function isShare(value: number): boolean {
  return value > -1e-6 && value < 1 + 1e-6;
}

function cellsOf(from: Xy, to: Xy): number[] {
  const cells = [];
  for (let x = gridLine(min(from[0], to[0])); x <= gridLine(max(from[0], to[0])); x++) {
    for (let y = gridLine(min(from[1], to[1])); y <= gridLine(max(from[1], to[1])); y++) {
      cells.push(x * 1000 + y);
    }
  }
  return cells;
}

function gridLine(metres: number): number {
  return floor(metres / CELL_METRES);
}
