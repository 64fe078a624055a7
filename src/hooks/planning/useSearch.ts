import { MAX_SEARCH_LENGTH, Searcher, type SearchOptions } from '../../transit/search/Searcher';
import type { SearchResult } from '../../transit/search/SearchResult';
import { usePackageQuery, type PackageQueryOptions } from '../region/usePackageQuery';

export function useSearcher(options?: PackageQueryOptions): Searcher | undefined {
  return usePackageQuery(['searcher'], (parts, signal) => Searcher.load(parts, signal), options);
}

/** The results, with the text that they are for: the last keystroke's stay until the next are ready. */
export function useSearch(
  text: string,
  options: SearchOptions,
): { text: string; results: SearchResult[] } | undefined {
  const searcher = useSearcher();
  return usePackageQuery(
    ['search', text, options],
    async () => searcher && { text, results: await searcher.search(text, options) },
    { enabled: searcher !== undefined && text.length <= MAX_SEARCH_LENGTH, keepsLast: true },
  );
}
