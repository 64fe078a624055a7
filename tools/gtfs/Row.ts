import type { Position } from '../../src/transit/geo';
import { DAY, HOUR, MINUTE, parseDay, type Day } from '../../src/transit/time/units';
import { InputError, quote } from '../cli/InputError';

/** The longest runs in use, such as Amtrak's, take four days. */
export const MAX_RUN_DAYS = 10;

const CLOCK_TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const WHOLE_NUMBER = /^\d{1,9}(\.0{1,2})?$/;
/** CSV would take these quotes for part of the text. */
const QUOTED_AFTER_SPACE = /^ +".*"\s*$/;

export type RowVisitor = (row: Row) => void;

/** One line of a table. A cell that is not of the kind asked for stops the build by name. */
export class Row {
  constructor(
    private readonly table: string,
    readonly line: number,
    private readonly columns: ReadonlyMap<string, number>,
    private readonly cells: readonly string[],
  ) {}

  /** Empty where the cell or the whole column is missing. */
  text(column: string): string {
    const index = this.columns.get(column);
    const cell = index === undefined ? '' : (this.cells[index] ?? '');
    if (cell.startsWith(' ') && QUOTED_AFTER_SPACE.test(cell)) {
      throw this.fault(`${column} has a space before its opening quote`);
    }
    return cell.trim();
  }

  id(column: string): string {
    return this.text(column) || this.refuse(column, 'filled in');
  }

  /** Text for people to read, on one line. */
  label(column: string): string {
    return oneLine(this.text(column));
  }

  integer(column: string, ifEmpty?: number): number {
    const text = this.text(column);
    if (text === '' && ifEmpty !== undefined) {
      return ifEmpty;
    }
    return WHOLE_NUMBER.test(text) ? Number(text) : this.refuse(column, 'a whole number');
  }

  /** One of the numbers that GTFS gives a meaning in this column. */
  oneOf(column: string, values: readonly number[], ifEmpty?: number): number {
    const value = this.integer(column, ifEmpty);
    return values.includes(value) ? value : this.refuse(column, `one of ${values.join(', ')}`);
  }

  /** Seconds into the service day. */
  time(column: string): number {
    const [, hours, minutes, seconds = '0'] =
      CLOCK_TIME.exec(this.text(column)) ?? this.refuse(column, 'a time like 08:05:00');
    const time = Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds);
    return time <= MAX_RUN_DAYS * DAY
      ? time
      : this.refuse(column, `within the limit of ${MAX_RUN_DAYS} days`);
  }

  optionalTime(column: string): number | null {
    return this.text(column) === '' ? null : this.time(column);
  }

  day(column: string): Day {
    return parseDay(this.text(column)) ?? this.refuse(column, 'a date like 20270108');
  }

  position(latColumn: string, lonColumn: string): Position {
    return { lat: this.degrees(latColumn, 90), lon: this.degrees(lonColumn, 180) };
  }

  equals(other: Row): boolean {
    return [...this.columns.keys()].every(column => this.text(column) === other.text(column));
  }

  fault(cause: string): InputError {
    return new InputError(`${this.table} line ${this.line}`, cause);
  }

  refuse(column: string, expected: string): never {
    throw this.fault(`${column} ${quote(this.text(column))} is not ${expected}`);
  }

  private degrees(column: string, limit: number): number {
    const text = this.text(column);
    return DECIMAL.test(text) && Math.abs(Number(text)) <= limit
      ? roundDegrees(Number(text))
      : this.refuse(column, 'a coordinate like 40.7553');
  }
}

export function oneLine(text: string): string {
  return (
    text &&
    text
      .replace(/[\s\p{Control}]+/gu, ' ')
      .trim()
      .normalize()
  );
}

export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
