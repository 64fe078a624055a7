import type { Pacer } from '../Pacer';
import type { SearchIndex } from './SearchIndex';

/** The part of a package that search reads. */
export interface Places {
  readSearchIndex(pacer: Pacer): Promise<SearchIndex>;
}
