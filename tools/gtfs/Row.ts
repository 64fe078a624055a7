import type { Position } from '../../src/transit/geo';
import { DAY, HOUR, parseDay, type Day } from '../../src/transit/time/units';
import { InputError, quote } from '../cli/InputError';
import type { TableFlaws } from './TableFlaws';

/** The longest runs in use, such as Amtrak's, take four days. */
export const MAX_RUN_DAYS = 10;

const CLOCK_TIME = /^\d{1,3}(?::[0-5]\d){1,2}$/;
const ZERO = '0'.charCodeAt(0);
const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const WHOLE_NUMBER = /^\d{1,9}(\.0{1,2})?$/;
/** CSV takes quotes that follow a space for part of the text. */
const QUOTED_AFTER_SPACE = /^ +"(.*)"\s*$/;

export type RowVisitor = (row: Row) => void;

/** A cell that is not of the kind asked for. `Row.attempt` decides what that costs. */
class UnreadableCell extends Error {
  constructor(
    readonly kind: string,
    cause: string,
  ) {
    super(cause);
  }
}

/**
 * One line of a table. An unreadable cell counts as empty where it may be empty, and otherwise
 * costs its row. Either way it is reported.
 */
export class Row {
  constructor(
    private readonly flaws: TableFlaws,
    readonly line: number,
    private readonly columns: ReadonlyMap<string, number>,
    private readonly cells: readonly string[],
  ) {}

  /** Empty where the cell or the whole column is missing. */
  text(column: string): string {
    const index = this.columns.get(column);
    return index === undefined ? '' : cellText(this.cells[index] ?? '');
  }

  id(column: string): string {
    return this.text(column) || this.refuse(column, 'filled in');
  }

  /** Text for people to read, on one line. */
  label(column: string): string {
    return oneLine(this.text(column));
  }

  integer(column: string, ifEmpty?: number): number {
    if (ifEmpty !== undefined) {
      return this.optional(column, () => this.integer(column)) ?? ifEmpty;
    }
    const text = this.text(column);
    return WHOLE_NUMBER.test(text) ? Number(text) : this.refuse(column, 'a whole number');
  }

  /** One of the numbers that GTFS gives a meaning in this column. */
  oneOf(column: string, values: readonly number[], ifEmpty?: number): number {
    if (ifEmpty !== undefined) {
      return this.optional(column, () => this.oneOf(column, values)) ?? ifEmpty;
    }
    const value = this.integer(column);
    return values.includes(value) ? value : this.refuse(column, `one of ${values.join(', ')}`);
  }

  /** Seconds into the service day. */
  time(column: string): number {
    const text = this.text(column);
    const time = CLOCK_TIME.test(text)
      ? secondsOf(text)
      : this.refuse(column, 'a time like 08:05:00');
    return time <= MAX_RUN_DAYS * DAY
      ? time
      : this.refuse(column, `within the limit of ${MAX_RUN_DAYS} days`);
  }

  optionalTime(column: string): number | null {
    return this.optional(column, () => this.time(column));
  }

  day(column: string): Day {
    const text = this.text(column).replace(/^(\d{8})\.0+$/, '$1');
    return parseDay(text) ?? this.refuse(column, 'a date like 20270108');
  }

  position(latColumn: string, lonColumn: string): Position {
    return { lat: this.degrees(latColumn, 90), lon: this.degrees(lonColumn, 180) };
  }

  equals(other: Row): boolean {
    return [...this.columns.keys()].every(column => this.text(column) === other.text(column));
  }

  /** Null if `read` meets an unreadable cell, which is then reported with its outcome. */
  attempt<Value>(read: () => Value, outcome: string): Value | null {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof UnreadableCell)) {
        throw error;
      }
      this.flaws.noteUnreadable(this.line, error.kind, error.message, outcome);
      return null;
    }
  }

  refuse(column: string, expected: string): never {
    throw new UnreadableCell(column + expected, `${this.cite(column)} is not ${expected}`);
  }

  /** Reports a flaw that never stops the build, however many rows have it. */
  warn(column: string, remark: string): void {
    this.flaws.note(this.line, `${this.cite(column)} ${remark}`, column + remark);
  }

  /** Reports that the row, or the trip that it stands for, is left out. */
  leaveOut(noun: 'row' | 'trip', reason: string): void {
    this.flaws.noteLeftOut(this.line, noun, reason);
  }

  /** For what stops the build at once. */
  fault(cause: string): InputError {
    return new InputError(`${this.flaws.label} line ${this.line}`, cause);
  }

  private optional<Value>(column: string, read: () => Value): Value | null {
    return this.text(column) === '' ? null : this.attempt(read, 'it counts as empty');
  }

  private cite(column: string): string {
    return `${column} ${quote(this.text(column))}`;
  }

  private degrees(column: string, limit: number): number {
    const text = this.text(column);
    return DECIMAL.test(text) && Math.abs(Number(text)) <= limit
      ? roundDegrees(Number(text))
      : this.refuse(column, 'a coordinate like 40.7553');
  }
}

/** Digit by digit, since cutting up millions of times took a tenth of a large build. */
function secondsOf(clockTime: string): number {
  let seconds = 0;
  let unit = HOUR;
  let count = 0;
  for (let at = 0; at < clockTime.length; at++) {
    if (clockTime[at] === ':') {
      seconds += count * unit;
      unit /= 60;
      count = 0;
    } else {
      count = count * 10 + clockTime.charCodeAt(at) - ZERO;
    }
  }
  return seconds + count * unit;
}

export function cellText(cell: string): string {
  const quoted = cell.startsWith(' ') ? QUOTED_AFTER_SPACE.exec(cell)?.[1] : undefined;
  return (quoted?.replaceAll('""', '"') ?? cell).trim();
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
