import { getOrCreate } from '../../src/transit/collections';
import { counted } from '../../src/wording/phrases';
import { InputError } from '../cli/InputError';

/** Past this it is no typo, however long the table, and reading on would only take time. */
const MAX_UNREADABLE_ROWS = 10_000;
const LINES_TO_NAME = 5;

/** What any number of rows have wrong with them. */
interface Flaw {
  count: number;
  firstLines: number[];
  lastLine: number;
  describe: (count: number) => string;
}

/** Gathers what is wrong with the rows of a table, into one warning for each kind of flaw. */
export class TableFlaws {
  private readonly flaws = new Map<string, Flaw>();
  private readonly unreadable = new Map<Flaw, string>();

  /** `label` is what messages call the table. */
  constructor(readonly label: string) {}

  /** The first row's text speaks for all of its kind. */
  note(line: number, text: string, kind = text): void {
    this.add(line, kind, () => text);
  }

  /** Is worded as "left out 3 trips with an unknown route". */
  noteLeftOut(line: number, noun: string, reason: string): void {
    this.add(line, reason, count => `left out ${counted(count, noun)} with ${reason}`);
  }

  /** In a few rows this is a typo. In many it is how the table was written, which stops the build. */
  noteUnreadable(line: number, kind: string, cause: string, outcome: string): void {
    const isReadAgain = line <= (this.flaws.get(kind)?.lastLine ?? 0);
    if (isReadAgain) {
      return;
    }
    const flaw = this.add(line, kind, () => `${cause}, so ${outcome}`);
    const firstCause = getOrCreate(this.unreadable, flaw, () => cause);
    if (flaw.count > MAX_UNREADABLE_ROWS) {
      const limit = MAX_UNREADABLE_ROWS.toLocaleString('en');
      throw new InputError(this.placeOf(flaw), `${firstCause}; the limit is ${limit} such rows`);
    }
  }

  checkMostRowsAreReadable(rowCount: number): void {
    for (const [flaw, cause] of this.unreadable) {
      if (flaw.count > Math.max(1, rowCount / 2)) {
        throw new InputError(this.placeOf(flaw), `${cause}; most rows have this fault`);
      }
    }
  }

  warnings(): string[] {
    return [...this.flaws.values()].map(
      flaw => `${this.placeOf(flaw)}: ${flaw.describe(flaw.count)}`,
    );
  }

  private add(line: number, kind: string, describe: Flaw['describe']): Flaw {
    const flaw = getOrCreate(this.flaws, kind, (): Flaw => ({
      count: 0,
      firstLines: [],
      lastLine: 0,
      describe,
    }));
    flaw.lastLine = line;
    if (++flaw.count <= LINES_TO_NAME) {
      flaw.firstLines.push(line);
    }
    return flaw;
  }

  private placeOf({ count, firstLines }: Flaw): string {
    const more = count > LINES_TO_NAME ? ` and ${count - LINES_TO_NAME} more` : '';
    return `${this.label} ${count === 1 ? 'line' : 'lines'} ${firstLines.join(', ')}${more}`;
  }
}
