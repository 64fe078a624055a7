import { offsetsOf, toColumn } from '../../src/transit/timetable/columns';
import type { Column } from '../../src/transit/timetable/types';
import { Numbering } from '../package/Numbering';
import { PackedWay } from './PackedWay';
import { endToEnd, SortedIds } from './SortedIds';

/** Some thousands of ways, as columns. */
interface Batch {
  ids: Float64Array;
  /** The keys and values of their tags, as a JSON list. */
  strings: Buffer;
  /** Indexes into `strings`: a key, then its value. */
  words: Column;
  wordOffsets: Column;
  numbers: Float64Array;
  numberOffsets: Column;
}

/** Holds millions of ways outside the JavaScript heap, which as objects they would overflow. */
export class WayStore implements Iterable<PackedWay> {
  private readonly batches: Batch[] = [];

  add(ways: readonly PackedWay[]): void {
    const strings = new Numbering<string>();
    const words: number[] = [];
    const wordOffsets = [0];
    for (const { tags } of ways) {
      for (const key of Object.keys(tags)) {
        words.push(strings.indexOf(key), strings.indexOf(tags[key]!));
      }
      wordOffsets.push(words.length);
    }
    const numberLists = ways.map(way => way.numbers);
    this.batches.push({
      ids: new Float64Array(ways.map(way => way.id)),
      strings: Buffer.from(JSON.stringify(strings.values())),
      words: toColumn(words),
      wordOffsets: toColumn(wordOffsets),
      numbers: endToEnd(numberLists),
      numberOffsets: offsetsOf(numberLists),
    });
  }

  /** The ids that it holds so far. */
  ids(): SortedIds {
    return new SortedIds(this.batches.map(batch => batch.ids));
  }

  *[Symbol.iterator](): Iterator<PackedWay> {
    for (const { ids, strings, words, wordOffsets, numbers, numberOffsets } of this.batches) {
      const texts = JSON.parse(strings.toString()) as string[];
      for (const [way, id] of ids.entries()) {
        const tags: Record<string, string> = {};
        for (let word = wordOffsets[way]!; word < wordOffsets[way + 1]!; word += 2) {
          tags[texts[words[word]!]!] = texts[words[word + 1]!]!;
        }
        yield new PackedWay(id, tags, numbers.subarray(numberOffsets[way], numberOffsets[way + 1]));
      }
    }
  }
}
