import { holds, type Box, type Spot } from '../transit/map/world';
import { spotsAlong } from './lines';

/** The room that a line of text takes, around its middle. The angle is in radians, clockwise. */
export interface Strip extends Spot {
  length: number;
  angle: number;
}

const CELL = 4;

/** From the middle of a line of text to whatever is drawn beside it. */
const HALF_TEXT_HEIGHT = 6;

const FREE = 0;
const INKED = 1;
const WRITTEN = 2;

/** A coarse grid of the spots where the middle of a line of text may still lie. */
export class FreeRoom {
  private readonly columns: number;
  private readonly cells: Uint8Array;

  constructor(private readonly box: Box) {
    this.columns = Math.floor(box.width / CELL) + 1;
    this.cells = new Uint8Array(this.columns * (Math.floor(box.height / CELL) + 1));
  }

  isFree(strip: Strip): boolean {
    return (
      this.stateAt(strip) === FREE && spotsOf(strip).every(spot => this.stateAt(spot) === FREE)
    );
  }

  /** Whether a path runs along most of a strip. */
  isCovered(strip: Strip): boolean {
    if (this.stateAt(strip) !== INKED) {
      return false;
    }
    const spots = spotsOf(strip);
    return spots.filter(spot => this.stateAt(spot) === INKED).length > spots.length / 2;
  }

  /** For a dot of a path, or a marker. */
  takeAround(spot: Spot, radius: number): void {
    this.mark(spot, radius, INKED);
  }

  /** For text, which others keep `spacing` away from. */
  take(strip: Strip, spacing: number): void {
    spotsOf(strip).forEach(spot => this.mark(spot, spacing, WRITTEN));
  }

  private stateAt(spot: Spot): number | undefined {
    return holds(this.box, spot)
      ? this.cells[this.rowOf(spot.y) * this.columns + this.columnOf(spot.x)]
      : undefined;
  }

  private mark({ x, y }: Spot, radius: number, state: number): void {
    const reach = radius + HALF_TEXT_HEIGHT;
    const lastRow = this.rowOf(y + reach);
    for (let row = Math.max(this.rowOf(y - reach), 0); row <= lastRow; row++) {
      const down = this.box.y + (row + 0.5) * CELL - y;
      const across = Math.sqrt(Math.max(reach * reach - down * down, 0));
      const first = Math.max(this.columnOf(x - across), 0);
      const end = Math.min(this.columnOf(x + across) + 1, this.columns);
      if (first < end) {
        this.cells.fill(state, row * this.columns + first, row * this.columns + end);
      }
    }
  }

  private columnOf(x: number): number {
    return Math.floor((x - this.box.x) / CELL);
  }

  private rowOf(y: number): number {
    return Math.floor((y - this.box.y) / CELL);
  }
}

function spotsOf({ x, y, length, angle }: Strip): Spot[] {
  const right = (length / 2) * Math.cos(angle);
  const down = (length / 2) * Math.sin(angle);
  const end = { x: x + right, y: y + down };
  return [...spotsAlong([{ x: x - right, y: y - down }, end], 2 * HALF_TEXT_HEIGHT), end];
}
