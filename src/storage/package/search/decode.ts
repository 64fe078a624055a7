import { inflateSync } from 'fflate';
import Pbf from 'pbf';
import type { Position } from '../../../transit/geo';
import { STEPS_PER_DEGREE, type GridPoint } from '../../../transit/search/grid';
import type { Corner, House, WordPage } from '../../../transit/search/SearchIndex';
import { blobBytes } from '../decode';
import { SHARED_LENGTH_RADIX } from './format';

// The BLOBs here are runs of varints. tools/search/searchRows.ts writes them.

interface DeflatedRow {
  /** Of `data` once inflated, which spares the reader growing a buffer. */
  size: number;
  data: string;
}

export interface PageRow extends DeflatedRow {
  idx: number;
  words: string;
}

export interface HouseRow extends DeflatedRow {
  street: number;
  styles: string;
}

export function decodeSortedLines(text: string): string[] {
  let last = '';
  return text.split('\n').map(line => {
    last = last.slice(0, parseInt(line.charAt(0), SHARED_LENGTH_RADIX)) + line.slice(1);
    return last;
  });
}

/** The number of all entries, then for each word how many it has and the gaps between them. */
export function decodePage(row: PageRow): WordPage {
  const pbf = varintsOf(row);
  const words = decodeSortedLines(row.words);
  const offsets = new Uint32Array(words.length + 1);
  const entries = new Uint32Array(pbf.readVarint());
  for (let word = 0, at = 0; pbf.pos < pbf.length; word++) {
    for (let entry = 0, end = at + pbf.readVarint(); at < end; at++) {
      entry += pbf.readVarint();
      entries[at] = entry;
    }
    offsets[word + 1] = at;
  }
  return { words, offsets, entries };
}

/** For each house, the rise in its number with its place in `styles`, then its position. */
export function decodeHouses(row: HouseRow, origin: GridPoint): House[] {
  const pbf = varintsOf(row);
  const styles = row.styles.split(' ').map(style => ({
    isHyphenated: style.startsWith('-'),
    suffix: style.replace('-', ''),
  }));
  const nextPosition = positionReader(pbf, origin);
  const houses: House[] = [];
  for (let value = 0; pbf.pos < pbf.length;) {
    const step = pbf.readVarint();
    const { isHyphenated, suffix } = styles[step % styles.length]!;
    const { lat, lon } = nextPosition();
    value += Math.floor(step / styles.length);
    houses.push({ value, isHyphenated, suffix, lat, lon });
  }
  return houses;
}

/** For each corner, the rise in the other street's entry, then its position. */
export function decodeCorners(row: { idx: number; data: string }, origin: GridPoint): Corner[] {
  const pbf = new Pbf(blobBytes(row.data));
  const nextPosition = positionReader(pbf, origin);
  const corners: Corner[] = [];
  for (let otherStreet = row.idx; pbf.pos < pbf.length;) {
    otherStreet += pbf.readVarint();
    const { lat, lon } = nextPosition();
    corners.push({ street: row.idx, otherStreet, lat, lon });
  }
  return corners;
}

function varintsOf({ size, data }: DeflatedRow): Pbf {
  return new Pbf(inflateSync(blobBytes(data), { out: new Uint8Array(size) }));
}

/** Each position is so many grid steps north and east of the one before. */
function positionReader(pbf: Pbf, origin: GridPoint): () => Position {
  let { north, east } = origin;
  return () => {
    north += pbf.readSVarint();
    east += pbf.readSVarint();
    return { lat: north / STEPS_PER_DEGREE, lon: east / STEPS_PER_DEGREE };
  };
}
