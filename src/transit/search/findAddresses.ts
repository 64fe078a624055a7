import { minBy } from 'es-toolkit/array';
import { itemAt } from '../collections';
import { houseNumberText } from './houseNumber';
import type { Lookup, LookupOptions } from './Lookup';
import type { Match } from './Matcher';
import type { House } from './SearchIndex';
import type { ScoredResult, SearchResult } from './SearchResult';
import type { Token } from './tokens';
import { addressesIn, type TypedAddress } from './typedAddress';

/** Added to the street's score. The street that was typed in full beats any other that has the number. */
const POINTS = {
  wholeName: { known: 30, missing: 14 },
  partOfName: { known: 4, missing: -2 },
};

/** Of two streets that lack a number, the one whose own numbers come closer is the likelier. */
const PENALTY_PER_NUMBER_AWAY = 0.05;
const MAX_NUMBERS_AWAY = 200;

/** Reading a street's houses takes time, so of those whose names are only begun, few are tried. */
const MAX_BEGUN_STREETS = 6;

export async function findAddresses(
  lookup: Lookup,
  subject: readonly Token[],
  options: LookupOptions,
): Promise<ScoredResult[]> {
  let nearMisses: ScoredResult[] = [];
  for (const address of addressesIn(subject)) {
    const found = await findAddress(lookup, address, options);
    if (found.some(({ result }) => result.missingNumber === undefined)) {
      return found;
    }
    nearMisses = nearMisses.length > 0 ? nearMisses : found;
  }
  return nearMisses;
}

async function findAddress(
  lookup: Lookup,
  address: TypedAddress,
  options: LookupOptions,
): Promise<ScoredResult[]> {
  const named = await lookup.byName(address.streetWords, { ...options, kind: 'street' });
  const matches = named.filter(({ isWholeName }, at) => isWholeName || at < MAX_BEGUN_STREETS);
  if (matches.length === 0) {
    return [];
  }
  const entries = matches.map(({ entry }) => entry);
  const [streets, houses] = await Promise.all([
    lookup.resultsFor(matches),
    lookup.index.readHouses(entries, address.number.value),
  ]);
  return matches.flatMap((match, at) =>
    resultsOn(match, itemAt(streets, at), houses.get(match.entry) ?? [], address),
  );
}

/** A street that runs through several towns may have a number more than once. */
function resultsOn(
  { score, isWholeName }: Match,
  street: SearchResult,
  houses: readonly House[],
  { number, isNumberFirst }: TypedAddress,
): ScoredResult[] {
  const points = isWholeName ? POINTS.wholeName : POINTS.partOfName;
  const numbersAway = (house: House): number => Math.abs(house.value - number.value);
  const resultAt = (house: House): SearchResult => {
    const text = houseNumberText(house);
    const name = isNumberFirst ? `${text} ${street.name}` : `${street.name} ${text}`;
    return { name, kind: 'address', lat: house.lat, lon: house.lon };
  };
  const standIn = (result: SearchResult, away: number): ScoredResult => ({
    result: { ...result, missingNumber: houseNumberText(number) },
    score: score + points.missing - Math.min(away, MAX_NUMBERS_AWAY) * PENALTY_PER_NUMBER_AWAY,
  });

  // People leave the hyphen out of "22-18", but never put one into 2218.
  const possible = houses.filter(house => house.isHyphenated || !number.isHyphenated);
  const exact = possible.filter(
    house => numbersAway(house) === 0 && house.suffix === number.suffix,
  );
  if (exact.length > 0) {
    return exact.map(house => ({ result: resultAt(house), score: score + points.known }));
  }
  const nearest = minBy(possible, numbersAway);
  if (nearest) {
    return [standIn(resultAt(nearest), numbersAway(nearest))];
  }
  return isWholeName ? [standIn(street, MAX_NUMBERS_AWAY)] : [];
}
