import type { Database } from '../../../services/Database';
import type { Position } from '../../../transit/geo';
import type { Pacer } from '../../../transit/Pacer';
import { gridColumns } from '../../../transit/search/grid';
import { ENTRY_KINDS } from '../../../transit/search/kinds';
import type { Places } from '../../../transit/search/Places';
import type { SearchIndex } from '../../../transit/search/SearchIndex';
import { unpackColumns } from '../columnBytes';
import { readBlob } from '../readBlob';
import { rowReader, selectRows, selectWholeTable } from '../rows';

const SEARCH_COLUMNS = ['offsets', 'entries', 'importance', 'wordCounts'] as const;
const NAMES_TO_KEEP = 1000;

/** Format 1 has stations and places only, and all their words on one page. */
export function openFormat1Places(database: Database): Places {
  return { readSearchIndex: pacer => readSearchIndex(database, pacer) };
}

async function readSearchIndex(database: Database, pacer: Pacer): Promise<SearchIndex> {
  const parts = await selectRows<{ words: string }>(
    database,
    'SELECT words FROM search_words ORDER BY idx',
  );
  const words = parts.flatMap(part => JSON.parse(part.words) as string[]);
  const { offsets, entries, importance, wordCounts } = unpackColumns(
    SEARCH_COLUMNS,
    await readBlob(database, 'search', pacer),
  );
  const stations = await selectWholeTable<Position>(database, 'stations', 'lat, lon', pacer);
  const places = await selectWholeTable<Position>(database, 'places', 'lat, lon', pacer);
  const kinds = new Uint8Array(importance.length)
    .fill(ENTRY_KINDS.indexOf('station'))
    .fill(ENTRY_KINDS.indexOf('place'), stations.length);
  const nameOf = (row: { idx: number; name: string }): string => row.name;
  const placeNames = rowReader(database, 'places', nameOf, NAMES_TO_KEEP);

  return {
    entries: { kinds, importance, wordCounts, ...gridColumns(stations.concat(places)) },
    areas: [],
    mainPage: { words, offsets, entries },
    readPages: () => Promise.resolve([]),
    readNames: wanted => placeNames(wanted.map(entry => entry - stations.length)),
    readHouses: () => Promise.resolve(new Map()),
    readCorners: () => Promise.resolve([]),
  };
}
