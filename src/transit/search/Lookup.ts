import { partition, uniqBy } from 'es-toolkit/array';
import { itemAt, lastOf } from '../collections';
import { offsetsOf, toColumn } from '../timetable/columns';
import { qualifiedId } from '../timetable/ids';
import type { Timetable } from '../timetable/Timetable';
import { positionAt } from './grid';
import { ENTRY_KINDS, type ResultKind } from './kinds';
import { WHOLE_WORD_POINTS, type Match, type Matcher, type MatchOptions, worth } from './Matcher';
import type { SearchIndex } from './SearchIndex';
import { resultFor, type SearchResult } from './SearchResult';
import { spacingsOf } from './spacings';
import type { WordHits } from './Tally';
import { mayBeUnfinished } from './typos';
import { Vocabulary } from './Vocabulary';
import type { EntryLists } from './wordPage';
import { codeKey, isShorterThanPageKey, leadKey, searchWords } from './words';

const WORD_START_POINTS = 18;
/** Whoever types 14 seldom means 149, and "h&m" is not Murray Hill. */
const UNLIKELY_START_POINTS = 6;
const TYPO_POINTS = 1;

const NAMES_TO_CHECK = 40;

/** Some feeds have no `stop_code`, since their signs show the `stop_id`. New York's buses do. */
const ID_ON_SIGN = /^\d{5,}$/;

export interface LookupOptions extends MatchOptions {
  forgiveTypos: boolean;
}

/** Looks typed words up in the index, for the length of one search. */
export class Lookup {
  private readonly vocabulary: Vocabulary;

  constructor(
    readonly index: SearchIndex,
    private readonly matcher: Matcher,
    private readonly timetable: Timetable,
  ) {
    this.vocabulary = new Vocabulary(index);
  }

  /** The entries that have every typed word, whole or begun, in any order. Best first. */
  async byName(typed: readonly string[], options: LookupOptions): Promise<Match[]> {
    const matches = await this.byWords(typed, options);
    const hasBegunWord = typed.length > 1 && isShorterThanPageKey(lastOf(typed));
    return hasBegunWord
      ? bestOf([...matches, ...(await this.byBegunWord(typed, options))], options.limit)
      : matches;
  }

  async byStopCode(code: string, options: MatchOptions): Promise<Match[]> {
    await this.vocabulary.load([code]);
    const coded = this.vocabulary.withWord(codeKey(code));
    const leading =
      coded.length === 0 && ID_ON_SIGN.test(code) ? [await this.withStopId(code)] : coded;
    return this.matcher.match({ byWord: [worth(WHOLE_WORD_POINTS, leading)], leading }, options);
  }

  /** In the order asked. */
  async resultsFor(matches: readonly Match[]): Promise<SearchResult[]> {
    const { entries } = this.index;
    const kindOf = (entry: number): ResultKind => ENTRY_KINDS[entries.kinds[entry]!] as ResultKind;
    const [ofStations, others] = partition(matches, ({ entry }) => kindOf(entry) === 'station');
    const named = others.flatMap(({ entry, nameEntry }) => [entry, nameEntry]);
    const [stations, names] = await Promise.all([
      ofStations.length > 0 ? this.timetable.stationsByIndex(ofStations.map(m => m.entry)) : [],
      this.index.readNames(named),
    ]);
    const nameOf = (entry: number): string => itemAt(names, named.indexOf(entry));

    return matches.map(({ entry, nameEntry }) => {
      const station = stations.find(({ index }) => index === entry);
      if (station) {
        return resultFor(station);
      }
      const { lat, lon } = positionAt(entries, entry);
      const otherName = nameOf(entry).includes(nameOf(nameEntry)) ? undefined : nameOf(nameEntry);
      return { name: nameOf(entry), otherName, kind: kindOf(entry), lat, lon };
    });
  }

  private async byWords(typed: readonly string[], options: LookupOptions): Promise<Match[]> {
    const { vocabulary } = this;
    const spacings = await spacingsOf(typed, vocabulary);
    const mistyped = options.forgiveTypos ? typed : [];
    await vocabulary.load(mistyped.flatMap(word => vocabulary.correctionsOf(word)));

    const matches = spacings.flatMap(words => {
      const byWord = words.map(word => this.hitsOf(word, words, mistyped.includes(word)));
      const leading = vocabulary.withWordStart(leadKey(itemAt(words, 0)));
      return this.matcher.match({ byWord, leading }, options);
    });
    return bestOf(matches, options.limit);
  }

  /** The "p" of "joes p" names no page, so it is looked for in the best names that have "joes". */
  private async byBegunWord(typed: readonly string[], options: LookupOptions): Promise<Match[]> {
    const finished = typed.slice(0, -1);
    const begun = lastOf(typed);
    const matches = await this.byWords(finished, { ...options, limit: NAMES_TO_CHECK });
    const results = await this.resultsFor(matches);
    const hasBegunWord = ({ name, otherName = '' }: SearchResult): boolean =>
      searchWords(`${name} ${otherName}`).some(
        word => word.startsWith(begun) && !finished.includes(word),
      );
    const penalty = (WHOLE_WORD_POINTS - pointsForStart(begun, typed)) / typed.length;
    return matches
      .filter((_, at) => hasBegunWord(itemAt(results, at)))
      .map(match => ({ ...match, score: match.score - penalty, isWholeName: false }));
  }

  private async withStopId(id: string): Promise<EntryLists> {
    const { timetable } = this;
    const ids = timetable.info.feeds.map(({ name }) => qualifiedId(name, id));
    const entries = (await timetable.stationsByStopId(ids)).map(({ index }) => index);
    return { entries: toColumn(entries), offsets: offsetsOf([entries]) };
  }

  private hitsOf(word: string, typed: readonly string[], forgiveTypos: boolean): WordHits[] {
    const { vocabulary } = this;
    const corrected = (forgiveTypos ? vocabulary.correctionsOf(word) : []).flatMap(text =>
      mayBeUnfinished(word) ? vocabulary.withWordStart(text) : vocabulary.withWord(text),
    );
    return [
      ...worth(WHOLE_WORD_POINTS, vocabulary.withWord(word)),
      ...worth(pointsForStart(word, typed), vocabulary.withWordStart(word)),
      ...worth(TYPO_POINTS, corrected),
    ];
  }
}

function pointsForStart(word: string, typed: readonly string[]): number {
  const isInitial = word.length === 1 && typed.length > 1;
  return isInitial || /\d$/.test(word) ? UNLIKELY_START_POINTS : WORD_START_POINTS;
}

function bestOf(matches: Match[], limit: number): Match[] {
  matches.sort((a, b) => b.score - a.score);
  return uniqBy(matches, ({ entry }) => entry).slice(0, limit);
}
