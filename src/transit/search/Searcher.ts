import { minBy, uniqBy } from 'es-toolkit/array';
import type { Position } from '../geo';
import { Pacer, type CancelSignal } from '../Pacer';
import type { RegionPackage } from '../RegionPackage';
import type { Timetable } from '../timetable/Timetable';
import { Areas, isInArea } from './Areas';
import { attemptsAt, type Attempt } from './attempts';
import { findAddresses } from './findAddresses';
import { findBeside } from './findBeside';
import { findCorners } from './findCorners';
import { findNames } from './findNames';
import { Lookup, type LookupOptions } from './Lookup';
import { Matcher } from './Matcher';
import type { Locality, Reading } from './readings';
import type { SearchIndex } from './SearchIndex';
import type { ScoredResult, SearchResult } from './SearchResult';
import { searchWords } from './words';

/** The longest station names have about 80 characters. */
export const MAX_SEARCH_LENGTH = 120;
const MAX_RESULTS = 25;

/** "East Harlem" is likelier to be a name than something called East that lies in Harlem. */
const PENALTY_FOR_LOCALITY = 10;

const FINDERS = {
  name: findNames,
  address: findAddresses,
  corner: findCorners,
  beside: findBeside,
};

export interface SearchOptions {
  near?: Position | null;
  stationsOnly?: boolean;
}

/** Finds stations, places, addresses and corners in one package. See docs/search.md. */
export class Searcher {
  private readonly areas: Areas;
  private readonly matcher: Matcher;

  private constructor(
    private readonly index: SearchIndex,
    private readonly timetable: Timetable,
  ) {
    this.areas = new Areas(index.areas);
    this.matcher = new Matcher(index.entries);
  }

  static async load(
    { places, timetable }: RegionPackage,
    signal?: CancelSignal,
  ): Promise<Searcher> {
    return new Searcher(await places.readSearchIndex(new Pacer(signal)), timetable);
  }

  /** Best first. */
  async search(text: string, options: SearchOptions = {}): Promise<SearchResult[]> {
    if (text.length > MAX_SEARCH_LENGTH) {
      throw new RangeError(`Search text is limited to ${MAX_SEARCH_LENGTH} characters`);
    }
    const results = await this.find(text, options);
    return results.map(result => ({ ...result, area: this.areaOf(result) }));
  }

  private async find(text: string, options: SearchOptions): Promise<SearchResult[]> {
    const lookup = new Lookup(this.index, this.matcher, this.timetable);
    for (const attempt of attemptsAt(text, this.areas)) {
      const found = await resultsOf(attempt, lookup, options);
      if (found.length > 0) {
        return shortlist(found);
      }
    }
    return options.stationsOnly ? [] : this.postcodesCalled(text);
  }

  private postcodesCalled(text: string): SearchResult[] {
    const areas = /\d/.test(text) ? this.areas.called(searchWords(text)) : [];
    return areas.map(({ lat, lon }) => ({
      name: text.trim().toUpperCase(),
      kind: 'postcode',
      lat,
      lon,
    }));
  }

  private areaOf(result: SearchResult): string | undefined {
    const isArea = result.kind === 'neighbourhood' || result.kind === 'town';
    return isArea ? this.areas.townOf(result) : this.areas.nameAt(result);
  }
}

async function resultsOf(
  { readings, as, forgiveTypos }: Attempt,
  lookup: Lookup,
  { near = null, stationsOnly = false }: SearchOptions,
): Promise<ScoredResult[]> {
  const found: ScoredResult[] = [];
  for (const reading of readings) {
    const options: LookupOptions = {
      limit: MAX_RESULTS,
      near: centreOf(reading.localities, near),
      kind: stationsOnly ? 'station' : undefined,
      forgiveTypos,
    };
    for (const what of stationsOnly ? as.filter(each => each === 'name') : as) {
      const results = await FINDERS[what](lookup, reading.subject, options);
      found.push(...results.map(result => inReading(result, reading)));
    }
  }
  return found;
}

/** Results are wanted near the rider, unless the text names somewhere else. */
function centreOf(localities: readonly Locality[], rider: Position | null): Position | null {
  const elsewhere = localities.filter(locality => !rider || !isIn(rider, locality));
  const areas = elsewhere.flatMap(locality => locality.areas);
  return minBy(areas, area => area.radiusMetres) ?? rider;
}

function inReading({ result, score }: ScoredResult, reading: Reading): ScoredResult {
  const missed = reading.localities.filter(locality => !isIn(result, locality));
  return {
    result: { ...result, ignored: [...missed.flatMap(({ texts }) => texts), ...reading.ignored] },
    score: reading.localities.length > 0 ? score - PENALTY_FOR_LOCALITY : score,
  };
}

function isIn(position: Position, { areas }: Locality): boolean {
  return areas.some(area => isInArea(position, area));
}

/** The best of the results that ignore the fewest typed words. */
function shortlist(found: readonly ScoredResult[]): SearchResult[] {
  const ignoredBy = ({ result }: ScoredResult): number => result.ignored?.length ?? 0;
  const fewest = Math.min(...found.map(ignoredBy));
  const ranked = found
    .filter(each => ignoredBy(each) === fewest)
    .sort((a, b) => b.score - a.score || a.result.name.length - b.result.name.length)
    .map(({ result }) => result);

  // Once the very house is listed, its near misses on other streets are noise.
  const exactAt = ranked.findIndex(each => each.kind === 'address' && !each.missingNumber);
  const useful = ranked.filter((each, at) => !each.missingNumber || exactAt < 0 || at < exactAt);
  return uniqBy(useful, ({ name, lat, lon }) => `${name} ${lat} ${lon}`).slice(0, MAX_RESULTS);
}
