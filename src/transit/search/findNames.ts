import { itemAt } from '../collections';
import type { Lookup, LookupOptions } from './Lookup';
import type { ScoredResult } from './SearchResult';
import { essentialWords } from './spacings';
import { wordsOf, type Token } from './tokens';

/** Stations, streets and places by their names, and stops by the codes on their signs. */
export async function findNames(
  lookup: Lookup,
  subject: readonly Token[],
  options: LookupOptions,
): Promise<ScoredResult[]> {
  const words = wordsOf(subject);
  const named = await lookup.byName(words, options);
  const coded = await lookup.byStopCode(essentialWords(words).join(''), options);
  const matches = [...coded, ...named];
  const results = await lookup.resultsFor(matches);
  return matches.map(({ score }, at) => ({ score, result: itemAt(results, at) }));
}
