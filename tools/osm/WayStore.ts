import Pbf from 'pbf';
import { toColumn } from '../../src/transit/timetable/columns';
import type { Column } from '../../src/transit/timetable/types';
import { Numbering } from '../package/Numbering';
import { PackedWay, writeNodes, type PlacedWay } from './PackedWay';
import { SortedIds } from './SortedIds';
import type { Tags } from './types';

/** Some thousands of ways, as columns. */
interface Batch {
  ids: Float64Array;
  /** The keys and values of their tags, as a JSON list. */
  strings: Buffer;
  /** Indexes into `strings`: a key, then its value. */
  words: Column;
  wordOffsets: Column;
  nodes: Uint8Array;
  nodeOffsets: Column;
}

/** Holds millions of ways outside the JavaScript heap, which as objects they would overflow. */
export class WayStore {
  private readonly batches: Batch[] = [];

  add(ways: readonly PlacedWay[]): void {
    const strings = new Numbering<string>();
    const words: number[] = [];
    const wordOffsets = [0];
    const pbf = new Pbf();
    const nodeOffsets = [0];
    for (const { tags, nodes } of ways) {
      for (const key of Object.keys(tags)) {
        words.push(strings.indexOf(key), strings.indexOf(tags[key]!));
      }
      wordOffsets.push(words.length);
      writeNodes(pbf, nodes);
      nodeOffsets.push(pbf.pos);
    }
    this.batches.push({
      ids: new Float64Array(ways.map(way => way.id)),
      strings: Buffer.from(JSON.stringify(strings.values())),
      words: toColumn(words),
      wordOffsets: toColumn(wordOffsets),
      // A copy, without the writer's spare room.
      nodes: pbf.finish().slice(),
      nodeOffsets: toColumn(nodeOffsets),
    });
  }

  /** The ids that it holds so far. */
  ids(): SortedIds {
    return new SortedIds(this.batches.map(batch => batch.ids));
  }

  /** All its ways, or those with a tag of one of these keys. */
  *read(keys?: readonly string[]): Generator<PackedWay> {
    for (const batch of this.batches) {
      const { ids, strings, nodes, nodeOffsets } = batch;
      const texts = JSON.parse(strings.toString()) as string[];
      const keyWords = keys?.map(key => texts.indexOf(key));
      for (let way = 0; way < ids.length; way++) {
        if (!keyWords || hasKey(batch, way, keyWords)) {
          const bytes = nodes.subarray(nodeOffsets[way], nodeOffsets[way + 1]);
          yield new PackedWay(ids[way]!, tagsOf(batch, way, texts), bytes);
        }
      }
    }
  }
}

function hasKey({ words, wordOffsets }: Batch, way: number, keyWords: readonly number[]): boolean {
  for (let word = wordOffsets[way]!; word < wordOffsets[way + 1]!; word += 2) {
    if (keyWords.includes(words[word]!)) {
      return true;
    }
  }
  return false;
}

function tagsOf({ words, wordOffsets }: Batch, way: number, texts: readonly string[]): Tags {
  const tags: Record<string, string> = {};
  for (let word = wordOffsets[way]!; word < wordOffsets[way + 1]!; word += 2) {
    tags[texts[words[word]!]!] = texts[words[word + 1]!]!;
  }
  return tags;
}
