import type { Pacer } from '../Pacer';
import type { Place } from '../timetable/types';
import type { SearchIndex } from './SearchIndex';

/** The part of a package that search reads. */
export interface Places {
  /** Answers in the order asked. */
  byIndex(indexes: readonly number[]): Promise<Place[]>;
  readSearchIndex(pacer: Pacer): Promise<SearchIndex>;
}
