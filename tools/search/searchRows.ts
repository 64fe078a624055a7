import { chunk, uniq } from 'es-toolkit/array';
import { deflateSync } from 'fflate';
import Pbf from 'pbf';
import type { SqlValue } from 'sql.js';
import {
  MAIN_PAGE_ROW,
  NAMES_PER_ROW,
  pageRow,
  SHARED_LENGTH_RADIX,
} from '../../src/storage/package/search/format';
import { groupBy, itemAt, lastOf } from '../../src/transit/collections';
import type { Position } from '../../src/transit/geo';
import { toGrid, type GridPoint } from '../../src/transit/search/grid';
import type { Corner, House, WordPage } from '../../src/transit/search/SearchIndex';
import type { SearchContents } from './buildSearch';

// The counterpart of src/storage/package/search.

export const SEARCH_SCHEMA = `
  CREATE TABLE search_origin (north INTEGER NOT NULL, east INTEGER NOT NULL);
  CREATE TABLE search_pages (
    idx INTEGER PRIMARY KEY, words TEXT NOT NULL, size INTEGER NOT NULL, data BLOB NOT NULL
  );
  CREATE TABLE search_names (idx INTEGER PRIMARY KEY, names TEXT NOT NULL);
  CREATE TABLE search_areas (idx INTEGER PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE search_corners (idx INTEGER PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE search_houses (
    street INTEGER NOT NULL, from_value INTEGER NOT NULL, styles TEXT NOT NULL,
    size INTEGER NOT NULL, data BLOB NOT NULL, PRIMARY KEY (street, from_value)
  ) WITHOUT ROWID;
`;

const AREAS_PER_ROW = 1000;
const HOUSE_NUMBERS_PER_ROW = 96;

/** Each table's rows, with their cells in the order of `SEARCH_SCHEMA`. */
export function searchRows(search: SearchContents): Record<string, SqlValue[][]> {
  const { origin } = search.entries;
  const cornersByStreet = groupBy(search.corners, ({ street }) => street);
  return {
    search_origin: [[origin.north, origin.east]],
    search_pages: [
      [MAIN_PAGE_ROW, ...encodePage(search.mainPage)],
      ...[...search.pages].map(([key, page]) => [pageRow(key), ...encodePage(page)]),
    ],
    search_names: chunk(search.names, NAMES_PER_ROW).map((names, row) => [
      row,
      encodeSortedLines(names),
    ]),
    search_areas: chunk(search.areas, AREAS_PER_ROW).map((some, row) => [
      row,
      JSON.stringify(some),
    ]),
    search_corners: [...cornersByStreet].map(([street, corners]) => [
      street,
      encodeCorners(corners, origin),
    ]),
    search_houses: [...search.houses].flatMap(([street, houses]) =>
      houseRows(street, houses, origin),
    ),
  };
}

function encodeSortedLines(lines: readonly string[]): string {
  const shortened = lines.map((line, at) => {
    const shared = sharedLength(line, lines[at - 1] ?? '');
    return shared.toString(SHARED_LENGTH_RADIX) + line.slice(shared);
  });
  return shortened.join('\n');
}

/** Goes by whole characters, since SQLite cannot store half of an emoji. */
function sharedLength(line: string, last: string): number {
  const available = last.slice(0, SHARED_LENGTH_RADIX - 1);
  let length = 0;
  for (const character of line) {
    if (!available.startsWith(character, length)) {
      break;
    }
    length += character.length;
  }
  return length;
}

function deflated(pbf: Pbf): [size: number, data: Uint8Array] {
  const bytes = pbf.finish();
  return [bytes.length, deflateSync(bytes, { level: 9 })];
}

function encodePage({ words, offsets, entries }: WordPage): SqlValue[] {
  const pbf = new Pbf();
  pbf.writeVarint(entries.length);
  words.forEach((_, word) => {
    const list = entries.subarray(offsets[word], offsets[word + 1]);
    pbf.writeVarint(list.length);
    list.forEach((entry, at) => pbf.writeVarint(entry - (list[at - 1] ?? 0)));
  });
  return [encodeSortedLines(words), ...deflated(pbf)];
}

/** A row takes over halfway between two numbers, so it holds the nearest house to any in its span. */
function houseRows(street: number, houses: readonly House[], origin: GridPoint): SqlValue[][] {
  const byValue = [...groupBy(houses, ({ value }) => value).values()];
  const rows = chunk(byValue, HOUSE_NUMBERS_PER_ROW).map(numbers => numbers.flat());
  return rows.map((row, at) => {
    const before = rows[at - 1];
    const fromValue = before ? Math.ceil((lastOf(before).value + itemAt(row, 0).value) / 2) : 0;
    return [street, fromValue, ...encodeHouses(row, origin)];
  });
}

function encodeHouses(houses: House[], origin: GridPoint): SqlValue[] {
  const styleOf = ({ isHyphenated, suffix }: House): string => (isHyphenated ? '-' : '') + suffix;
  const styles = uniq(houses.map(styleOf));
  const pbf = new Pbf();
  const writePosition = positionWriter(pbf, origin);
  houses.forEach((house, at) => {
    const rise = house.value - (houses[at - 1]?.value ?? 0);
    pbf.writeVarint(rise * styles.length + styles.indexOf(styleOf(house)));
    writePosition(house);
  });
  return [styles.join(' '), ...deflated(pbf)];
}

function encodeCorners(corners: readonly Corner[], origin: GridPoint): Uint8Array {
  const pbf = new Pbf();
  const writePosition = positionWriter(pbf, origin);
  corners.forEach((corner, at) => {
    pbf.writeVarint(corner.otherStreet - (corners[at - 1]?.otherStreet ?? corner.street));
    writePosition(corner);
  });
  return pbf.finish();
}

function positionWriter(pbf: Pbf, origin: GridPoint): (position: Position) => void {
  let last = origin;
  return position => {
    const point = toGrid(position);
    pbf.writeSVarint(point.north - last.north);
    pbf.writeSVarint(point.east - last.east);
    last = point;
  };
}
