import { parseHouseNumber, parseRange, plainNumber, type HouseNumber } from './houseNumber';
import { essentialWords } from './spacings';
import { CORNER_MARK, joinsStreets, wordsOf, type Token } from './tokens';
import { STREET_TYPES } from './words';

export interface TypedAddress {
  number: HouseNumber;
  streetWords: string[];
  isNumberFirst: boolean;
}

const DIRECTIONS = ['north', 'south', 'east', 'west'];

/** The ways to read text as a number and a street, likeliest first. */
export function addressesIn(tokens: readonly Token[]): TypedAddress[] {
  if (isCorner(tokens)) {
    return [];
  }
  // A number of one token comes first, since "9 e 86th st" is seldom house 9E.
  const splits = [1, 2].flatMap(count => [
    { numberTokens: tokens.slice(0, count), street: tokens.slice(count), isNumberFirst: true },
    { numberTokens: tokens.slice(-count), street: tokens.slice(0, -count), isNumberFirst: false },
  ]);
  return splits.flatMap(({ numberTokens, street, isNumberFirst }) =>
    numbersIn(numberTokens.map(({ text }) => text).join(' '))
      .map(number => ({ number, streetWords: wordsOf(street), isNumberFirst }))
      .filter(({ streetWords }) => isMoreThanStreetType(streetWords)),
  );
}

/** "72 and Broadway" is no house, but "12 Lewis and Clark Way" is. */
function isCorner(tokens: readonly Token[]): boolean {
  const isNumber = (at: number): boolean => /^\d+$/.test(tokens[at]?.text ?? '');
  const joinsNumber = (token: Token, at: number): boolean =>
    joinsStreets(token) && (isNumber(at - 1) || isNumber(at + 1));
  // The last word may be unfinished: "at" can become Atlantic.
  return tokens.some(({ text }) => CORNER_MARK.test(text)) || tokens.slice(0, -1).some(joinsNumber);
}

/** "10-18" is one house in Queens, and elsewhere a building that starts at number 10. */
function numbersIn(text: string): HouseNumber[] {
  const range = parseRange(text);
  return [parseHouseNumber(text), range && plainNumber(range.first)].filter(
    number => number !== null,
  );
}

/** False for "St" or "West" alone: "34 St" is a station, and not house 34 of every street. */
export function isMoreThanStreetType(words: readonly string[]): boolean {
  const [first = '', ...others] = words;
  const isCommon = [...STREET_TYPES, ...DIRECTIONS].some(word => word.startsWith(first));
  return !isCommon || essentialWords(others).length > 0;
}
