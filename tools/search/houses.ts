import { range } from 'es-toolkit/math';
import { groupBy } from '../../src/transit/collections';
import {
  houseNumberText,
  parseHouseNumber,
  parseRange,
  plainNumber,
  type HouseNumber,
} from '../../src/transit/search/houseNumber';
import type { House } from '../../src/transit/search/SearchIndex';
import type { MappedAddress } from './addresses';
import { spacedApart } from './features';

/** A building and the shops in it share a number. Further apart, the street has the number twice. */
const SAME_HOUSE_METRES = 250;

/** A street is numbered as in Queens once this share of its hyphenated numbers cannot be ranges. */
const MIN_SHARE_NOT_RANGES = 0.2;

/** The houses of one street, by rising number. */
export function housesAt(addresses: readonly MappedAddress[]): House[] {
  const listed = addresses.flatMap(({ number, lat, lon }) =>
    // "2/10" is flat 2 of house 10.
    number.split(/[;,]/).map(text => ({ text: text.trim().replace(/^\w+\//, ''), lat, lon })),
  );
  const hyphenated = listed.filter(({ text }) => parseHouseNumber(text)?.isHyphenated);
  const notRanges = hyphenated.filter(({ text }) => !parseRange(text));
  const hasRanges = notRanges.length <= hyphenated.length * MIN_SHARE_NOT_RANGES;

  const houses = listed.flatMap(({ text, lat, lon }) =>
    numbersIn(text, hasRanges).map(number => ({ lat, lon, ...number })),
  );
  return [...groupBy(houses, houseNumberText).values()]
    .flatMap(alike => spacedApart(alike, SAME_HOUSE_METRES))
    .sort((a, b) => a.value - b.value || a.suffix.localeCompare(b.suffix, 'en'));
}

function numbersIn(text: string, mayBeRange: boolean): HouseNumber[] {
  const ends = mayBeRange && parseRange(text);
  if (!ends) {
    return [parseHouseNumber(text) ?? []].flat();
  }
  // Ends that are both odd or both even lie on one side of the street.
  const step = (ends.last - ends.first) % 2 === 0 ? 2 : 1;
  return range(ends.first, ends.last + 1, step).map(plainNumber);
}
