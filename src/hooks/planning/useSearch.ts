import { Pacer } from '../../transit/Pacer';
import type { SearchIndex } from '../../transit/search/SearchIndex';
import {
  MAX_SEARCH_LENGTH,
  searchNames,
  type SearchOptions,
  type SearchResult,
} from '../../transit/search/searchNames';
import { usePackageQuery, type PackageQueryOptions } from '../region/usePackageQuery';

export function useSearchIndex(options?: PackageQueryOptions): SearchIndex | undefined {
  return usePackageQuery(
    ['searchIndex'],
    ({ places }, signal) => places.readSearchIndex(new Pacer(signal)),
    options,
  );
}

/** The results, with the text that they are for: the last keystroke's stay until the next are ready. */
export function useSearch(
  text: string,
  options: SearchOptions,
): { text: string; results: SearchResult[] } | undefined {
  const index = useSearchIndex();
  return usePackageQuery(
    ['search', text, options],
    async parts => index && { text, results: await searchNames(parts, index, text, options) },
    { enabled: index !== undefined && text.length <= MAX_SEARCH_LENGTH, keepsLast: true },
  );
}
