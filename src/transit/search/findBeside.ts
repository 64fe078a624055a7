import { metresBetween } from '../geo';
import { findNames } from './findNames';
import { positionAt } from './grid';
import type { Lookup, LookupOptions } from './Lookup';
import type { ScoredResult } from './SearchResult';
import { tokensOf, wordsOf, type Token } from './tokens';
import { isMoreThanStreetType } from './typedAddress';
import { STREET_TYPES } from './words';

const NEAR_METRES = 300;
/** Half the way between two bus stops, and short of the next avenue. */
const ON_STREET_METRES = 125;

const MAX_LANDMARKS = 80;

const WITH_PREPOSITION = /^(\D.*?) (?:near|by|on|at) (.{3,})$/;
const STREET_TYPE = `(?:${STREET_TYPES.join('|')})`;
const WITH_STREET = new RegExp(`^(\\D+?) ((?:(?:e|w|east|west) )?\\S+ ${STREET_TYPE})$`);
const ENDS_AS_STREET = new RegExp(` ${STREET_TYPE}$`);

/** A name typed with a street, station or place beside it: "starbucks near penn station". */
export async function findBeside(
  lookup: Lookup,
  subject: readonly Token[],
  options: LookupOptions,
): Promise<ScoredResult[]> {
  const text = wordsOf(subject).join(' ');
  const [, name, beside] = WITH_PREPOSITION.exec(text) ?? WITH_STREET.exec(text) ?? [];
  if (!name || !beside || !mayNamePlace(name)) {
    return [];
  }
  // A street is known only by its middle, but the stops named after it mark its length.
  const landmarks = await lookup.byName(beside.split(' '), { ...options, limit: MAX_LANDMARKS });
  const spots = landmarks.map(({ entry }) => positionAt(lookup.index.entries, entry));
  const [likeliest] = spots;
  if (!likeliest) {
    return [];
  }
  const named = await findNames(lookup, tokensOf(name), { ...options, near: likeliest });
  const metres = ENDS_AS_STREET.test(beside) ? ON_STREET_METRES : NEAR_METRES;
  return named.filter(({ result }) => spots.some(spot => metresBetween(result, spot) <= metres));
}

/** Two streets ask for a corner, and "north elm st" for a street. */
function mayNamePlace(text: string): boolean {
  return !ENDS_AS_STREET.test(text) && isMoreThanStreetType(text.split(' '));
}
