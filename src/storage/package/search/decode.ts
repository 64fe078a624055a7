import Pbf from 'pbf';
import type { Position } from '../../../transit/geo';
import { STEPS_PER_DEGREE, type GridPoint } from '../../../transit/search/grid';
import type { Corner, House, WordPage } from '../../../transit/search/SearchIndex';
import { blobBytes } from '../decode';

// The BLOBs here are runs of varints. tools/search/searchRows.ts writes them.

export interface PageRow {
  idx: number;
  words: string;
  data: string;
}

export interface HouseRow {
  street: number;
  styles: string;
  data: string;
}

/** The number of all entries, then for each word how many it has and the gaps between them. */
export function decodePage(row: PageRow): WordPage {
  const pbf = new Pbf(blobBytes(row.data));
  const words = row.words.split(' ');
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
  const pbf = new Pbf(blobBytes(row.data));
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

/** Each position is so many grid steps north and east of the one before. */
function positionReader(pbf: Pbf, origin: GridPoint): () => Position {
  let { north, east } = origin;
  return () => {
    north += pbf.readSVarint();
    east += pbf.readSVarint();
    return { lat: north / STEPS_PER_DEGREE, lon: east / STEPS_PER_DEGREE };
  };
}
